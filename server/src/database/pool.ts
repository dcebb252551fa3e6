import pg from 'pg';

const WAIT_FOR_CONNECTION_MS = 5_000;
const WAIT_FOR_ANSWER_MS = 10_000;

const {INT8, DATE, TIMESTAMPTZ} = pg.types.builtins;
const parseTime: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Values come back in the forms that the wire uses.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, text => parseTime(text).toISOString());

export function createPool(url: string, config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'dayhaul',
    // Compiling a statement would take far longer than any of ours runs.
    options: '-c jit=off',
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
    query_timeout: WAIT_FOR_ANSWER_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: WAIT_FOR_ANSWER_MS,
    types,
    ...config,
  });
  // A lost connection fails its query, which reports it. Unheard, these events would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}
