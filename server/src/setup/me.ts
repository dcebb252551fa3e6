import {setTimeout as sleep} from 'node:timers/promises';
import {
  idsIn,
  meQuery,
  type MeChangesReply,
  type MeReply,
  type Names,
  type OdometersReply,
  type SetupLists,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import pLimit from 'p-limit';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import {allow, queryOf} from '../http/access';
import {readOpenJourney} from '../journal/records';
import type {Services} from '../services';
import {readChangedIds, readSetupVersion} from './changes';
import {readCompany} from './company';
import {asSeenBy, readLists, readNamesOf} from './lists';
import {sharedRead} from './sharedRead';
import {inUseAt} from './things';

/** A large company's lists take megabytes of memory until they are compressed and sent. */
const WHOLE_REPLIES_AT_ONCE = 16;
/** A phone on a slow link holds its place no longer than this. */
const LONGEST_SENDING_MS = 2_000;

export function meRoute(app: FastifyInstance, {db}: Services): void {
  // After an outage or an edit, all of a company's phones ask at once.
  const headOf = sharedRead(async companyId => ({
    setupVersion: await readSetupVersion(db, companyId),
    ...(await readCompany(db, companyId)),
  }));
  const listsOf = sharedRead(async companyId => ({
    all: await readLists(db, companyId),
    deletedVehicles: await readDeletedVehicles(db, companyId),
  }));
  const inTurn = pLimit(WHOLE_REPLIES_AT_ONCE);

  app.get('/me', allow('member'), async (request, reply) => {
    const {caller} = request;
    const {id, companyId, role, fullName, email, active} = caller;
    const {since, include} = meQuery.parse(queryOf(request));
    // The version is read before the lists, so they are never older than it says.
    const head = {
      profile: {id, companyId, role, fullName, email, active},
      ...(await headOf(companyId)),
    };

    const changedIds = since && (await readChangedIds(db, caller, since));
    if (changedIds) {
      const ids = [...changedIds, ...include];
      const lists = asSeenBy(caller, await readLists(db, companyId, ids));
      return {
        ...head,
        ...lists,
        removed: await readUnlisted(db, caller, ids, lists),
        changesOnly: true,
      } satisfies MeChangesReply;
    }

    await inTurn(async () => {
      // A phone that gave up waiting is in the queue again.
      if (request.socket.destroyed) {
        return;
      }
      const {all, deletedVehicles} = await listsOf(companyId);
      const lists = asSeenBy(caller, all);
      const unlisted = await readUnlisted(db, caller, include, lists);
      reply.send({
        ...head,
        ...lists,
        removed: {...unlisted, vehicles: deletedVehicles},
        changesOnly: false,
        openDay: await readOpenJourney(db, id),
      } satisfies MeReply);
      await Promise.race([
        reply,
        sleep(LONGEST_SENDING_MS, null, {ref: false}),
      ]);
    });
    return reply;
  });

  // Trip ends move these all day, so they are no change to the lists.
  app.get(
    '/odometers',
    allow('supervisor'),
    async ({caller}): Promise<OdometersReply> => ({
      odometers: await db
        .selectFrom('vehicles')
        .select(['id', 'startOdometer', 'odometerAt'])
        .where(inUseAt(caller.companyId))
        .orderBy('id')
        .execute(),
    }),
  );
}

function readUnlisted(
  db: Queries,
  {companyId}: Caller,
  ids: string[],
  lists: SetupLists,
): Promise<Names> {
  const listed = idsIn(lists);
  return readNamesOf(
    db,
    companyId,
    ids.filter(id => !listed.has(id)),
  );
}

/** Their codes may still be on the trucks. */
function readDeletedVehicles(
  db: Queries,
  companyId: string,
): Promise<Names['vehicles']> {
  return db
    .selectFrom('vehicles')
    .select(['id', 'plate', 'deletedAt'])
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is not', null)
    .orderBy('deletedAt')
    .execute();
}
