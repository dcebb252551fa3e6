import {
  deliveredUpTo,
  idField,
  toInstant,
  type CheckRequest,
  type PhonesReply,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import {allow, driverInReach, idOf, queryOf} from '../http/access';
import {notFound} from '../http/errors';
import type {Services} from '../services';

const phonesQuery = z.object({driverId: idField.optional()});

/** Keeps what a phone has said of itself, and up to when that makes it complete. */
export async function noteCheck(
  db: Queries,
  {id: userId, tokenHash}: Caller,
  report: CheckRequest,
  foundNothing: boolean,
  now: number,
): Promise<void> {
  const {installId, waiting} = report;
  const upTo = toInstant(deliveredUpTo(report, now));
  await sql`
    with phone as (
      insert into phones as known (user_id, token_hash, device_id, model,
        install_id, heard_at, complete_up_to, waiting)
      select user_id, token_hash, device_id, device_model,
        ${installId}, ${toInstant(now)}, ${foundNothing ? upTo : null}, ${waiting}
      from sessions where token_hash = ${tokenHash} for key share
      on conflict (token_hash) do update set
        install_id = excluded.install_id, heard_at = excluded.heard_at,
        waiting = excluded.waiting,
        complete_up_to = case when ${foundNothing} or known.complete_up_to > ${upTo}
          then ${upTo} else known.complete_up_to end
      returning id, device_id
    )
    -- The same phone under its earlier sessions.
    delete from phones earlier using phone
    where user_id = ${userId} and earlier.id <> phone.id and (install_id = ${installId}
      or install_id is null and earlier.device_id = phone.device_id)`.execute(
    db,
  );
}

export function phoneRoutes(
  app: FastifyInstance,
  {db, announce}: Services,
): void {
  app.get('/phones', allow('member'), async (request): Promise<PhonesReply> => {
    const {caller} = request;
    const {driverId} = phonesQuery.parse(queryOf(request));
    const phones = await db
      .selectFrom('phones')
      .leftJoin('sessions', 'sessions.tokenHash', 'phones.tokenHash')
      .select(eb => [
        'id',
        'model',
        'completeUpTo',
        'waiting',
        eb('phones.tokenHash', '=', caller.tokenHash)
          .$castTo<boolean>()
          .as('isCaller'),
        eb.fn<string>('greatest', ['heardAt', 'lastUsedAt']).as('heardAt'),
      ])
      .where('phones.userId', '=', await driverInReach(db, caller, driverId))
      .orderBy('completeUpTo', order => order.nullsFirst())
      .orderBy('id')
      .execute();
    return {phones};
  });

  app.delete('/phones/:id', allow('supervisor'), async request => {
    const {companyId} = request.caller;
    const phone = await db.transaction().execute(async tx => {
      const found = await tx
        .selectFrom('phones')
        .innerJoin('users', 'users.id', 'userId')
        .select(['phones.id', 'userId', 'tokenHash'])
        .where(eb => eb.and({'phones.id': idOf(request), companyId}))
        .executeTakeFirstOrThrow(() => notFound('phone'));
      await signPhoneOut(tx, found.tokenHash);
      return found;
    });
    announce.sessionsEnded([phone.tokenHash]);
    announce.driverUpdated(companyId, phone.userId);
    return {id: phone.id};
  });
}

/** Unlike a session that expires or is revoked, this ends the wait for the phone's records. */
export async function signPhoneOut(
  tx: Queries,
  tokenHash: string,
): Promise<void> {
  await tx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  await tx.deleteFrom('phones').where('tokenHash', '=', tokenHash).execute();
}
