import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import type pg from 'pg';
import {createPool} from './pool';
import {preparing} from './preparing';
import type {Tables} from './tables';

export const DEFAULT_POOL_SIZE = 10;

/** The database, or a transaction on it. */
export type Queries = Kysely<Tables>;

export class Database extends Kysely<Tables> {
  readonly url: string;
  readonly pool: pg.Pool;

  constructor(url: string, poolSize: number, timeLimits?: pg.PoolConfig) {
    const pool = createPool(url, poolSize, timeLimits);
    super({
      dialect: new PostgresDialect({pool: preparing(pool)}),
      plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
    });
    this.url = url;
    this.pool = pool;
  }

  // Kysely would leave open a pool that only others have used.
  override destroy(): Promise<void> {
    return this.pool.end();
  }
}
