import {sql, type Kysely} from 'kysely';

/** An earlier server kept a newer phone's `continuedBy`, but did not move its journey. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into pending_rebuilds
    select distinct user_id from ledger where item -> 'payload' ->> 'continuedBy' is not null
    on conflict do nothing;
  `.execute(db);
}
