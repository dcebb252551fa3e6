import {isWorkRecord, type StoredReply, type WorkRecord} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import pLimit from 'p-limit';
import {identify, type Caller} from '../accounts/sessions';
import {allow, tokenOf} from '../http/access';
import {ApiError, unavailable} from '../http/errors';
import {allFlags} from '../journal/records';
import type {Announcer} from '../live/announcer';
import {awaitPhotos} from '../photos/recordPhotos';
import {reviewAdjustmentsAround} from '../reviews/adjustments';
import {requestReviews} from '../reviews/flagged';
import {withdrawOpenDay} from '../reviews/openDays';
import type {Services} from '../services';
import {takeTurn, type Arrival, type Verdict} from './arrival';
import {fromHttp, unreadable, type Delivery} from './delivery';
import {HeldCalls, predecessorMissing} from './heldCalls';
import {judgeChanges, saveHours} from './hours';
import {
  findJourney,
  nextStep,
  saveJourney,
  type StoredJourney,
} from './journeys';
import {kindOf} from './kinds';
import {addToLedger, findInLedger, flagItem, type LedgerEntry} from './ledger';
import {rebuildJourney} from './rebuild';
import {worthRaising} from './refill';
import {refuse, withdrawRefusal} from './refusals';
import {judgeSender} from './senderFindings';
import {findingsOf} from './stepFindings';
import {takeBodiesAsText} from './textBodies';
import {Turns} from './turns';

/** A call that has waited this long is shed: its phone is about to give up. */
const GIVE_UP_MS = 12_000;
const SHARE_OF_POOL = 0.7;

/** Resolves only after the commit. Anything else, a refusal included, is thrown. */
export type Ingest = (
  token: string,
  delivery: Delivery,
) => Promise<StoredReply>;

export function outboxRoute(app: FastifyInstance, ingest: Ingest): void {
  app.register(async scope => {
    takeBodiesAsText(scope, (request, problem) =>
      ingest(tokenOf(request), unreadable(problem)),
    );
    // The ledger is this route's log.
    scope.post<{Body?: string}>(
      '/outbox',
      {...allow('ingest'), logLevel: 'warn'},
      request => ingest(tokenOf(request), fromHttp(request.body ?? '')),
    );
  });
}

/** The one way in for outbox items, over HTTP and the socket alike. */
export function createIngest(services: Services): Ingest {
  const held = new HeldCalls(services.db);
  const turns = new Turns();
  // A fleet's items queue here and not in the pool, where every other call would time out behind them.
  const withinShare = pLimit(
    Math.ceil(services.db.pool.options.max * SHARE_OF_POOL),
  );

  return async (token, delivery) => {
    const giveUpAt = performance.now() + GIVE_UP_MS;
    const caller = await identify(services, token);
    await services.limits.itemsPerUser.spend(caller.id);
    if (delivery.after) {
      await held.waitFor(caller.id, delivery.after);
    }
    // A user's calls queue here, so that only one of them takes up a connection.
    const entry = await turns.take(caller.id, () =>
      withinShare(async () =>
        performance.now() < giveUpAt
          ? inTurn(services, caller, arrival =>
              store(services, delivery, {...arrival, refill: delivery.refill}),
            )
          : unavailable(),
      ),
    );
    // Thrown only now, since the copy of a refused item must be committed too.
    if (entry instanceof ApiError) {
      throw entry;
    }
    held.release(caller.id, entry.item.id);
    return {
      id: delivery.sentId ?? entry.item.id,
      status: 'stored',
      receivedAt: entry.receivedAt,
      flags: allFlags(entry),
      record: entry.item,
    };
  };
}

/** One transaction in the caller's turn. Nobody hears of it before it is committed. */
export async function inTurn<Result>(
  {db, announce, now}: Services,
  caller: Caller,
  work: (arrival: Arrival) => Promise<Result>,
): Promise<Result> {
  const announcements: ((announce: Announcer) => void)[] = [];
  const result = await db.transaction().execute(async tx => {
    const arrival: Arrival = {
      tx,
      caller,
      userId: caller.id,
      companyId: caller.companyId,
      now: now(),
      afterCommit: tell => announcements.push(tell),
    };
    await takeTurn(arrival);
    return work(arrival);
  });
  announcements.forEach(tell => tell(announce));
  return result;
}

/** In the user's turn: looks in the ledger, judges the item and writes it. */
async function store(
  services: Services,
  delivery: Delivery,
  arrival: Arrival,
): Promise<LedgerEntry | ApiError> {
  const {id, after = null} = delivery;
  const [stored, predecessor] = await findInLedger(arrival, [id, after]);
  if (stored) {
    return stored;
  }
  if (after && !predecessor) {
    return predecessorMissing();
  }
  await awaitPhotos(arrival, delivery.content);
  if (!delivery.item) {
    return refuse(services, arrival, delivery, delivery.problem);
  }

  const kind = kindOf(delivery.item);
  const journey = isWorkRecord(delivery.item)
    ? await findJourney(arrival, delivery.item.payload.journeyId)
    : undefined;
  const verdict = (await kind.judge?.(arrival, delivery.item, journey)) ?? {};
  if (verdict.refusal) {
    return refuse(services, arrival, delivery, verdict.refusal);
  }
  const {item = delivery.item, findings = []} = verdict;
  verdict.findings = worthRaising(arrival, [
    ...findings,
    ...judgeSender(arrival, delivery),
  ]);

  const entry = isWorkRecord(item)
    ? await addToJourney(arrival, item, verdict, journey)
    : await addToLedger(arrival, item, verdict, []);
  await kind.apply?.(arrival, item, journey);
  await requestReviews(arrival, item, verdict.findings);
  await withdrawRefusal(arrival, item.id);
  if (arrival.refill) {
    services.log.warn(
      {userId: arrival.userId, itemId: item.id},
      'a phone refills records that the database has lost',
    );
  }
  arrival.afterCommit(announce =>
    announce.driverUpdated(arrival.companyId, arrival.userId),
  );
  return entry;
}

/** Writes a record to the ledger, and then the rows and the hours that follow from it. */
async function addToJourney(
  arrival: Arrival,
  record: WorkRecord,
  verdict: Verdict,
  before?: StoredJourney,
): Promise<LedgerEntry> {
  const step = nextStep(before, record);
  const entry = await addToLedger(arrival, record, verdict, step?.flags ?? []);
  if (!step) {
    return replayWith(arrival, record, before);
  }
  await kindOf(record).derive?.(arrival, record);
  await saveJourney(arrival, step, {
    vehicleId: (before?.progress.bind ? before : verdict).vehicleId ?? null,
    overlapping: before?.overlapping || entry.arrivalFlags.includes('overlap'),
  });
  await requestReviews(arrival, record, findingsOf(step, before?.progress));
  await withdrawOpenDay(arrival, before?.progress, step.progress);
  return entry;
}

/** For a record that ends its day, comes late or changes what went before. */
async function replayWith(
  arrival: Arrival,
  {id, payload: {journeyId}}: WorkRecord,
  before?: StoredJourney,
): Promise<LedgerEntry> {
  const progress = await rebuildJourney(arrival, journeyId);
  const changes = await saveHours(arrival, progress);
  await withdrawOpenDay(arrival, before?.progress, progress);
  await reviewAdjustmentsAround(arrival, progress, before?.progress);
  const findings = judgeChanges(changes, journeyId, before?.progress);
  return flagItem(arrival, id, worthRaising(arrival, findings));
}
