import type {PhoneFacts, TokenReply} from '@dayhaul/core';
import type {Queries} from '../database/open';
import {accountInactive} from '../http/errors';
import type {Services} from '../services';
import {checkPassword, wrongPassword} from './passwords';
import {HAND_IN_MS, startSession} from './sessions';
import {findUsers, type User} from './users';

/** The address that someone says is theirs, and the phone that they hold. */
export type Claim = PhoneFacts & {email: string};

/**
 * Those of an address's accounts that this phone may open. A deactivated one
 * whose records wait there comes before the active one, since its days run out.
 */
export function openableUsers(
  users: User[],
  {waitingUserIds = []}: PhoneFacts,
  now: number,
): User[] {
  const handingIn = users.filter(
    ({id, deactivatedAt}) =>
      deactivatedAt &&
      now - Date.parse(deactivatedAt) <= HAND_IN_MS &&
      waitingUserIds.includes(id),
  );
  return [...handingIn, ...users.filter(user => user.active)];
}

/**
 * Starts a session for someone who has shown a secret of the account `provenId`.
 * The active account's secret also opens a deactivated one, but never the reverse.
 */
export async function signIn(
  tx: Queries,
  provenId: string,
  claim: Claim,
  now: number,
): Promise<TokenReply> {
  const users = openableUsers(await findUsers(tx, claim.email), claim, now);
  const proven = users.find(user => user.id === provenId);
  if (!proven) {
    throw accountInactive();
  }
  const opened = proven.active ? users[0] : proven;
  return startSession(tx, opened.id, claim.device, now);
}

export async function signInWithPassword(
  services: Services,
  login: Claim & {password: string},
  ip: string,
): Promise<TokenReply> {
  const {db, limits, now} = services;
  const users = await findUsers(db, login.email);
  const openable = openableUsers(users, login, now());
  // With none to open, the right password still earns the reason.
  const candidates = openable.length > 0 ? openable : users.slice(0, 1);
  const user = await checkPassword(limits, candidates, {...login, ip});
  return db.transaction().execute(async tx => {
    // The lock keeps an old password from opening a session just after a reset.
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(wrongPassword);
    return signIn(tx, user.id, login, now());
  });
}
