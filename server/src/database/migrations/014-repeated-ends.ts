import {sql, type Kysely} from 'kysely';

/** An earlier server kept a newer phone's `lastedMs`, but did not follow it. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into pending_rebuilds
    select user_id from ledger
    where item #>> '{payload,lastedMs}' is not null
    on conflict do nothing;
  `.execute(db);
}
