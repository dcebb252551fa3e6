import {isWorkRecord, toInstant, type Item} from '@dayhaul/core';
import type {SqlBool} from 'kysely';
import {ENTRY, type LedgerEntry} from '../journal/records';
import {requestReviews} from '../reviews/flagged';
import type {Finding, StoredJourney, Turn, Verdict} from './arrival';
import type {Delivery} from './delivery';

type Found = Record<'isStored' | 'hasPredecessor' | 'wasRefused', SqlBool>;

/** What is known of an item, of the one before it and of its journey. */
export function lookUp(
  {tx, userId}: Turn,
  {id, item, after = null}: Delivery,
): Promise<Found & StoredJourney> {
  const ledger = tx.selectFrom('ledger').where('userId', '=', userId);
  const refusals = tx
    .selectFrom('reviews')
    .where('userId', '=', userId)
    .where('outcome', '=', 'refused');
  return tx
    .selectFrom('users')
    .leftJoin('journeys', join =>
      join.on('driverId', '=', userId).on('journeys.id', '=', journeyOf(item)),
    )
    .select(({exists}) => [
      exists(ledger.where('id', '=', id)).as('isStored'),
      exists(ledger.where('id', '=', after)).as('hasPredecessor'),
      exists(refusals.where('itemId', '=', id)).as('wasRefused'),
    ])
    .select(['progress', 'vehicleId', 'overlapping'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function findInLedger(
  {tx, userId}: Turn,
  id: string | null,
): Promise<LedgerEntry | undefined> {
  return tx
    .selectFrom('ledger')
    .select(ENTRY)
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Gives the item the user's next position. */
export async function addToLedger(
  {tx, userId, now}: Turn,
  item: Item,
  {findings = [], vehicleId, replacedReading}: Verdict,
): Promise<LedgerEntry> {
  const entry = {
    item,
    receivedAt: toInstant(now),
    arrivalFlags: findings.map(({flag}) => flag),
    replayFlags: [],
    vehicleId: vehicleId ?? null,
  };
  const last = tx
    .selectFrom('ledger')
    .select(({fn}) => fn.max('position').as('last'))
    .where('userId', '=', userId);
  await tx
    .insertInto('ledger')
    .values({
      ...entry,
      userId,
      id: item.id,
      position: eb => eb(eb.fn.coalesce(last.$asScalar(), eb.lit(0)), '+', 1),
      kind: item.kind,
      installId: item.installId,
      seq: item.seq,
      journeyId: journeyOf(item),
      item: JSON.stringify(item),
      replacedReading: replacedReading && JSON.stringify(replacedReading),
    })
    .execute();
  return entry;
}

/** Flags a stored item for what could be found only afterwards, and gives its entry as it then stands. */
export async function flagItem(
  turn: Turn,
  id: string,
  findings: Finding[],
): Promise<LedgerEntry> {
  const flags = findings.map(({flag}) => flag);
  const entry = await turn.tx
    .updateTable('ledger')
    .set(({fn, val}) => ({
      arrivalFlags: fn('array_cat', ['arrivalFlags', val(flags)]),
    }))
    .where(eb => eb.and({userId: turn.userId, id}))
    .returning(ENTRY)
    .executeTakeFirstOrThrow();
  await requestReviews(turn, entry.item, findings);
  return entry;
}

function journeyOf(item?: Item): string | null {
  return item && isWorkRecord(item) ? item.payload.journeyId : null;
}
