import {isWorkRecord, toInstant, type Item} from '@dayhaul/core';
import {sql} from 'kysely';
import {compileOnce} from '../database/compileOnce';
import type {NewRow} from '../database/tables';
import {ENTRY, type LedgerEntry} from '../journal/records';
import {requestReviews} from '../reviews/flagged';
import type {Finding, Turn, Verdict} from './arrival';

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
  await insertAtNextPosition(tx, {
    ...entry,
    userId,
    id: item.id,
    kind: item.kind,
    installId: item.installId,
    seq: item.seq,
    journeyId: journeyOf(item),
    item: JSON.stringify(item),
    replacedReading: JSON.stringify(replacedReading),
  });
  return entry;
}

const insertAtNextPosition = compileOnce(
  (db, row: Omit<NewRow<'ledger'>, 'position'>) => {
    const position = db
      .selectFrom('ledger')
      .select(sql<number>`coalesce(max(position), 0) + 1`.as('next'))
      .where('userId', '=', row.userId);
    return db.insertInto('ledger').values({...row, position});
  },
);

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

export function journeyOf(item?: Item): string | null {
  return item && isWorkRecord(item) ? item.payload.journeyId : null;
}
