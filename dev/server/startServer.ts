import type {FastifyInstance} from 'fastify';
import type {QueryResult} from 'pg';
import {
  buildServer,
  openDatabase,
  type Database,
  type ServerOptions,
} from '../../server/src';
import {createClient, type Client} from './client';
import {createScratchDatabase} from './database';
import {createMailbox, type Mailbox} from './mailbox';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'db'>> {
  /** Without it the server gets a scratch database, which `stop` drops. */
  databaseUrl?: string;
  poolSize?: number;
  port?: number;
  /** Runs before the server listens, to add plugins or hooks. */
  prepare?(app: FastifyInstance): unknown;
}

export interface TestServer extends Client {
  url: string;
  app: FastifyInstance;
  db: Database;
  databaseUrl: string;
  mailbox: Mailbox;
  rows(sql: string, params?: unknown[]): Promise<QueryResult['rows']>;
  stop(): Promise<void>;
}

/** The real server on real PostgreSQL, on a free port of this machine. */
export async function startServer({
  databaseUrl,
  poolSize = 4,
  port = 0,
  prepare,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const database = databaseUrl
    ? {url: databaseUrl, drop: async () => {}}
    : await createScratchDatabase();
  const db = await openDatabase(database.url, poolSize);
  const mailbox = createMailbox();
  const app = buildServer({db, mailer: mailbox, ...options});
  await prepare?.(app);
  const url = await app.listen({host: '127.0.0.1', port});
  return {
    ...createClient(url),
    url,
    app,
    db,
    databaseUrl: database.url,
    mailbox,
    rows: async (sql, params) => (await db.pool.query(sql, params)).rows,
    async stop() {
      await app.close();
      await db.destroy();
      await database.drop();
    },
  };
}
