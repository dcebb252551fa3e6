import type {Item} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../accounts/sessions';
import type {Flags} from '../journal/records';
import type {Announcer} from '../live/announcer';
import type {Services} from '../services';
import type {Facts} from './facts';

/** The circumstances in which an item is judged. */
export interface Arrival {
  services: Services;
  caller: Caller;
  facts: Facts;
  receivedAt: string;
}

/** An insert, update or delete. An item's writes form one statement, so no two may touch one row. */
export type Write = RawBuilder<unknown>;

/** What storing an item takes, worked out before anything is written. */
export interface Plan extends Flags {
  item: Item;
  writes: Write[];
  afterCommit?(announce: Announcer): void;
}

/** Puts flagged items before the supervisor, again if they had been seen. */
export function askForReview(
  {caller, receivedAt}: Arrival,
  itemIds: string[],
): Write {
  return sql`insert into reviews (company_id, user_id, item_id, outcome, received_at)
    select ${caller.companyId}, ${caller.id}, unnest(${itemIds}::uuid[]), 'flagged', ${receivedAt}
    on conflict (item_id, user_id, outcome) do update set seen_at = null`;
}

export function withdrawReview(
  {caller}: Arrival,
  outcome: 'flagged' | 'refused',
  itemIds: string[],
): Write {
  return sql`delete from reviews
    where item_id = any(${itemIds}) and user_id = ${caller.id} and outcome = ${outcome}`;
}
