import {idField} from '@dayhaul/core';
import {z} from 'zod';
import type {Disk} from '../storage/disk';
import {decode, encodeRow, versionedRow} from '../storage/rows';

const counterRow = versionedRow.extend({
  installId: idField,
  nextSeq: z.int().min(1),
  /** How far the last `seq` was ahead of the clock. */
  lead: z.int().default(0),
});

/**
 * Gives each item its `seq`, which grows by the milliseconds since the last
 * item. So it passes even numbers that the storage has since forgotten.
 */
export class Numbering {
  readonly installId: string;
  private readonly disk: Disk;
  private nextSeq: number;
  private lead: number;
  private installIdSaved: boolean;

  /** Without a readable counter this is a new install. */
  constructor(disk: Disk, storedRow: string | null, newId: () => string) {
    const row = decode(storedRow, counterRow);
    this.disk = disk;
    this.installId = row?.installId ?? newId();
    this.nextSeq = row?.nextSeq ?? 1;
    this.lead = row?.lead ?? 0;
    this.installIdSaved = row !== undefined;
  }

  /** The first of `count` numbers in a row. A failed write leaves a gap, which is harmless. */
  take(count: number, now: number): number {
    const first = Math.max(this.nextSeq, Math.floor(now) + this.lead);
    this.nextSeq = first + count;
    this.lead = first - Math.floor(now);
    return first;
  }

  stayAbove(seq: number): void {
    this.nextSeq = Math.max(this.nextSeq, seq + 1);
  }

  row(): Record<string, string> {
    const {installId, nextSeq, lead} = this;
    return {[this.disk.keys.counter]: encodeRow({installId, nextSeq, lead})};
  }

  /** So that a phone which has recorded nothing is still the same phone after a restart. */
  async saveInstallId(): Promise<void> {
    if (!this.installIdSaved) {
      await this.disk.inTurn(async () => {
        await this.disk.write(this.row());
        await this.disk.flush();
      });
      this.installIdSaved = true;
    }
  }
}
