import type pg from 'pg';

/**
 * The pool as the socket adapter may use it, with one connection at most for listening.
 * Left to itself, the adapter never hands a dead one back, and after a failed
 * LISTEN it takes two, which doubles every event and leaves none to publish with.
 */
export function withOneListener(
  pool: pg.Pool,
  onListening: () => void,
): pg.Pool {
  let listener: pg.PoolClient | null = null;

  function dropListener(): void {
    listener?.removeAllListeners('end').release(true);
    listener = null;
  }

  async function connect(): Promise<pg.PoolClient> {
    // At shutdown, a refusal would have the adapter ask again for ever.
    const client = await (pool.ending
      ? new Promise<never>(() => {})
      : pool.connect());
    dropListener();
    listener = client;
    return client.once('drain', onListening).once('end', dropListener);
  }

  return {connect, query: pool.query.bind(pool)} as pg.Pool;
}
