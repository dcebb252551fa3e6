import {
  forgotPasswordSchema,
  setPasswordSchema,
  type TokenReply,
} from '@dayhaul/core';
import type {FastifyRequest} from 'fastify';
import type {Queries} from '../database/open';
import {accountInactive} from '../http/errors';
import type {Services} from '../services';
import {
  joinMail,
  noResetMail,
  resetMail,
  sendCodeMail,
  type MailContent,
} from './codeMails';
import {makeCode, redeemCode} from './codes';
import {findInvitesTo, joinCompany} from './invited';
import {forgiveFailures, hashPassword} from './passwords';
import {openableUsers, type Claim} from './signIn';
import {findUsers} from './users';

export async function forgotPassword(
  services: Services,
  {body, ip}: FastifyRequest,
): Promise<void> {
  const claim = forgotPasswordSchema.parse(body);
  const {email} = claim;
  const {code, row} = makeCode('reset', email, services.now());
  const {content, inviteId} = await chooseMail(services, claim, code);
  await sendCodeMail(services, ip, email, content);
  await services.db
    .with('earlier', query =>
      query
        .deleteFrom('codes')
        .where('email', '=', email)
        .where('purpose', '=', 'reset'),
    )
    .insertInto('codes')
    .values({...row, inviteId})
    .execute();
}

/** Someone who has an invite and no password yet gets a code that accepts the invite. */
async function chooseMail(
  {db, now}: Services,
  claim: Claim,
  code: string,
): Promise<{content: MailContent; inviteId?: string}> {
  const users = await findUsers(db, claim.email);
  if (openableUsers(users, claim, now()).length > 0) {
    return {content: resetMail(code)};
  }
  const invites = await findInvitesTo(db, claim.email, now());
  const open = invites.filter(invite => invite.open);
  return open.length === 1
    ? {content: joinMail(code, open[0]), inviteId: open[0].id}
    : {content: noResetMail(users.length > 0, invites)};
}

export async function resetPassword(
  services: Services,
  {body, ip}: FastifyRequest,
): Promise<TokenReply> {
  const {limits, announce, now} = services;
  const guess = {
    ...setPasswordSchema.parse(body),
    ip,
    purpose: 'reset',
  } as const;
  let revoked: string[] = [];
  const session = await redeemCode(services, guess, async (tx, {inviteId}) => {
    if (inviteId) {
      return joinCompany(tx, inviteId, guess.password);
    }
    const users = await tx
      .updateTable('users')
      .set({passwordHash: await hashPassword(guess.password)})
      .where('email', '=', guess.email)
      .returningAll()
      .execute();
    const opened = openableUsers(users, guess, now()).at(0);
    if (!opened) {
      throw accountInactive();
    }
    revoked = await revokeCredentials(
      tx,
      users.map(user => user.id),
    );
    return opened.id;
  });
  announce.sessionsEnded(revoked);
  await forgiveFailures(limits, guess);
  return session;
}

/** Passkeys go too, since whoever held a session could have added one. Gives the token hashes. */
async function revokeCredentials(
  tx: Queries,
  userIds: string[],
): Promise<string[]> {
  await tx.deleteFrom('passkeys').where('userId', 'in', userIds).execute();
  const sessions = await tx
    .deleteFrom('sessions')
    .where('userId', 'in', userIds)
    .returning('tokenHash')
    .execute();
  return sessions.map(session => session.tokenHash);
}
