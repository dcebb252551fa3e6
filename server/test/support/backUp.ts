import type {TestServer} from '../../../dev/server';

const TABLES = `
  select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ',') as columns
  from information_schema.columns natural join information_schema.tables
  where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER' group by table_name`;

/** Copies every table, with no need for pg_dump. What it gives puts the copy back under the running server. */
export async function backUp({
  db,
  rows,
}: TestServer): Promise<() => Promise<void>> {
  const tables = await rows(TABLES);
  const copies = tables.map(
    ({name}) => `array(select copied from ${name} copied)::text as ${name}`,
  );
  const [contents] = await rows(`select ${copies}`);
  // In one statement, so that the order of the foreign keys does not matter.
  const inserts = tables.map(
    ({name, columns}, index) => `refill${index} as (
      insert into ${name} (${columns}) overriding system value
      select ${columns} from unnest($${index + 1}::${name}[]))`,
  );

  return async () => {
    const client = await db.pool.connect();
    try {
      await client.query(`begin; truncate ${tables.map(({name}) => name)}`);
      await client.query(`with ${inserts} select`, Object.values(contents));
      await client.query('commit');
    } finally {
      client.release(true);
    }
  };
}
