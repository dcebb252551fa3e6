import type {OutboxStatus} from '../outbox';
import {selectOutboxStatus} from '../redux/selectors';
import type {AppStore} from '../redux/store';
import type {SessionManager} from './sessionManager';

/**
 * What the system runs while the app is closed: one try of the sender and the
 * check. It uses the session that the screens would, so there is one writer.
 */
export async function runBackgroundJob(
  sessions: SessionManager,
): Promise<void> {
  const session = await sessions.whenOpened();
  if (!session) {
    return;
  }
  const {device, outbox, store} = session;
  const status = (): OutboxStatus => selectOutboxStatus(store.getState());
  outbox.sendNow();
  while (status().sending || status().checking) {
    await nextChange(store);
  }
  // A logout that has just gone still has the phone to clear.
  await outbox.whenWritten();
  device.log.info('background job ran', {waiting: status().waiting});
}

function nextChange(store: AppStore): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
