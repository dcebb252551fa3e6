import {Disk, type DiskParts} from '../storage/disk';
import {countWaitingByUser} from '../storage/keys';
import {StoredValues} from '../storage/storedValues';
import {SLICE_KEYS} from '../redux/persistence';
import {storedProfileSchema} from '../redux/profileSlice';

export interface WaitingOwner {
  userId: string;
  fullName: string | null;
  count: number;
}

/** The users whose records wait on this phone for them to sign in again. */
export async function findWaitingOwners(
  device: DiskParts,
): Promise<WaitingOwner[]> {
  const counts = countWaitingByUser(await device.storage.getAllKeys());
  return Promise.all(
    Array.from(counts, async ([userId, count]) => {
      const cached = await new StoredValues(new Disk(device, userId)).read(
        SLICE_KEYS.profile,
        storedProfileSchema,
      );
      return {userId, count, fullName: cached?.me?.profile.fullName ?? null};
    }),
  );
}
