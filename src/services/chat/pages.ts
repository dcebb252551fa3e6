import {LIMITS, type Message} from '@dayhaul/core';
import type {AxiosInstance} from 'axios';
import {fetchMessages} from '../../api/chat';
import {toErrorBody} from '../../api/http';
import type {TryResult} from '../../utils/retryLoop';
import {selectThread, threadActions} from '../../redux/chatSlice';
import {contradicts, lastPosition} from '../../redux/thread';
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
  const {thread} = selectThread(store.getState(), driverId);
  try {
    let run = await fetchBackTo(http, driverId, lastPosition(thread.messages));
    const afresh = contradicts(run, thread);
    if (afresh) {
      // The check gives back the user's own messages.
      outbox.sendNow();
      run = await fetchMessages(http, {driverId, limit: PAGE});
    }
    store.dispatch(threadActions.caughtUp({driverId, run, placedIds, afresh}));
    return 'done';
  } catch (error) {
    store.dispatch(
      threadActions.fellBehind({driverId, error: toErrorBody(error)}),
    );
    return 'stalled';
  }
}

/** The newest messages, with the last one held among them, so that it can be compared. */
async function fetchBackTo(
  http: AxiosInstance,
  driverId: string,
  lastHeld: number,
): Promise<Message[]> {
  let run = await fetchMessages(http, {
    driverId,
    limit: lastHeld > 0 ? GLANCE : PAGE,
  });
  while (lastHeld > 0 && run[0]?.position > lastHeld) {
    const before = run[0].position;
    const limit = Math.min(before - lastHeld, LIMITS.messagesPerPage);
    const page = await fetchMessages(http, {driverId, before, limit});
    run = [...page, ...run];
    if (page.length === 0 || run[0].position - lastHeld > LONGEST_GAP_FILLED) {
      break;
    }
  }
  return run;
}

export async function loadPageBefore(
  {http, store}: Session,
  driverId: string,
  before: number,
): Promise<void> {
  const run = await fetchMessages(http, {driverId, before, limit: PAGE});
  store.dispatch(threadActions.received({driverId, run}));
}
