import {
  personChangeSchema,
  renameSchema,
  toInstant,
  type Company,
  type PeopleReply,
  type Profile,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import type {Queries} from '../database/open';
import {isUniqueViolation} from '../database/pool';
import {allow, idOf} from '../http/access';
import {ApiError, notFound} from '../http/errors';
import type {Services} from '../services';
import {lockCompany} from '../setup/company';
import {INVITE_COLUMNS} from './invites';

const PROFILE_COLUMNS = [
  'id',
  'companyId',
  'role',
  'fullName',
  'email',
  'active',
] as const;

export function peopleRoutes(
  app: FastifyInstance,
  {db, announce, now}: Services,
): void {
  const supervisor = allow('supervisor');

  app.get('/people', supervisor, async ({caller}): Promise<PeopleReply> => {
    const [users, invites] = await Promise.all([
      db
        .selectFrom('users')
        .select(PROFILE_COLUMNS)
        .where('companyId', '=', caller.companyId)
        .orderBy('fullName')
        .execute(),
      db
        .selectFrom('invites')
        .select(INVITE_COLUMNS)
        .where('companyId', '=', caller.companyId)
        .orderBy('fullName')
        .execute(),
    ]);
    return {users, invites};
  });

  app.patch('/users/:id', supervisor, async (request): Promise<Profile> => {
    const id = idOf(request);
    const {active, fullName} = personChangeSchema.parse(request.body);
    const {companyId} = request.caller;
    const deactivatedAt = active
      ? null
      : sql<string>`coalesce(deactivated_at, ${toInstant(now())})`;
    const profile = await keepingASupervisor(db, companyId, tx =>
      tx
        .updateTable('users')
        .set({fullName, ...(active !== undefined && {deactivatedAt})})
        .where('id', '=', id)
        .where('companyId', '=', companyId)
        .returning(PROFILE_COLUMNS)
        .executeTakeFirstOrThrow(() => notFound('person')),
    ).catch((error: unknown) => {
      throw isUniqueViolation(error) ? addressMovedOn() : error;
    });
    announce.companyChanged(companyId);
    if (active === false) {
      announce.userDeactivated(id);
    }
    return profile;
  });

  app.patch(
    '/company',
    supervisor,
    async ({caller, body}): Promise<Company> => {
      const company = await db
        .updateTable('companies')
        .set(renameSchema.parse(body))
        .where('id', '=', caller.companyId)
        .returning(['id', 'name', 'timezone'])
        .executeTakeFirstOrThrow();
      announce.companyChanged(company.id);
      return company;
    },
  );
}

const addressMovedOn = (): ApiError =>
  new ApiError(
    409,
    'email_taken',
    'This account cannot be reactivated, since its address is in use again. Invite the person under another address.',
  );

/** Undoes a change that would leave nobody to run the company. */
function keepingASupervisor(
  db: Queries,
  companyId: string,
  change: (tx: Queries) => Promise<Profile>,
): Promise<Profile> {
  return db.transaction().execute(async tx => {
    // Two supervisors who deactivate each other take turns here.
    await lockCompany(tx, companyId);
    const changed = await change(tx);
    await tx
      .selectFrom('users')
      .select('id')
      .where('companyId', '=', companyId)
      .where('role', '=', 'supervisor')
      .where('active', '=', true)
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(
            409,
            'last_supervisor',
            'A company needs at least one active supervisor.',
          ),
      );
    return changed;
  });
}
