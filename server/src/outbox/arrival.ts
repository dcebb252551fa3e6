import type {Flag, Item, Progress} from '@dayhaul/core';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import type {ApiError} from '../http/errors';
import type {Announcer} from '../live/announcer';

/** A transaction that alone may change one user's records. */
export interface Turn {
  tx: Queries;
  userId: string;
  companyId: string;
  now: number;
  /** The item was acknowledged once, and the database has lost it. */
  refill?: boolean | null;
  afterCommit(tell: (announce: Announcer) => void): void;
}

/** The turn in which an item is stored. */
export interface Arrival extends Turn {
  caller: Caller;
}

/** Where a journey stands after its last record in the order made. All null before its first. */
export interface StoredJourney {
  progress: Progress | null;
  vehicleId: string | null;
  overlapping: boolean | null;
}

/** A flag, and by how much where that can be said: in minutes, or for `odometer` in km. */
export interface Finding {
  flag: Flag;
  amount?: number;
}

/** What only the moment of arrival can tell about an item. */
export interface Verdict<Judged extends Item = Item> {
  refusal?: ApiError;
  findings?: Finding[];
  /** To be stored in place of what was sent. */
  item?: Judged;
  /** The vehicle that a `start_day` means. */
  vehicleId?: string;
}

/** Waits for the user's other transactions, on any instance, and holds off further ones. */
export async function takeTurn({tx, userId}: Turn): Promise<void> {
  await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}
