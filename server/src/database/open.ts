import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type RawBuilder,
} from 'kysely';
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
  private readonly verbatim = this.withoutPlugins();

  constructor(url: string, poolSize: number, timeLimits?: pg.PoolConfig) {
    const pool = createPool(url, poolSize, timeLimits);
    super({
      dialect: new PostgresDialect({pool: preparing(pool)}),
      plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
    });
    this.url = url;
    this.pool = pool;
  }

  /** Runs hand-written SQL, whose columns keep the names that it gives them. */
  async prepared<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    return (await statement.execute(this.verbatim)).rows;
  }

  // Kysely would leave open a pool that only others have used.
  override destroy(): Promise<void> {
    return this.pool.end();
  }
}
