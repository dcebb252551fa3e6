import type {Cancel} from './clock';

export interface Network {
  /** Reports the phone's guess soon after subscribing and on each change. Often wrong. */
  subscribe(onChange: (online: boolean) => void): Cancel;
}

export interface Lifecycle {
  isInForeground(): boolean;
  subscribe(onChange: (inForeground: boolean) => void): Cancel;
}

export interface Haptics {
  play(feel: 'tap' | 'success' | 'error'): void;
}

/** Each opens the share sheet, and resolves on cancel too. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `fileName` has no extension. */
  sharePng(base64: string, fileName: string): Promise<void>;
}
