import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table messages add adjustment json, add adjusted_date text;
    create index on messages (driver_id, adjusted_date) where adjusted_date is not null;

    alter table reviews add author_id uuid;
  `.execute(db);
}
