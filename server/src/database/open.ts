import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import {createPool} from './pool';
import type {Tables} from './tables';

export const DEFAULT_POOL_SIZE = 10;

/** The database, or a transaction on it. */
export type Queries = Kysely<Tables>;

/** A value, or the SQL that gives it. */
export type Operand = string | null | RawBuilder<unknown>;

export class Database extends Kysely<Tables> {
  readonly url: string;
  readonly pool: pg.Pool;
  private readonly verbatim = this.withoutPlugins();
  private readonly statementNames = new Map<string, string>();

  constructor(url: string, poolSize: number, timeLimits?: pg.PoolConfig) {
    const pool = createPool(url, poolSize, timeLimits);
    super({
      dialect: new PostgresDialect({pool}),
      plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
    });
    this.url = url;
    this.pool = pool;
  }

  /**
   * Runs a busy statement that each connection plans only once, since planning
   * it costs more than running it. Columns keep the names that the SQL gives them.
   */
  async prepared<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    const {sql: text, parameters} = statement.compile(this.verbatim);
    const name =
      this.statementNames.get(text) ?? `dayhaul_${this.statementNames.size}`;
    this.statementNames.set(text, name);
    const {rows} = await this.pool.query({name, text, values: [...parameters]});
    return rows;
  }

  // Kysely would leave open a pool that only `prepared` has used.
  override destroy(): Promise<void> {
    return this.pool.end();
  }
}
