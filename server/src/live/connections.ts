import {markReadSchema, type ClientEvents} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import {identifyActive} from '../accounts/sessions';
import {markRead} from '../chat/markRead';
import {tokenOf} from '../http/access';
import {explain} from '../http/errors';
import {fromSocket} from '../outbox/delivery';
import type {Ingest} from '../outbox/ingest';
import {repeat} from '../repeat';
import type {Services} from '../services';
import {rooms, type Connection, type SocketServer} from './socketServer';

const RECHECK_SESSIONS_MS = 15_000;

type Handler = (token: string, sent: unknown) => Promise<object>;

export function serveSockets(
  app: FastifyInstance,
  io: SocketServer,
  services: Services,
  ingest: Ingest,
): void {
  const inFlight = new Set<Promise<void>>();
  // Each event shows its token again, as each HTTP call does.
  const handlers: Record<keyof ClientEvents, Handler> = {
    'message:send': async (token, sent) => ingest(token, fromSocket(sent)),
    'message:read': async (token, sent) =>
      markRead(
        services,
        await identifyActive(services, token),
        markReadSchema.parse(sent),
      ),
  };

  function answer(work: Promise<object>, acknowledge: unknown): void {
    const answered = work
      .catch(error => explain(error, services.log).body)
      .then(body => {
        inFlight.delete(answered);
        if (typeof acknowledge === 'function') {
          acknowledge(body);
        }
      });
    inFlight.add(answered);
  }

  io.use(async (socket, next) => {
    try {
      socket.data = await identifyActive(services, tokenOfSocket(socket));
      next();
    } catch (error) {
      const {body} = explain(error, services.log);
      next(Object.assign(new Error(body.code), {data: body}));
    }
  });

  io.on('connection', socket => {
    socket.join(roomsOf(socket));
    for (const [event, handle] of Object.entries(handlers)) {
      socket.on(event as keyof ClientEvents, (...sent) =>
        answer(handle(tokenOfSocket(socket), sent[0]), sent.at(-1)),
      );
    }
  });

  repeat(app, RECHECK_SESSIONS_MS, () => dropRevoked(io, services));
  app.addHook('preClose', async () => {
    await Promise.all(inFlight);
    io.engine.close();
  });
}

function tokenOfSocket({handshake}: Connection): string {
  const {token} = handshake.auth;
  return typeof token === 'string' ? token : tokenOf(handshake);
}

function roomsOf({data: caller}: Connection): string[] {
  return [
    rooms.session(caller.tokenHash),
    rooms.user(caller.id),
    rooms.company(caller.companyId),
    ...(caller.role === 'supervisor'
      ? [rooms.supervisors(caller.companyId)]
      : []),
  ];
}

/** Covers a revocation whose announcement was lost, as when its instance died. */
async function dropRevoked(io: SocketServer, {db}: Services): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  const held = sockets.map(socket => socket.data.tokenHash);
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'id', 'userId')
    .select('tokenHash')
    .where('tokenHash', '=', sql<string>`any(${held})`)
    .where('active', '=', true)
    .execute();
  const good = new Set(sessions.map(session => session.tokenHash));
  sockets
    .filter(socket => !good.has(socket.data.tokenHash))
    .forEach(socket => socket.disconnect(true));
}
