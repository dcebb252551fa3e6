import type {Item, Review} from '@dayhaul/core';
import type {Caller} from '../accounts/sessions';
import type {Flags} from '../journal/records';
import type {Announcer} from '../live/announcer';
import type {Services} from '../services';
import type {Facts} from './facts';
import {write, type Write} from './writes';

/** The circumstances in which an item is judged. */
export interface Arrival {
  services: Services;
  caller: Caller;
  facts: Facts;
  receivedAt: string;
}

/** What storing an item takes, worked out before anything is written. */
export interface Plan extends Flags {
  item: Item;
  writes: Write[];
  afterCommit?(announce: Announcer): void;
}

/** Puts a flagged item before the supervisor, again if it had been seen. */
export function askForReview(
  {caller, receivedAt}: Arrival,
  itemId: string,
): Write {
  return write('review', {
    company_id: caller.companyId,
    user_id: caller.id,
    item_id: itemId,
    outcome: 'flagged',
    received_at: receivedAt,
  });
}

export function withdrawReview(
  {caller}: Arrival,
  outcome: Review['outcome'],
  itemId: string,
): Write {
  return write('withdrawnReview', {
    user_id: caller.id,
    item_id: itemId,
    outcome,
  });
}
