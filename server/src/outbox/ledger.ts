import {isWorkRecord, toInstant, type Flag, type Item} from '@dayhaul/core';
import type {Flags} from '../journal/records';
import type {Finding, Turn, Verdict} from './arrival';

export interface LedgerEntry extends Flags {
  item: Item;
  receivedAt: string;
}

const ENTRY = ['item', 'receivedAt', 'arrivalFlags', 'replayFlags'] as const;

/** A refill brings back the flags that its content had. Any other would only tell of the restore. */
const FLAGS_OF_CONTENT: Flag[] = [
  'unverified_plate',
  'overlap',
  'out_of_sequence',
];

/** The entry for each id, where the user's ledger has one. */
export async function findInLedger(
  {tx, userId}: Turn,
  ids: (string | null)[],
): Promise<(LedgerEntry | undefined)[]> {
  const entries = await tx
    .selectFrom('ledger')
    .select(ENTRY)
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return ids.map(id => entries.find(({item}) => item.id === id));
}

/** Gives the item the user's next position. */
export async function addToLedger(
  {tx, userId, now, refill}: Turn,
  item: Item,
  {findings = [], vehicleId}: Verdict,
  replayFlags: Flag[],
): Promise<LedgerEntry> {
  const entry = {
    item,
    receivedAt: toInstant(now),
    arrivalFlags: flagsOf(findings, refill),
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
      amounts: amountsOf(findings),
    })
    .execute();
  return entry;
}

/** Adds what could be found only once the item was written, and gives the entry as it then stands. */
export function addFindings(
  {tx, userId, refill}: Turn,
  id: string,
  findings: Finding[],
): Promise<LedgerEntry> {
  const flags = flagsOf(findings, refill);
  return tx
    .updateTable('ledger')
    .set(({fn, val}) => ({
      arrivalFlags: fn('array_cat', ['arrivalFlags', val(flags)]),
      amounts: fn('jsonb_concat', ['amounts', val(amountsOf(findings))]),
    }))
    .where(eb => eb.and({userId, id}))
    .returning(ENTRY)
    .executeTakeFirstOrThrow();
}

function flagsOf(findings: Finding[], refill = false): Flag[] {
  return findings
    .map(({flag}) => flag)
    .filter(flag => !refill || FLAGS_OF_CONTENT.includes(flag));
}

function amountsOf(findings: Finding[]): string {
  return JSON.stringify(
    Object.fromEntries(findings.map(({flag, amount}) => [flag, amount])),
  );
}
