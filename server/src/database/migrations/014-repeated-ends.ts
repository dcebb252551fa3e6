import {sql, type Kysely} from 'kysely';

/** An earlier server kept a newer phone's `continuedBy` and `lastedMs`, but did not follow them. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into pending_rebuilds
    select user_id from ledger
    where item #>> '{payload,continuedBy}' is not null or item #>> '{payload,lastedMs}' is not null
    on conflict do nothing;
  `.execute(db);
}
