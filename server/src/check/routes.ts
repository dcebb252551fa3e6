import {
  addDigests,
  checkIdsSchema,
  checkSchema,
  idField,
  lastCheckSchema,
  subjectOf,
  toInstant,
  type CheckIdsReply,
  type CheckReply,
  type CheckRequest,
  type Item,
  type LastCheckReply,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import type {Queries} from '../database/open';
import {allow, tokenOf} from '../http/access';
import {findLackingPhotos, inheritPhotos} from '../photos/recordPhotos';
import type {Services} from '../services';
import {readHoldings, readKeptRefusals} from './holdings';
import {noteCheck} from './phones';

/** An acknowledgement says what was true once. With these routes a phone asks whether it still is. */
export function checkRoutes(
  app: FastifyInstance,
  {db, limits, announce, now}: Services,
): void {
  const options = {...allow('sender'), logLevel: 'warn'} as const;

  app.post('/check', options, async ({caller, body}): Promise<CheckReply> => {
    await limits.callsPerUser.spend(caller.id);
    const report = checkSchema.parse(body);
    const install = {userId: caller.id, installId: report.installId};
    await inheritPhotos(db, caller, report.installId);
    const found = await compare(db, caller.id, report, now());
    // While items wait, the photos that are lacking may be theirs.
    const foundNothing =
      !found.difference &&
      (found.lackingPhotos.length === 0 || report.waiting > 0);
    await noteCheck(db, caller, report, foundNothing, now());
    if (caller.role === 'driver') {
      announce.driverUpdated(caller.companyId, caller.id);
    }
    const {lastSeq} = await db
      .selectFrom('ledger')
      .select(({fn}) => fn.max<number | null>('seq').as('lastSeq'))
      .where(eb => eb.and(install))
      .executeTakeFirstOrThrow();
    return {at: toInstant(now()), lastSeq, ...found};
  });

  app.post(
    '/check/logout',
    {...options, ...allow('anyone')},
    async (request): Promise<LastCheckReply> => {
      const {logoutId, ...report} = lastCheckSchema.parse(request.body);
      const userId = idField.parse(subjectOf(tokenOf(request)));
      const logout = await db
        .selectFrom('ledger')
        .select('id')
        .where(eb => eb.and({userId, id: logoutId, kind: 'logout'}))
        .executeTakeFirst();
      const found = logout && (await compare(db, userId, report, now()));
      // A lacking photo may be about to lose its last copy, whatever else waits.
      return {mayClear: found?.lackingPhotos.length === 0 && !found.difference};
    },
  );

  app.post(
    '/check/ids',
    options,
    async ({caller, body}): Promise<CheckIdsReply> => {
      await limits.callsPerUser.spend(caller.id);
      const {held, refused, wanted} = checkIdsSchema.parse(body);
      const missing = await findMissing(db, caller.id, held, refused);
      // A deactivated account only sends.
      const records = caller.active
        ? await readWanted(db, caller.id, wanted)
        : [];
      const heldIds = new Set(held);
      refused.forEach(id => heldIds.delete(id));
      return {
        missing,
        records: records.filter(
          item =>
            !heldIds.has(item.id) ||
            (item.kind === 'event' && item.payload.noteDeleted),
        ),
      };
    },
  );
}

async function compare(
  db: Queries,
  userId: string,
  report: CheckRequest,
  now: number,
): Promise<Pick<CheckReply, 'difference' | 'lackingPhotos'>> {
  const {installId, digest} = report;
  const holdings = await readHoldings(db, userId, report, now);
  const lackingPhotos = await findLackingPhotos(db, {userId, installId}, now);
  const agrees = addDigests(Object.values(holdings.groups)) === digest;
  return {lackingPhotos, difference: agrees ? null : holdings};
}

async function findMissing(
  db: Queries,
  userId: string,
  ids: string[],
  refused: string[],
): Promise<string[]> {
  // Refusals first: an item moves from them to the ledger, and never back.
  const kept = new Set(await readKeptRefusals(db, userId));
  const stored = await db
    .selectFrom('ledger')
    .select('id')
    .where('userId', '=', userId)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  const found = new Set([
    ...refused.filter(id => kept.has(id)),
    ...stored.map(({id}) => id),
  ]);
  return ids.filter(id => !found.has(id));
}

async function readWanted(
  db: Queries,
  userId: string,
  ids: string[],
): Promise<Item[]> {
  const rows = await db
    .selectFrom('ledger')
    .select('item')
    .where('userId', '=', userId)
    .where(eb => {
      const wanted = eb.fn.any(eb.val(ids));
      return eb('journeyId', '=', wanted).or('id', '=', wanted);
    })
    .execute();
  return rows.map(({item}) => item);
}
