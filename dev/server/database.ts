import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import pg from 'pg';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates the named database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await administer(async client => {
    const found = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (found.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
  const url = serverUrl();
  url.pathname = `/${name}`;
  return url.href;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `dayhaul_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () =>
      administer(client =>
        client.query(`drop database if exists ${name} with (force)`),
      ),
  };
}

/** DATABASE_URL, or else the usual PG variables, localhost and the OS user. */
function serverUrl(): URL {
  const {DATABASE_URL, PGHOST, PGPORT, PGUSER, PGDATABASE} = process.env;
  const host = encodeURIComponent(PGHOST || 'localhost');
  const address =
    DATABASE_URL ||
    `postgres://${host}:${PGPORT || 5432}/${PGDATABASE || 'postgres'}`;
  if (!URL.canParse(address)) {
    throw advise('DATABASE_URL is not an address.');
  }
  const url = new URL(address);
  url.username ||= PGUSER || userInfo().username;
  return url;
}

async function administer(
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const url = serverUrl();
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw advise(
      `Could not use PostgreSQL at ${url.username}@${url.host}${url.pathname}: ${message || code}.`,
    );
  } finally {
    await client.end();
  }
}

/** Carries no stack, which would bury the advice. */
function advise(problem: string): Error {
  const message = `${problem}\nStart PostgreSQL, or set DATABASE_URL to a user that may create databases, like postgres://user:password@localhost:5432/postgres.`;
  return Object.assign(new Error(message), {stack: message});
}
