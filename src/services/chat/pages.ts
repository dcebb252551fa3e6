import {LIMITS} from '@dayhaul/core';
import {fetchMessages} from '../../api/chat';
import {toErrorBody} from '../../api/http';
import type {TryResult} from '../../utils/retryLoop';
import {selectThread, threadActions} from '../../redux/chatSlice';
import {contradicts, gapBetween} from '../../redux/thread';
import type {Session} from '../../session/session';

/** Also as many unread messages as a badge counts. */
const PAGE = 100;
/** Usually little or nothing was missed, and mobile data costs money. */
const GLANCE = 20;
/** Across a longer gap the thread starts from the newest page, and the rest loads on scrolling. */
const LONGEST_GAP_FILLED = 1000;

/** Brings a thread up to the newest message, leaving no hole in it. */
export async function catchUp(
  {http, outbox, store}: Session,
  driverId: string,
): Promise<TryResult> {
  // Whatever was acknowledged before the call is on the server when it answers.
  const placedIds = await outbox.readOwnMessages(driverId).then(
    own => own.map(({id}) => id).filter(id => !outbox.entry(id)),
    () => [],
  );
  const held = selectThread(store.getState(), driverId).thread.messages;
  try {
    let run = await fetchMessages(http, {
      driverId,
      limit: held.length > 0 ? GLANCE : PAGE,
    });
    while (held.length > 0 && gapBetween(held, run) > 0) {
      const page = await fetchMessages(http, {
        driverId,
        before: run[0].position,
        limit: LIMITS.messagesPerPage,
      });
      run = [...page, ...run];
      if (page.length === 0 || gapBetween(held, run) > LONGEST_GAP_FILLED) {
        break;
      }
    }
    const afresh = contradicts(run, held);
    store.dispatch(threadActions.caughtUp({driverId, run, placedIds, afresh}));
    return 'done';
  } catch (error) {
    store.dispatch(
      threadActions.fellBehind({driverId, error: toErrorBody(error)}),
    );
    return 'stalled';
  }
}

export async function loadPageBefore(
  {http, store}: Session,
  driverId: string,
  before: number,
): Promise<void> {
  const run = await fetchMessages(http, {driverId, before, limit: PAGE});
  store.dispatch(threadActions.received({driverId, run}));
}
