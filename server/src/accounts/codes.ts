import {randomInt, randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, toInstant} from '@dayhaul/core';
import type {Insertable, Selectable} from 'kysely';
import type {Queries} from '../database/open';
import type {CodePurpose, Tables} from '../database/tables';
import {digest} from '../digest';
import {fieldError, type ApiError} from '../http/errors';
import type {Services} from '../services';

const MOST_TRIES = 5;
export const CODE_MINUTES = 30;
export const INVITE_DAYS = 7;

interface Guess {
  purpose: CodePurpose;
  email: string;
  code: string;
}

/** A code to mail, and the row to store once the mail has gone. */
export function makeCode(
  purpose: CodePurpose,
  email: string,
  now: number,
): {code: string; row: Insertable<Tables['codes']>} {
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const lifeMs =
    purpose === 'invite' ? INVITE_DAYS * DAY_MS : CODE_MINUTES * MINUTE_MS;
  return {
    code,
    row: {
      id,
      purpose,
      email,
      codeHash: hashCode(id, code),
      expiresAt: toInstant(now + lifeMs),
    },
  };
}

/** Uses a code up and acts on it in one transaction, so that it works exactly once. */
export async function redeemCode<Result>(
  services: Services,
  guess: Guess,
  act: (tx: Queries, code: Selectable<Tables['codes']>) => Promise<Result>,
): Promise<Result> {
  const id = await tryCode(services, guess);
  return services.db.transaction().execute(async tx => {
    const code = await tx
      .deleteFrom('codes')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(wrongCode);
    return act(tx, code);
  });
}

export const wrongCode = (): ApiError =>
  fieldError(
    400,
    'wrong_code',
    'code',
    'This code is wrong or no longer valid. Check it, or ask for a new one.',
  );

/**
 * The try is counted before the comparison, against every code that the address
 * has open, so guesses that arrive together get no more than their five.
 */
async function tryCode(
  {db, limits, now}: Services,
  {purpose, email, code}: Guess,
): Promise<string> {
  const open = await db
    .updateTable('codes')
    .set(eb => ({tries: eb('tries', '+', 1)}))
    .where('tries', '<', MOST_TRIES)
    .where('id', 'in', eb =>
      eb
        .selectFrom('codes')
        .select('id')
        .where('email', '=', email)
        .where('purpose', '=', purpose)
        .where('expiresAt', '>', toInstant(now()))
        .orderBy('id')
        .forUpdate(),
    )
    .returning(['id', 'codeHash'])
    .execute();
  if (open.length > 0) {
    // Asking for code after code must not buy guesses without end.
    await limits.codeGuessesPerEmail.spend(digest(`${purpose} ${email}`));
  }
  const match = open.find(row => row.codeHash === hashCode(row.id, code));
  if (!match) {
    throw wrongCode();
  }
  return match.id;
}

function hashCode(id: string, code: string): string {
  return digest(`${id} ${code}`);
}
