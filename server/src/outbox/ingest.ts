import {toInstant, type StoredReply} from '@dayhaul/core';
import {admit, type Caller} from '../accounts/sessions';
import {isUniqueViolation} from '../database/pool';
import {ApiError, sessionEnded, unavailable} from '../http/errors';
import {allFlags} from '../journal/records';
import type {Services} from '../services';
import {createCommit} from './commit';
import type {Delivery} from './delivery';
import {createFactReader, type LedgerEntry} from './facts';
import {HeldCalls} from './heldCalls';
import {refuse} from './refusals';
import {store} from './store';
import {Turns} from './turns';

const HOLD_MS = 2_000;
/** A call that has waited this long for its turn is shed: its phone is about to give up. */
const GIVE_UP_MS = 12_000;

/** Resolves only after the commit. Anything else, a refusal included, is thrown. */
export type Ingest = (
  token: string,
  delivery: Delivery,
) => Promise<StoredReply>;

type Outcome =
  | {is: 'stored'; caller: Caller; entry: LedgerEntry}
  | {is: 'early'; caller: Caller; after: string}
  | {is: 'overtaken'};

/** The one way in for outbox items, over HTTP and the socket alike. */
export function createIngest(services: Services): Ingest {
  const turns = new Turns();
  const held = new HeldCalls(services.db);
  const readFacts = createFactReader(services.db);
  const commit = createCommit(services.db);

  /** One read, which also identifies the caller, and for most items one write. */
  async function attempt(token: string, delivery: Delivery): Promise<Outcome> {
    const facts = await readFacts(token, delivery);
    if (!facts) {
      throw sessionEnded();
    }
    const caller = await admit(services, facts.caller);
    await services.limits.itemsPerUser.spend(caller.id);
    if (facts.stored) {
      return {is: 'stored', caller, entry: facts.stored};
    }
    if (!delivery.item) {
      throw await refuse(services, caller, delivery, delivery.problem);
    }
    if (delivery.after && !facts.predecessorStored) {
      return {is: 'early', caller, after: delivery.after};
    }
    try {
      const receivedAt = toInstant(services.now());
      const entry = await store(
        {services, caller, facts, receivedAt},
        delivery,
        commit,
      );
      return {is: 'stored', caller, entry};
    } catch (error) {
      if (isUniqueViolation(error)) {
        return {is: 'overtaken'};
      }
      throw error instanceof ApiError
        ? await refuse(services, caller, delivery, error)
        : error;
    }
  }

  return async (token, delivery) => {
    if (!token) {
      throw sessionEnded();
    }
    const began = performance.now();
    const waited = (): number => performance.now() - began;
    for (;;) {
      // The database alone keeps items in order. Taking turns only saves it the tries that would lose.
      const outcome = await turns.take(token, () =>
        waited() < GIVE_UP_MS
          ? attempt(token, delivery)
          : Promise.reject(unavailable()),
      );
      if (outcome.is === 'stored') {
        held.release(outcome.caller.id, outcome.entry.item.id);
        return acknowledge(delivery, outcome.entry);
      }
      if (outcome.is === 'early') {
        if (waited() >= HOLD_MS) {
          throw new ApiError(
            503,
            'predecessor_missing',
            'An earlier record has not arrived yet.',
          );
        }
        await held.waitFor(
          outcome.caller.id,
          outcome.after,
          HOLD_MS - waited(),
        );
      }
    }
  };
}

function acknowledge({sentId}: Delivery, entry: LedgerEntry): StoredReply {
  return {
    id: sentId ?? entry.item.id,
    status: 'stored',
    receivedAt: toInstant(Date.parse(entry.receivedAt)),
    flags: allFlags(entry),
    record: entry.item,
  };
}
