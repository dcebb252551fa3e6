import type {Cancel} from '../device';
import {unsentMessagesRead} from '../redux/adjustmentsSlice';
import {selectOutbox} from '../redux/selectors';
import type {RootState} from '../redux/store';
import {lineOf} from '../redux/thread';
import type {Session} from '../session/session';
import {ignoreStorageFailure} from '../storage/disk';
import {cancelAll} from '../utils/cancelAll';
import {RetryLoop} from '../utils/retryLoop';
import {watch} from './watch';

const selectPendingIds = (state: RootState): string[] =>
  [...selectOutbox(state).entries.all()]
    .filter(entry => entry.state === 'pending')
    .map(({id}) => id);

/** A supervisor's own adjustment counts on their screens at once, so that they do not make it twice. */
export function followUnsentAdjustments({
  device,
  outbox,
  store,
  userId,
}: Session): Cancel {
  const reading = new RetryLoop(device.clock, async () => {
    const items = await outbox
      .readRecords(selectPendingIds(store.getState()))
      .catch(ignoreStorageFailure);
    if (!items) {
      return 'stalled';
    }
    const messages = items.filter(item => item.kind === 'message');
    store.dispatch(
      unsentMessagesRead(messages.map(item => lineOf(item, userId))),
    );
    return 'done';
  });
  return cancelAll(
    watch(store, selectPendingIds, () => reading.tryNow()),
    () => reading.stop(),
  );
}
