import {toInstant} from '@dayhaul/core';
import type {SqlBool} from 'kysely';
import type {Queries} from '../database/open';
import {OUT_OF_TRIES, wrongCode} from './codes';
import {hashPassword} from './passwords';
import {createUser} from './users';

/** An invite as the invited person sees it. */
export interface ReceivedInvite {
  id: string;
  companyName: string;
  open: SqlBool;
}

export function findInvitesTo(
  db: Queries,
  email: string,
  now: number,
): Promise<ReceivedInvite[]> {
  return db
    .selectFrom('invites')
    .innerJoin('companies', 'companies.id', 'companyId')
    .select(eb => [
      'invites.id',
      'companies.name as companyName',
      eb('expiresAt', '>', toInstant(now)).and(eb.not(OUT_OF_TRIES)).as('open'),
    ])
    .where('email', '=', email)
    .orderBy('expiresAt', 'desc')
    .execute();
}

/** Turns an invite into an account, and gives its id. */
export async function joinCompany(
  tx: Queries,
  inviteId: string | null,
  password: string,
): Promise<string> {
  const invited = await tx
    .deleteFrom('invites')
    .where('id', '=', inviteId)
    .returning(['companyId', 'email', 'fullName', 'role'])
    .executeTakeFirstOrThrow(wrongCode);
  const passwordHash = await hashPassword(password);
  return createUser(tx, {...invited, passwordHash});
}
