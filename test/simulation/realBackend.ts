import {SESSION_ENDED, type Envelope} from '@dayhaul/core';
import type {InjectOptions} from 'fastify';
import {io} from 'socket.io-client';
import {startSession} from '../../server/src/accounts/sessions';
import {
  addUser,
  type Account,
  type TestServer,
} from '../../server/test/support';
import {START_TIME} from '../fakes/clock';
import {inRealTime} from '../fakes/globalTimers';
import {Arrivals} from '../fakes/server';
import {
  envelopeOf,
  json,
  UNAVAILABLE,
  type Call,
  type Headers,
  type Reply,
} from '../fakes/wire';
import type {OpenBackend} from './backend';

/** Each record once for each row that it has in its kind's own table. */
const RECORDS_BY_COMMIT = `
  select l.id from ledger l, lateral (
    select from journey_events t where t.driver_id = l.user_id and t.id = l.id
    union all
    select from checklist_responses t where t.driver_id = l.user_id and t.id = l.id
    union all
    select from messages t where t.sender_id = l.user_id and t.id = l.id
    union all
    select from trips t where t.driver_id = l.user_id
      and t.id = (l.item #>> '{payload,tripId}')::uuid and t.ended_at is not null
    union all
    select from visits t where t.driver_id = l.user_id
      and t.id = (l.item #>> '{payload,visitId}')::uuid
      and case l.item #>> '{payload,step}' when 'left' then t.left_at else t.arrived_at end is not null
  ) own
  where l.user_id = $1 order by l.position`;

/** The real server on PostgreSQL, with two new drivers for each run. */
export function onPostgres(
  server: TestServer,
  supervisor: Account,
): OpenBackend {
  const rows: TestServer['rows'] = (...query) =>
    inRealTime(() => server.rows(...query));
  const addDriver = () => inRealTime(() => addUser(server, supervisor));

  return async clock => {
    const userIds = [(await addDriver()).id, (await addDriver()).id];
    const arrivals = new Arrivals(clock);

    return {
      userIds,
      async answer(call) {
        const sent = inRealTime(() => send(server, call));
        // Time has to go on while the server holds a call, or its predecessor could never arrive.
        const after = envelopeOf(call)?.after;
        if (after && !(await arrivals.awaitStored(after))) {
          return UNAVAILABLE;
        }
        const reply = await clock.standStillFor(sent);
        if (reply.status === 200) {
          arrivals.noteStored(call.id);
        }
        return reply;
      },
      issueToken: async userId =>
        (
          await inRealTime(() =>
            startSession(server.db, userId, undefined, START_TIME),
          )
        ).token,
      async revokeTokens() {
        const sql = 'delete from sessions where user_id = any($1)';
        await rows(sql, [userIds]);
      },
      recordsOf: async userId =>
        (await rows(RECORDS_BY_COMMIT, [userId])).map(row => row.id),
      async readPhoto(photoId) {
        const sql =
          'select bytes from photos where owner_id = any($1) and id = $2';
        return (await rows(sql, [userIds, photoId]))[0]?.bytes;
      },
    };
  };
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
    socket.emitWithAck('message:send', envelope).then(resolve, fail);
  });
  socket.close();
  return json(STATUSES[body.status ?? body.code] ?? 503, body);
}
