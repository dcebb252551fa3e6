import {
  isWorkRecord,
  type Progress,
  type StoredReply,
  type WorkRecord,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {identify, type Caller} from '../accounts/sessions';
import {allow, tokenOf} from '../http/access';
import {ApiError, explain, unavailable} from '../http/errors';
import {allFlags} from '../journal/records';
import type {Services} from '../services';
import {updateReviews} from '../reviews/flagged';
import {takeTurn, type Arrival, type Verdict} from './arrival';
import {fromHttp, unreadable, type Delivery} from './delivery';
import {HeldCalls} from './heldCalls';
import {saveHours} from './hours';
import {
  findJourney,
  nextStep,
  saveJourney,
  type StoredJourney,
} from './journeys';
import {kindOf} from './kinds';
import {
  addFindings,
  addToLedger,
  findInLedger,
  type LedgerEntry,
} from './ledger';
import {rebuildJourney} from './rebuild';
import {isAboutContent, refuse, withdrawRefusal} from './refusals';
import {judgeSender} from './senderFindings';
import {Turns} from './turns';

const HOLD_MS = 2_000;
/** A call that has waited this long for its turn is shed: its phone is about to give up. */
const GIVE_UP_MS = 12_000;

/** Resolves only after the commit. Anything else, a refusal included, is thrown. */
export type Ingest = (
  token: string,
  delivery: Delivery,
) => Promise<StoredReply>;

/** The stored entry, a refusal, or the id of an item that must be stored first. */
type Result = LedgerEntry | ApiError | {waitsFor: string};

export function outboxRoute(app: FastifyInstance, ingest: Ingest): void {
  app.register(async scope => {
    // Ingest reads the text itself, so that even what is not JSON is refused and kept.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      {parseAs: 'buffer'},
      (_request, bytes, done) => done(null, bytes.toString()),
    );

    // A body that Fastify would not read is refused in the same form as any other.
    scope.setErrorHandler(async (thrown, request) => {
      const error = explain(thrown, request.log);
      if (thrown instanceof ApiError || !isAboutContent(error)) {
        throw error;
      }
      return ingest(tokenOf(request), unreadable(error));
    });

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
  // A user's calls queue here, so that only one of them at a time takes up a connection.
  const turns = new Turns();
  const held = new HeldCalls(services.db);

  return async (token, delivery) => {
    const giveUpAt = performance.now() + GIVE_UP_MS;
    const caller = await identify(services, token);
    await services.limits.itemsPerUser.spend(caller.id);
    const attempt = (): Promise<Result> =>
      turns.take(caller.id, () =>
        performance.now() < giveUpAt
          ? commit(services, caller, delivery)
          : Promise.reject(unavailable()),
      );

    let result = await attempt();
    if ('waitsFor' in result) {
      await held.waitFor(caller.id, result.waitsFor, HOLD_MS);
      result = await attempt();
    }
    if ('waitsFor' in result) {
      throw new ApiError(
        503,
        'predecessor_missing',
        'An earlier record has not arrived yet.',
      );
    }
    if (result instanceof ApiError) {
      throw result;
    }
    held.release(caller.id, result.item.id);
    return {
      id: delivery.sentId ?? result.item.id,
      status: 'stored',
      receivedAt: result.receivedAt,
      flags: allFlags(result),
      record: result.item,
    };
  };
}

/** One transaction for each item. Nobody hears of it before it is committed. */
async function commit(
  services: Services,
  caller: Caller,
  delivery: Delivery,
): Promise<Result> {
  const announcements: (() => void)[] = [];
  const result = await services.db.transaction().execute(tx =>
    store(services, delivery, {
      tx,
      caller,
      userId: caller.id,
      companyId: caller.companyId,
      now: services.now(),
      afterCommit: tell => announcements.push(() => tell(services.announce)),
    }),
  );
  announcements.forEach(announce => announce());
  return result;
}

/** Takes the user's turn, looks in the ledger, judges the item and writes it. */
async function store(
  services: Services,
  delivery: Delivery,
  arrival: Arrival,
): Promise<Result> {
  await takeTurn(arrival);

  const {id, after = null} = delivery;
  const [stored, predecessor] = await findInLedger(arrival, [id, after]);
  if (stored) {
    return stored;
  }
  if (!delivery.item) {
    return refuse(services, arrival, delivery, delivery.problem);
  }
  if (after && !predecessor) {
    return {waitsFor: after};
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
  verdict.findings = [...findings, ...judgeSender(arrival, delivery)];

  const entry = isWorkRecord(item)
    ? await addToJourney(arrival, item, verdict, journey)
    : await addToLedger(arrival, item, verdict, []);
  await kind.apply?.(arrival, item, journey);
  await updateReviews(arrival, item.id, [], allFlags(entry));
  await withdrawRefusal(arrival, item.id);
  if (arrival.caller.role === 'driver') {
    arrival.afterCommit(announce =>
      announce.driverUpdated(arrival.companyId, arrival.userId),
    );
  }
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
  let progress: Progress;
  if (step) {
    progress = step.progress;
    await kindOf(record).derive?.(arrival, record);
    const binds = progress.bind !== null && !before?.progress.bind;
    await saveJourney(arrival, step, {
      vehicleId: (binds ? verdict : before)?.vehicleId ?? null,
      overlapping:
        before?.overlapping || entry.arrivalFlags.includes('overlap'),
    });
  } else {
    progress = await rebuildJourney(arrival, record.payload.journeyId);
  }
  await saveHours(arrival, progress);
  return step ? entry : addFindings(arrival, record.id, []);
}
