import {photoIdsOf} from '@dayhaul/core';
import type {Disk} from '../storage/disk';
import {encodeRow} from '../storage/rows';
import type {Namespace} from './namespace';

/** Marks a record whose photos the server may lack, although it has left the outbox. */
export const leftWithSupervisorKey = ({keys}: Disk, id: string): string =>
  keys.storedValue(`cache/left/${id}`);

/**
 * Lets go of a failed item that the server has a copy of. Its photos get a last
 * try first, in which the office learns of any that will never come.
 */
export async function leaveWithSupervisor(
  namespace: Namespace,
  id: string,
): Promise<void> {
  const {disk, journal, queue} = namespace;
  const [item] = await journal.read([id]);
  const {state, lastError} = queue.get(id) ?? {};
  if (state !== 'failed' || !lastError?.kept) {
    return;
  }
  const refusal = lastError.code === 'refused' ? lastError : undefined;
  if (item && photoIdsOf(item).length > 0) {
    await disk.write({[leftWithSupervisorKey(disk, id)]: encodeRow({})});
    queue.update(id, {
      refusal,
      state: 'photos',
      left: true,
      refill: undefined,
      lastError: null,
    });
  } else {
    queue.update(id, {refusal});
    await handOver(namespace, id);
  }
}

/** It must run in the disk's turn. */
export async function handOver(
  {journal, queue}: Namespace,
  id: string,
): Promise<void> {
  const entry = queue.get(id);
  // Pending again, if the server has just been found to have lost its copy.
  if (entry && entry.state !== 'pending') {
    if (entry.refusal) {
      await journal.markRefused(id);
    }
    queue.release(id);
  }
}
