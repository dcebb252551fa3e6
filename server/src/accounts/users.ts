import type {Insertable, Selectable} from 'kysely';
import type {Queries} from '../database/open';
import type {Tables} from '../database/tables';
import {fieldError} from '../http/errors';

export type User = Selectable<Tables['users']>;

export function findUser(
  db: Queries,
  email: string,
): Promise<User | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Called only with a mailed code in hand, so the refusal tells a stranger nothing. */
export async function createUser(
  db: Queries,
  user: Insertable<Tables['users']>,
): Promise<string> {
  const {id} = await db
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('email').doNothing())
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
