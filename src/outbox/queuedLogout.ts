import {itemSchema, type Item} from '@dayhaul/core';
import {z} from 'zod';
import {ignoreStorageFailure, type Disk} from '../storage/disk';
import type {Queue} from './queue';
import {decode, encodeRow, versionedRow} from '../storage/rows';

const logoutRow = versionedRow.extend({
  item: itemSchema,
  leavesRest: z.boolean(),
});

/** The logout item, which is always last whatever is recorded after it. */
export class QueuedLogout {
  item: Item | null;
  /** Its write failed, so a kill would undo it. */
  unsaved = false;
  /** The user chose to sign out with unsendable items kept on the phone. */
  private leavesRest: boolean;
  private readonly disk: Disk;

  constructor(disk: Disk, storedRow: string | null) {
    const row = decode(storedRow, logoutRow);
    this.disk = disk;
    this.item = row?.item ?? null;
    this.leavesRest = row?.leavesRest ?? false;
  }

  /** The item, once nothing stands before it. */
  due({size, sendable}: Queue): Item | null {
    const ahead = this.leavesRest ? sendable : size;
    return ahead === 0 ? this.item : null;
  }

  /** It counts even if the write fails, so that a full disk keeps nobody signed in. */
  async save(
    item: Item,
    leavesRest: boolean,
    alongside: Record<string, string> = {},
  ): Promise<void> {
    try {
      await this.disk.write({
        ...alongside,
        [this.disk.keys.logout]: encodeRow({item, leavesRest}),
      });
      await this.disk.flush();
      this.unsaved = false;
    } catch (error) {
      ignoreStorageFailure(error);
      this.unsaved = true;
    }
    this.item = item;
    this.leavesRest = leavesRest;
  }

  async cancel(): Promise<void> {
    await this.disk.remove([this.disk.keys.logout]);
    await this.disk.flush();
    this.item = null;
  }
}
