import {randomInt, randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, toInstant, type TokenReply} from '@dayhaul/core';
import {sql, type Insertable, type Selectable} from 'kysely';
import type {Queries} from '../database/open';
import type {CodePurpose, Tables} from '../database/tables';
import {digest} from '../digest';
import {ApiError, fieldError} from '../http/errors';
import type {Services} from '../services';
import {signIn, signInWithPassword, type Claim} from './signIn';

const MOST_TRIES = 5;
export const CODE_MINUTES = 30;
export const INVITE_DAYS = 7;

/** Whether the code of a row of `invites` has had all its tries. */
export const OUT_OF_TRIES = sql<boolean>`exists (
  select from codes
  where invite_id = invites.id and purpose = 'invite' and tries >= ${MOST_TRIES})`;

type Code = Selectable<Tables['codes']>;

interface Guess extends Claim {
  purpose: CodePurpose;
  code: string;
  ip: string;
  password?: string;
  formId?: string;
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

/**
 * Uses a code up, acts on it and signs in, in one transaction, so that it works
 * exactly once. `act` gives the id of the account that the code was for.
 */
export async function redeemCode(
  services: Services,
  guess: Guess,
  act: (tx: Queries, code: Code) => Promise<string>,
): Promise<TokenReply> {
  const {db, announce, now} = services;
  const code = await tryCode(services, guess);
  const session = await db.transaction().execute(async tx => {
    const unused = await tx
      .updateTable('codes')
      .set({used: true, inviteId: null, signUp: null})
      .where(eb => eb.and({id: code.id, used: false}))
      .returning('id')
      .executeTakeFirst();
    return unused && signIn(tx, await act(tx, code), guess, now());
  });
  if (code.invitedBy) {
    announce.invitesChanged(code.invitedBy);
  }
  return session ?? repeatSignIn(services, guess);
}

/** The answer to a code's first use may have been lost. The password that it set then signs in. */
async function repeatSignIn(
  services: Services,
  {password = '', ...guess}: Guess,
): Promise<TokenReply> {
  try {
    return await signInWithPassword(services, {...guess, password}, guess.ip);
  } catch (error) {
    throw error instanceof ApiError && error.status === 401
      ? codeError(
          'This code has been used. Sign in with the password that you chose, or reset it.',
        )
      : error;
  }
}

const codeError = (message: string): ApiError =>
  fieldError(400, 'wrong_code', 'code', message);

export const wrongCode = (): ApiError =>
  codeError(
    'This code is wrong or no longer valid. Check the newest e-mail, or ask for a new code.',
  );

/**
 * The try is counted before the comparison, against every code that it could
 * match, so guesses that arrive together get no more than their five.
 */
async function tryCode(
  {db, limits, announce, now}: Services,
  {purpose, email, code, formId}: Guess,
): Promise<Code & {invitedBy: string | null}> {
  const tried = await db
    .updateTable('codes')
    .set(eb => ({tries: eb('tries', '+', 1)}))
    .where('tries', '<', MOST_TRIES)
    .where('id', 'in', eb =>
      eb
        .selectFrom('codes')
        .select('id')
        .where('email', '=', email)
        .where('purpose', '=', purpose)
        .where('formId', 'is not distinct from', formId ?? null)
        .where('expiresAt', '>', toInstant(now()))
        .orderBy('id')
        .forUpdate(),
    )
    .returningAll()
    .returning(eb =>
      eb
        .selectFrom('invites')
        .select('companyId')
        .whereRef('invites.id', '=', 'inviteId')
        .as('invitedBy'),
    )
    .execute();
  if (tried.length > 0) {
    // Asking for code after code must not buy guesses without end.
    await limits.codeGuessesPerEmail.spend(digest(`${purpose} ${email}`));
  }
  for (const {tries, invitedBy} of tried) {
    if (invitedBy && tries === MOST_TRIES) {
      announce.invitesChanged(invitedBy);
    }
  }
  const match = tried.find(row => row.codeHash === hashCode(row.id, code));
  if (!match) {
    throw wrongCode();
  }
  // A right try is given back, since what follows may fail and be repeated.
  await db
    .updateTable('codes')
    .set(eb => ({tries: eb('tries', '-', 1)}))
    .where('id', '=', match.id)
    .execute();
  return match;
}

function hashCode(id: string, code: string): string {
  return digest(`${id} ${code}`);
}
