import {
  LIMITS,
  type ClientEvents,
  type Profile,
  type ServerEvents,
} from '@dayhaul/core';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyInstance} from 'fastify';
import {Server, type Socket} from 'socket.io';
import {createPool} from '../database/pool';
import {withOneListener} from './adapterPool';

/** What has changed on one company's board. */
export interface BoardChange {
  companyId: string;
  driverIds: string[];
  reviews: boolean;
}

interface InstanceEvents {
  'boards:changed'(changes: BoardChange[]): void;
}

/** What a client sends is unchecked, whatever the app's own types say. */
type Received = Record<keyof ClientEvents, (...sent: unknown[]) => void>;

/** Whose socket it is. */
type Holder = Profile & {tokenHash: string};

export type SocketServer = Server<
  Received,
  ServerEvents,
  InstanceEvents,
  Holder
>;
export type Connection = Socket<Received, ServerEvents, InstanceEvents, Holder>;

declare module 'fastify' {
  interface FastifyInstance {
    io: SocketServer;
  }
}

export const rooms = {
  session: (tokenHash: string): string => `session:${tokenHash}`,
  user: (userId: string): string => `user:${userId}`,
  company: (companyId: string): string => `company:${companyId}`,
  supervisors: (companyId: string): string => `supervisors:${companyId}`,
};

/** A socket server that acts as one with every other instance on the database. */
export function createSocketServer(
  app: FastifyInstance,
  databaseUrl: string,
): SocketServer {
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    // Room to refuse an item that is too large, rather than hang up on it.
    maxHttpBufferSize: 2 * LIMITS.itemBytes,
  });
  // One connection listens and one publishes, so events keep their order and never queue behind ingest.
  const pool = createPool(databaseUrl, 2);

  app.decorate('io', io);
  app.addHook('onReady', async () => {
    await new Promise<void>(resolve => {
      const adapterPool = withOneListener(pool, () => {
        // Events sent while nobody listened are gone. Phones catch up when they reconnect.
        dropConnections(io);
        resolve();
      });
      io.adapter(
        createAdapter(adapterPool, {
          errorHandler: err =>
            app.log.warn({err}, 'other instances could not be told'),
        }),
      );
    });
  });
  app.addHook('onClose', async () => {
    await io.close();
    await pool.end();
  });
  return io;
}

/** Unlike a disconnect, this leaves the client free to reconnect by itself. */
function dropConnections(io: SocketServer): void {
  io.sockets.sockets.forEach(socket => socket.conn.close());
}
