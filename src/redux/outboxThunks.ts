import type {Outbox} from '../outbox';
import type {AppThunk} from './store';

/** Screens reach the outbox only through the store. */
function thunkOf<Arguments extends unknown[], Result>(
  call: (outbox: Outbox, ...given: Arguments) => Result,
): (...given: Arguments) => AppThunk<Result> {
  return (...given) =>
    (_dispatch, _getState, {outbox}) =>
      call(outbox, ...given);
}

export const sendNow = thunkOf(outbox => outbox.sendNow());

export const resend = thunkOf((outbox, ids: string[]) => outbox.resend(ids));

export const leaveWithSupervisor = thunkOf((outbox, id: string) =>
  outbox.leaveWithSupervisor(id),
);

export const withRoom = thunkOf((outbox, write: () => Promise<void>) =>
  outbox.withRoom(write),
);

export const staySignedIn = thunkOf(outbox => outbox.staySignedIn());

export const signOutLeavingRest = thunkOf(outbox =>
  outbox.signOutLeavingRest(),
);

export const readRecord = thunkOf(async (outbox, id: string) =>
  (await outbox.readRecords([id])).at(0),
);

export const readOwnMessages = thunkOf((outbox, driverId: string) =>
  outbox.readOwnMessages(driverId),
);
