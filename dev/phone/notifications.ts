import type {Clock, Notifications} from '../../src/device';
import type {PhoneStore, TimedNotice} from './state';

const CHECK_EVERY_MS = 500;

const without = (notices: TimedNotice[], id: string): TimedNotice[] =>
  notices.filter(notice => notice.id !== id);

/** The tray keeps every firing, so a reminder that comes twice shows twice. */
export function createNotifications(
  store: PhoneStore,
  clock: Clock,
): Notifications {
  const listeners = new Set<(id: string) => void>();

  function fireDue(): void {
    const {scheduled, tray, permissions} = store.get();
    const due = scheduled
      .filter(notice => notice.at <= clock.now())
      .sort((a, b) => a.at - b.at);
    if (due.length > 0) {
      store.set({
        scheduled: scheduled.filter(notice => !due.includes(notice)),
        tray:
          permissions.notifications === 'granted' ? [...tray, ...due] : tray,
      });
      // As on a phone, the app hears of it after the call that made it due.
      queueMicrotask(() =>
        due.forEach(({id}) => listeners.forEach(tell => tell(id))),
      );
    }
  }

  const schedule: Notifications['schedule'] = async (notice, at) => {
    fireDue();
    store.set({
      scheduled: [
        ...without(store.get().scheduled, notice.id),
        {...notice, at},
      ],
    });
  };

  // These fell due while the app was closed.
  fireDue();
  store.subscribe(fireDue);
  setInterval(fireDue, CHECK_EVERY_MS);

  return {
    schedule,
    show: notice => schedule(notice, clock.now()),
    async cancel(id) {
      fireDue();
      store.set({scheduled: without(store.get().scheduled, id)});
    },
    dismiss: async id => store.set({tray: without(store.get().tray, id)}),
    onShown(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
