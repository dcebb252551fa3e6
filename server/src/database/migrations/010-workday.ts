import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table ledger add replaced_reading jsonb;
    -- A journey's progress holds these.
    alter table journeys drop last_install_id, drop last_seq;
    insert into pending_rebuilds select id from users on conflict do nothing;
  `.execute(db);
}
