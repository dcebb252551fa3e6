import type {Flag, Item} from '@dayhaul/core';
import type {Caller} from '../accounts/sessions';
import {compileOnce} from '../database/compileOnce';
import type {Queries} from '../database/open';
import type {ApiError} from '../http/errors';
import type {Announcer} from '../live/announcer';
import type {Known} from './known';

/** A transaction that alone may change one user's records. */
export interface Turn {
  tx: Queries;
  userId: string;
  companyId: string;
  now: number;
  afterCommit(tell: (announce: Announcer) => void): void;
}

/** The turn in which an item is stored. */
export interface Arrival extends Turn, Known {
  caller: Caller;
  /** The item was acknowledged once, and the database has lost it. */
  refill?: boolean | null;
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
  /** The truck's reading before a `trip_end`, kept for its undo. */
  replacedReading?: object;
}

/** Does the work in one transaction, in the user's turn. Nobody hears of it before it is committed. */
export async function commitInTurn<Result>(
  {db, now, announce}: {db: Queries; now(): number; announce?: Announcer},
  user: Pick<Turn, 'userId' | 'companyId'>,
  work: (turn: Turn) => Promise<Result>,
): Promise<Result> {
  const announcements: ((announce: Announcer) => void)[] = [];
  const afterCommit: Turn['afterCommit'] = tell => announcements.push(tell);
  const result = await db.transaction().execute(async tx => {
    await takeTurn(tx, user);
    return work({tx, ...user, now: now(), afterCommit});
  });
  if (announce) {
    announcements.forEach(tell => tell(announce));
  }
  return result;
}

/** Waits for the user's other transactions, on any instance, and holds off further ones. */
export const takeTurn = compileOnce((db, {userId}: {userId: string}) =>
  db.selectFrom('users').where('id', '=', userId).forNoKeyUpdate(),
);
