import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table setup_changes (
      version uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      position bigint generated always as identity,
      thing_id uuid,
      driver_ids uuid[]
    );
    create index on setup_changes (company_id, position);
    insert into setup_changes (company_id) select id from companies;

    create index on sites (company_id, lat);
  `.execute(db);
}
