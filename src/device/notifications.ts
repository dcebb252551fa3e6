import type {Cancel} from './clock';

export interface Notice {
  /** A notice replaces any earlier one with the same id. */
  id: string;
  title: string;
  /** Plain text. */
  body: string;
}

export interface Notifications {
  show(notice: Notice): Promise<void>;
  /** Fires at `at` by the phone's clock, even with the app closed, or at once when `at` has passed. */
  schedule(notice: Notice, at: number): Promise<void>;
  /** Cancels a scheduled notice. One that has already fired stays in the tray. */
  cancel(id: string): Promise<void>;
  /** Takes a notice that has fired out of the tray. */
  dismiss(id: string): Promise<void>;
  /** Tells of each notice that appears. iOS does so only in the foreground. */
  onShown(listener: (id: string) => void): Cancel;
}
