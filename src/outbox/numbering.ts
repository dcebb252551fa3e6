import {
  clockChange,
  idField,
  uptimeSchema,
  type ClockReading,
} from '@dayhaul/core';
import {z} from 'zod';
import type {Device} from '../device';
import type {Disk} from '../storage/disk';
import {decode, encodeRow, versionedRow} from '../storage/rows';
import {readClock} from '../utils/readClock';

/** Far more than a day needs, and no more than the milliseconds that a restart takes. */
const RESERVED_AT_ONCE = 1000;

const counterRow = versionedRow.extend({
  installId: idField,
  nextSeq: z.int().min(1),
  /** Added to the clock as it was set at `reading`, this passes every `seq` so far. */
  lead: z.int().default(0),
  reading: z
    .object({now: z.number(), uptime: uptimeSchema.optional()})
    .optional(),
});

export interface NumberingParts extends Pick<
  Device,
  'clock' | 'log' | 'secrets'
> {
  disk: Disk;
  newId(): string;
}

/**
 * Gives each item its `seq`, above even those that the storage has forgotten.
 * Numbers are reserved in the keychain before they are used. In case that
 * forgets too, each reservation also skips the milliseconds that have passed.
 */
export class Numbering {
  readonly installId: string;
  private readonly parts: NumberingParts;
  private nextSeq: number;
  private lead: number;
  private reading: ClockReading | undefined;
  private installIdSaved: boolean;
  private reservedSeq = 0;
  private lastWritten: string | undefined;
  private reserving = Promise.resolve();

  /** Without a readable counter this is a new install. */
  constructor(parts: NumberingParts, storedRow: string | null) {
    const row = decode(storedRow, counterRow);
    this.parts = parts;
    this.installId = row?.installId ?? parts.newId();
    this.nextSeq = row?.nextSeq ?? 1;
    this.lead = row?.lead ?? 0;
    this.reading = row?.reading;
    this.installIdSaved = row !== undefined;
  }

  /** So that neither start-up nor the first save waits for the keychain. */
  reserveAhead(): void {
    this.reserving = this.skipForgotten()
      .then(() => this.reserve())
      .catch(this.warn);
  }

  /** The first of `count` numbers in a row. A failed write leaves a gap, which is harmless. */
  async take(count: number): Promise<number> {
    await this.reserving;
    if (this.nextSeq + count > this.reservedSeq) {
      // A failing keychain must stop no record, and writing mends an entry that cannot be read.
      await this.skipForgotten().catch(this.warn);
      await this.reserve().catch(this.warn);
    }
    const first = this.nextSeq;
    this.nextSeq += count;
    this.followClock();
    return first;
  }

  stayAbove(seq: number): void {
    this.nextSeq = Math.max(this.nextSeq, seq + 1);
  }

  row(): Record<string, string> {
    const {installId, lead, reading} = this;
    const nextSeq = Math.max(this.nextSeq, this.reservedSeq);
    const {counter} = this.parts.disk.keys;
    return {[counter]: encodeRow({installId, nextSeq, lead, reading})};
  }

  /** Hands a write the counter's row, if that has changed. Within one reservation it seldom does. */
  async alongside(
    write: (rows?: Record<string, string>) => Promise<void>,
  ): Promise<void> {
    const row = this.row();
    const [text] = Object.values(row);
    await write(text === this.lastWritten ? undefined : row);
    this.lastWritten = text;
  }

  /** So that a phone which has recorded nothing is still the same phone after a restart. */
  async saveInstallId(): Promise<void> {
    const {disk} = this.parts;
    if (!this.installIdSaved) {
      await disk.inTurn(async () => {
        await disk.write(this.row());
        await disk.flush();
      });
      this.installIdSaved = true;
    }
  }

  private async skipForgotten(): Promise<void> {
    const now = this.followClock();
    this.stayAbove(now + this.lead);
    const reserved = await this.parts.secrets.readReservedSeq(this.installId);
    this.stayAbove(reserved ?? 0);
  }

  private async reserve(): Promise<void> {
    const seq = this.nextSeq + RESERVED_AT_ONCE;
    await this.parts.secrets.writeReservedSeq(this.installId, seq);
    this.reservedSeq = seq;
  }

  /** Fits `lead` to the clock as it is set now, and gives the clock's time. */
  private followClock(): number {
    const reading = readClock(this.parts.clock);
    const now = Math.floor(reading.now);
    const setAheadMs = this.reading && clockChange(this.reading, reading);
    const steadyLead = this.lead - Math.round(setAheadMs ?? 0);
    this.lead = Math.max(steadyLead, this.nextSeq - now);
    this.reading = setAheadMs === 0 ? this.reading : reading;
    return now;
  }

  private readonly warn = (error: unknown): void =>
    this.parts.log.warn('numbers not reserved', error);
}
