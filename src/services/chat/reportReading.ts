import {sendReadMark} from '../../api/chat';
import type {Cancel} from '../../device';
import {threadActions} from '../../redux/chatSlice';
import {markReported} from '../../redux/readMarksSlice';
import type {Session} from '../../session/session';
import {cancelAll} from '../../utils/cancelAll';
import {RetryLoop, type TryResult} from '../../utils/retryLoop';
import {watch} from '../watch';
import {tryWhenInReach} from './tryWhenInReach';

/** What was read without signal is reported later, also once its thread or the app has been closed. */
export function reportReading(session: Session): Cancel {
  const {device, http, socket, store} = session;

  async function report(): Promise<TryResult> {
    const results = await Promise.allSettled(
      Object.values(store.getState().readMarks.byDriver).map(async mark => {
        store.dispatch(
          threadActions.read(
            await sendReadMark(http, socket, mark, device.log),
          ),
        );
        store.dispatch(markReported(mark));
      }),
    );
    return results.every(({status}) => status === 'fulfilled')
      ? 'done'
      : 'stalled';
  }

  const reporting = new RetryLoop(device.clock, report);
  return cancelAll(
    watch(
      store,
      state => state.readMarks.byDriver,
      () => reporting.tryNow(),
    ),
    tryWhenInReach(session, reporting),
  );
}
