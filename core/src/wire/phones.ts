import {z} from 'zod';
import {dateIn, MINUTE_MS, toInstant} from '../calendar';

const LATE_ARRIVAL_MS = 15 * MINUTE_MS;

/** A phone that may hold records of a user: it has signed in, and its logout has not arrived. */
export interface Phone {
  id: string;
  model: string | null;
  /** The one that is asking. */
  isCaller: boolean;
  heardAt: string;
  /** The company has everything that it made before this time. Null when that is unknown. */
  completeUpTo: string | null;
  /** How many items it last reported waiting. */
  waiting: number;
}

export interface PhonesReply {
  phones: Phone[];
}

/** How much of a driver's records the company is sure to have. */
export const completenessSchema = z.object({
  /** Null when a phone has never said. */
  upTo: z.string().nullable(),
  waiting: z.number(),
});
export type Completeness = z.infer<typeof completenessSchema>;

/** Null when no phone can hold anything more. */
export function completenessOf(
  phones: readonly Pick<Phone, 'completeUpTo' | 'waiting'>[],
): Completeness | null {
  if (phones.length === 0) {
    return null;
  }
  const times = phones.map(({completeUpTo}) => Date.parse(completeUpTo ?? ''));
  const earliest = Math.min(...times);
  return {
    upTo: Number.isNaN(earliest) ? null : toInstant(earliest),
    waiting: phones.reduce((sum, {waiting}) => sum + waiting, 0),
  };
}

export function mayBeIncomplete(
  date: string,
  completeness: Completeness | null,
  timezone: string,
): boolean {
  return (
    completeness !== null &&
    (completeness.upTo === null ||
      date >= dateIn(timezone, Date.parse(completeness.upTo)))
  );
}

export function hasArrivedLate(madeAt: string, receivedAt: string): boolean {
  return Date.parse(receivedAt) - Date.parse(madeAt) > LATE_ARRIVAL_MS;
}
