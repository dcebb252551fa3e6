import type {KeyValueStorage} from '../device';
import {Disk} from '../outbox/disk';
import {countWaitingByUser} from '../outbox/keys';
import {Memos} from '../outbox/memos';
import {PROFILE_MEMO} from '../redux/persistence';
import type {ProfileState} from '../redux/profileSlice';

export interface WaitingOwner {
  userId: string;
  fullName: string | null;
  count: number;
}

/** The users whose records wait on this phone for them to sign in again. */
export async function findWaitingOwners(
  storage: KeyValueStorage,
): Promise<WaitingOwner[]> {
  const counts = countWaitingByUser(await storage.getAllKeys());
  return Promise.all(
    Array.from(counts, async ([userId, count]) => {
      const cached = await new Memos(
        new Disk(storage, userId),
      ).read<ProfileState>(PROFILE_MEMO);
      return {userId, count, fullName: cached?.me?.profile.fullName ?? null};
    }),
  );
}
