import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';
import {pipelining} from './pipelining';

/** Statements with more come from lists, whose every length would be a statement of its own. */
const MOST_PARAMETERS = 40;

/**
 * Has each connection parse and plan a statement only once, which Kysely does not offer.
 * It is here for the fleet suite's time: planning is about 30% of PostgreSQL's work on an item.
 */
export function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string, {length}: unknown[]): string | undefined {
    // One with no parameters may be a migration's several, which cannot be prepared.
    if (length > 0 && length <= MOST_PARAMETERS && !names.has(text)) {
      names.set(text, `statement_${names.size}`);
    }
    return names.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const send = pipelining(client);
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        send({name: nameOf(text, values), text, values});
      return {query, release: client.release} as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
