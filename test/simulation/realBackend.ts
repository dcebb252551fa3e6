import {AsyncLocalStorage} from 'node:async_hooks';
import {SESSION_ENDED, type BoardReply, type Envelope} from '@dayhaul/core';
import type {InjectOptions} from 'fastify';
import {io} from 'socket.io-client';
import {startSession} from '../../server/src/accounts/sessions';
import {
  addUser,
  backUp,
  createCompany,
  startServer,
  type Account,
  type TestServer,
} from '../../server/test/support';
import {FakeClock} from '../fakes/clock';
import {driveGlobalTimers} from '../fakes/globalTimers';
import {Arrivals, TOO_EARLY} from '../fakes/server';
import {
  envelopeOf,
  json,
  type Call,
  type Headers,
  type Reply,
} from '../fakes/wire';
import {ask, type Backend, type OpenBackend} from './backend';

/** Each record once for each row that it has in its kind's own table or view. An undone trip end has none. */
const RECORDS_BY_COMMIT = `
  select l.item from ledger l, lateral (
    select from journey_events t where t.driver_id = l.user_id and t.id = l.id
    union all
    select from checklist_responses t where t.driver_id = l.user_id and t.id = l.id
    union all
    select from messages t where t.sender_id = l.user_id and t.id = l.id
    union all
    select where exists (select from trips t where t.driver_id = l.user_id
        and t.id = (l.item #>> '{payload,tripId}')::uuid and t.ended_at is not null)
      or l.kind = 'trip_end' and exists (select from ledger undo where undo.user_id = l.user_id
        and undo.item #>> '{payload,undoes,0}' = l.id::text)
    union all
    select from visits t where t.driver_id = l.user_id
      and t.id = (l.item #>> '{payload,visitId}')::uuid
      and case l.item #>> '{payload,step}' when 'left' then t.left_at else t.arrived_at end is not null
  ) own
  where l.user_id = $1 order by l.position`;
const KEPT_REFUSALS =
  "select item_id from reviews where user_id = $1 and outcome = 'refused'";
const PHOTOS = 'select id, bytes from photos where owner_id = $1';
const LOST_PHOTOS =
  'select photo_id from record_photos where owner_id = $1 and lost';

/**
 * Marks the phone's side and not the server's, since Node runs a socket's events
 * in no context. So a timer is real unless the run itself has started it.
 */
const isPhoneSide = new AsyncLocalStorage<boolean>();

function inRealTime<Result>(work: () => Result): Result {
  return isPhoneSide.run(false, work);
}

/** The real server on PostgreSQL and on each run's clock, with new users for each run. */
export function startOnPostgres(): Promise<{
  openBackend: OpenBackend;
  stop(): Promise<void>;
}> {
  let runClock = new FakeClock();
  return inRealTime(async () => {
    const server = await startServer({now: () => runClock.trueNow()});
    const supervisor = await createCompany(server, {timezone: 'UTC'});
    return {
      stop: server.stop,
      openBackend(clock) {
        runClock = clock;
        return inRealTime(() => openRun(server, supervisor, clock));
      },
    };
  });
}

async function openRun(
  server: TestServer,
  supervisor: Account,
  clock: FakeClock,
): Promise<Backend> {
  const userIds = [
    (await addUser(server, supervisor, {role: 'supervisor'})).id,
    (await addUser(server, supervisor)).id,
    (await addUser(server, supervisor)).id,
  ];
  const arrivals = new Arrivals(clock);
  const calls: Promise<unknown>[] = [];
  const rows = (sql: string, value: unknown) =>
    inRealTime(() => server.rows(sql, [value]));
  const column = async (sql: string, value: unknown) =>
    (await rows(sql, value)).flatMap(Object.values);

  const backend: Backend = {
    userIds,
    play(work) {
      const releaseTimers = driveGlobalTimers(
        clock,
        () => isPhoneSide.getStore() === true,
      );
      return isPhoneSide.run(true, work).finally(releaseTimers);
    },
    async answer(call) {
      const sent = inRealTime(() => send(server, call)).then(reply => {
        if (reply.status === 200) {
          arrivals.noteStored(call.id);
        }
        return reply;
      });
      calls.push(sent);
      // Time has to go on while the server holds a call, or its predecessor could never arrive.
      const after = envelopeOf(call)?.after;
      return !after || (await arrivals.awaitStored(after))
        ? clock.standStillFor(sent)
        : TOO_EARLY;
    },
    issueToken: userId =>
      inRealTime(() =>
        startSession(server.db, userId, undefined, clock.trueNow()),
      ).then(({token}) => token),
    async revokeTokens() {
      await rows('delete from sessions where user_id = any($1)', userIds);
    },
    async holdingsOf(userId) {
      const photos = await rows(PHOTOS, userId);
      return {
        items: await column(RECORDS_BY_COMMIT, userId),
        refusedIds: await column(KEPT_REFUSALS, userId),
        photos: new Map(photos.map(({id, bytes}) => [id, bytes])),
        lostPhotoIds: await column(LOST_PHOTOS, userId),
      };
    },
    async stateOf(userId) {
      const {token} = supervisor;
      const {drivers} = await ask<BoardReply>(backend, token, 'GET /board');
      return drivers.find(({driverId}) => driverId === userId)!.state;
    },
    async backUp() {
      const restore = await inRealTime(() => backUp(server));
      return async () => {
        await Promise.all(calls);
        await inRealTime(restore);
        const stored = 'select id from ledger where user_id = any($1)';
        arrivals.reset(await column(stored, userIds));
      };
    },
  };
  return backend;
}

async function send({app, url}: TestServer, call: Call): Promise<Reply> {
  if (call.route === 'socket') {
    return emit(url, call.token, call.envelope);
  }
  const {statusCode, headers, body} = await app.inject(toRequest(call));
  return {status: statusCode, headers: headers as Headers, body};
}

function toRequest(call: Call): InjectOptions {
  switch (call.route) {
    case 'http': {
      const {id, query, headers, body} = call;
      const [method, url] = id.split(' ');
      return {method, url, query, headers, body} as InjectOptions;
    }
    case 'photo':
      return {
        method: 'PUT',
        url: `/photos/${call.id}`,
        headers: {...call.headers, 'content-type': 'image/jpeg'},
        body: call.bytes,
      };
    default:
      return {
        method: 'POST',
        url: '/outbox',
        headers: {authorization: `Bearer ${call.token}`},
        body: call.envelope,
      };
  }
}

const STATUSES: Record<string, number> = {
  stored: 200,
  refused: 400,
  [SESSION_ENDED]: 401,
};

async function emit(
  url: string,
  token: string,
  envelope: Envelope,
): Promise<Reply> {
  const socket = io(url, {
    transports: ['websocket'],
    auth: {token},
    reconnection: false,
    forceNew: true,
  });
  const body = await new Promise<{status?: string; code: string}>(resolve => {
    const fail = (error: Error): void => resolve({code: error.message});
    socket.on('connect_error', fail);
    // An emit that still waits for the handshake is never rejected.
    socket.on('disconnect', reason => resolve({code: reason}));
    socket.emitWithAck('message:send', envelope).then(resolve, fail);
  });
  socket.close();
  return json(STATUSES[body.status ?? body.code] ?? 503, body);
}
