import type {Insertable, Selectable} from 'kysely';
import type {Queries} from '../database/open';
import type {Tables} from '../database/tables';
import {fieldError} from '../http/errors';

export type User = Selectable<Tables['users']>;

/** An address has at most one active account, which comes first, and then those that it left, newest first. */
export function findUsers(db: Queries, email: string): Promise<User[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .orderBy('deactivatedAt', order => order.desc().nullsFirst())
    .execute();
}

/** Called only with a mailed code in hand, so the refusal tells a stranger nothing. */
export async function createUser(
  db: Queries,
  user: Insertable<Tables['users']>,
): Promise<string> {
  const {id} = await db
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      fieldError(
        409,
        'email_taken',
        'email',
        'This address already has an account. Sign in instead.',
      ),
    );
  return id;
}
