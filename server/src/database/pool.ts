import pg from 'pg';

const WAIT_FOR_CONNECTION_MS = 5_000;
const WAIT_FOR_ANSWER_MS = 10_000;

/** PostgreSQL gives up before we do, so a call that we abandon leaves no process waiting there. */
const TIME_LIMITS: pg.PoolConfig = {
  lock_timeout: 5_000,
  statement_timeout: 8_000,
  idle_in_transaction_session_timeout: WAIT_FOR_ANSWER_MS,
  query_timeout: WAIT_FOR_ANSWER_MS,
};

const {INT8, DATE, TIMESTAMPTZ} = pg.types.builtins;
const parseTime: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Values come back in the forms that the wire uses.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, text => parseTime(text).toISOString());

/** A connection from this pool has no statement pending and no transaction open. */
export function createPool(
  url: string,
  size: number,
  timeLimits = TIME_LIMITS,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'dayhaul',
    // Compiling a statement would take far longer than any of ours runs.
    options: '-c jit=off',
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
    // Only in this mode does pg close a connection whose statement has timed out.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: WAIT_FOR_ANSWER_MS,
    types,
    max: size,
    ...timeLimits,
  });
  // A lost connection fails its query, which reports it. Unheard, these events would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  pool.on('release', (_error, client) => {
    if (client.getTransactionStatus() !== 'I') {
      void client.end();
    }
  });
  return pool;
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}
