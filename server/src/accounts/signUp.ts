import {
  DEFAULT_WORK_RULE,
  signUpSchema,
  verifySchema,
  type TokenReply,
} from '@dayhaul/core';
import type {FastifyRequest} from 'fastify';
import type {Queries} from '../database/open';
import type {PendingSignUp} from '../database/tables';
import type {Services} from '../services';
import {sendCodeMail, signUpMail} from './codeMails';
import {makeCode, redeemCode, wrongCode} from './codes';
import {findInvitesTo} from './invited';
import {hashPassword} from './passwords';
import {createUser, findUsers} from './users';

export async function signUp(
  services: Services,
  {body, ip}: FastifyRequest,
): Promise<void> {
  const {db, now} = services;
  const {email, password, formId = null, ...names} = signUpSchema.parse(body);
  const pending = {...names, passwordHash: await hashPassword(password)};
  const {code, row} = makeCode('sign_up', email, now());
  const taken = (await findUsers(db, email)).some(user => user.active);
  const invites = await findInvitesTo(db, email, now());
  const content = signUpMail(taken ? null : code, names, invites);
  await sendCodeMail(services, ip, email, content);
  // Only the same form's attempts are replaced, or a stranger could end someone's code.
  await db
    .with('earlier', query =>
      query.deleteFrom('codes').where('formId', '=', formId),
    )
    .insertInto('codes')
    .values({...row, formId, signUp: pending})
    .execute();
}

export function confirmSignUp(
  services: Services,
  {body, ip}: FastifyRequest,
): Promise<TokenReply> {
  const guess = {...verifySchema.parse(body), ip, purpose: 'sign_up'} as const;
  return redeemCode(services, guess, (tx, code) => {
    if (!code.signUp) {
      throw wrongCode();
    }
    return foundCompany(tx, code.email, code.signUp);
  });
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
