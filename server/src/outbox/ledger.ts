import {isWorkRecord, toInstant, type Flag, type Item} from '@dayhaul/core';
import type {Flags} from '../journal/records';
import {requestReviews} from '../reviews/flagged';
import type {Finding, Turn, Verdict} from './arrival';

export interface LedgerEntry extends Flags {
  item: Item;
  receivedAt: string;
}

const ENTRY = ['item', 'receivedAt', 'arrivalFlags', 'replayFlags'] as const;

/** The entry for each id, where the user's ledger has one. */
export async function findInLedger(
  {tx, userId}: Turn,
  ids: (string | null)[],
): Promise<(LedgerEntry | undefined)[]> {
  // One look-up for each id. With `in`, a plan made while the table was small reads all of the user's rows.
  const entries = await ids
    .map(id =>
      tx
        .selectFrom('ledger')
        .select(ENTRY)
        .where('userId', '=', userId)
        .where('id', '=', id),
    )
    .reduce((all, next) => all.unionAll(next))
    .execute();
  return ids.map(id => entries.find(({item}) => item.id === id));
}

/** Gives the item the user's next position. */
export async function addToLedger(
  {tx, userId, now}: Turn,
  item: Item,
  {findings = [], vehicleId}: Verdict,
  replayFlags: Flag[],
): Promise<LedgerEntry> {
  const entry = {
    item,
    receivedAt: toInstant(now),
    arrivalFlags: findings.map(({flag}) => flag),
    replayFlags,
  };
  await tx
    .insertInto('ledger')
    .values({
      ...entry,
      userId,
      id: item.id,
      position: tx
        .selectFrom('ledger')
        .select(eb =>
          eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', 1).as(
            'next',
          ),
        )
        .where('userId', '=', userId),
      kind: item.kind,
      installId: item.installId,
      seq: item.seq,
      journeyId: isWorkRecord(item) ? item.payload.journeyId : null,
      vehicleId: vehicleId ?? null,
      item: JSON.stringify(item),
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
