import {SESSION_ENDED, type Envelope} from '@dayhaul/core';
import {io} from 'socket.io-client';
import {startSession} from '../../server/src/accounts/sessions';
import {
  addUser,
  type Account,
  type TestServer,
} from '../../server/test/support';
import type {HttpReply} from '../../src/device';
import {START_TIME} from '../fakes/clock';
import {Arrivals} from '../fakes/server';
import {json, UNAVAILABLE, type Call} from '../fakes/wire';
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
  return async clock => {
    const userIds = [
      (await addUser(server, supervisor)).id,
      (await addUser(server, supervisor)).id,
    ];
    const arrivals = new Arrivals(clock);

    return {
      userIds,
      async answer(call) {
        const sent = send(server, call);
        // Time has to go on while the server holds a call, or its predecessor could never arrive.
        const after = call.route !== 'photo' && call.envelope.after;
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
        (await startSession(server.db, userId, undefined, START_TIME)).token,
      async revokeTokens() {
        const sql = 'delete from sessions where user_id = any($1)';
        await server.rows(sql, [userIds]);
      },
      recordsOf: async userId =>
        (await server.rows(RECORDS_BY_COMMIT, [userId])).map(row => row.id),
      async readPhoto(photoId) {
        const sql =
          'select bytes from photos where owner_id = any($1) and id = $2';
        return (await server.rows(sql, [userIds, photoId]))[0]?.bytes;
      },
    };
  };
}

async function send({app, url}: TestServer, call: Call): Promise<HttpReply> {
  if (call.route === 'socket') {
    return emit(url, call.token, call.envelope);
  }
  const authorization = `Bearer ${call.token}`;
  const {statusCode, body} = await app.inject(
    call.route === 'photo'
      ? {
          method: 'PUT',
          url: `/photos/${call.id}`,
          headers: {authorization, 'content-type': 'image/jpeg'},
          payload: call.bytes,
        }
      : {
          method: 'POST',
          url: '/outbox',
          headers: {authorization},
          payload: call.envelope,
        },
  );
  return {status: statusCode, body};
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
): Promise<HttpReply> {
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
