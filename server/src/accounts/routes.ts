import {
  DEFAULT_WORK_RULE,
  forgotPasswordSchema,
  loginSchema,
  setPasswordSchema,
  signUpSchema,
  verifySchema,
  type TokenReply,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import type {Queries} from '../database/open';
import type {PendingSignUp} from '../database/tables';
import {allow} from '../http/access';
import {accountInactive} from '../http/errors';
import type {Services} from '../services';
import {makeCode, redeemCode, wrongCode} from './codes';
import {resetMail, sendCodeMail, signUpMail} from './codeMails';
import {
  checkPassword,
  forgiveFailures,
  hashPassword,
  wrongPassword,
} from './passwords';
import {startSession} from './sessions';
import {createUser, findUser} from './users';

const MAILED = {status: 'mailed'};

export function accountRoutes(app: FastifyInstance, services: Services): void {
  const {db, limits, announce, now} = services;
  const anyone = allow('anyone');

  app.post('/auth/signup', anyone, async ({body, ip}) => {
    const {email, password, ...names} = signUpSchema.parse(body);
    const signUp = {...names, passwordHash: await hashPassword(password)};
    const {code, row} = makeCode('sign_up', email, now());
    const due = (await findUser(db, email)) ? null : code;
    await sendCodeMail(services, ip, email, signUpMail(due, names));
    await db
      .insertInto('codes')
      .values({...row, signUp})
      .execute();
    return MAILED;
  });

  app.post('/auth/verify', anyone, ({body}): Promise<TokenReply> => {
    const {email, code, device} = verifySchema.parse(body);
    const guess = {purpose: 'sign_up', email, code} as const;
    return redeemCode(services, guess, async (tx, {signUp}) => {
      if (!signUp) {
        throw wrongCode();
      }
      const userId = await foundCompany(tx, email, signUp);
      return startSession(tx, userId, device, now());
    });
  });

  app.post('/auth/login', anyone, async ({body, ip}): Promise<TokenReply> => {
    const {email, password, device} = loginSchema.parse(body);
    const user = await checkPassword(services, {email, ip}, password);
    return db.transaction().execute(async tx => {
      // The lock keeps an old password from opening a session just after a reset.
      const {active} = await tx
        .selectFrom('users')
        .select('active')
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .forShare()
        .executeTakeFirstOrThrow(wrongPassword);
      if (!active) {
        throw accountInactive();
      }
      return startSession(tx, user.id, device, now());
    });
  });

  app.post('/auth/forgot-password', anyone, async ({body, ip}) => {
    const {email} = forgotPasswordSchema.parse(body);
    const {code, row} = makeCode('reset', email, now());
    const due = (await findUser(db, email)) ? code : null;
    await sendCodeMail(services, ip, email, resetMail(due));
    await db
      .with('earlier', query =>
        query
          .deleteFrom('codes')
          .where('email', '=', email)
          .where('purpose', '=', 'reset'),
      )
      .insertInto('codes')
      .values(row)
      .execute();
    return MAILED;
  });

  app.post(
    '/auth/reset-password',
    anyone,
    async ({body, ip}): Promise<TokenReply> => {
      const {email, code, password, device} = setPasswordSchema.parse(body);
      const guess = {purpose: 'reset', email, code} as const;
      const {revoked, session} = await redeemCode(services, guess, async tx => {
        const userId = await replacePassword(tx, email, password);
        return {
          revoked: await revokeCredentials(tx, userId),
          session: await startSession(tx, userId, device, now()),
        };
      });
      announce.sessionsEnded(revoked);
      await forgiveFailures(limits, {email, ip});
      return session;
    },
  );
}

/** Gives the id of the company's first supervisor. */
async function foundCompany(
  tx: Queries,
  email: string,
  {companyName, timezone, ...founder}: PendingSignUp,
): Promise<string> {
  const {id: companyId} = await tx
    .insertInto('companies')
    .values({name: companyName, timezone})
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('workRules')
    .values({companyId, ...DEFAULT_WORK_RULE})
    .execute();
  return createUser(tx, {...founder, companyId, email, role: 'supervisor'});
}

async function replacePassword(
  tx: Queries,
  email: string,
  password: string,
): Promise<string> {
  const {id, active} = await tx
    .updateTable('users')
    .set({passwordHash: await hashPassword(password)})
    .where('email', '=', email)
    .returning(['id', 'active'])
    .executeTakeFirstOrThrow(wrongCode);
  if (!active) {
    throw accountInactive();
  }
  return id;
}

/** Passkeys go too, since whoever held a session could have added one. Gives the token hashes. */
async function revokeCredentials(
  tx: Queries,
  userId: string,
): Promise<string[]> {
  await tx.deleteFrom('passkeys').where('userId', '=', userId).execute();
  const sessions = await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('tokenHash')
    .execute();
  return sessions.map(session => session.tokenHash);
}
