import {sql, type Kysely} from 'kysely';

/** An earlier server kept a newer phone's `continuedBy`, but did not move its journey. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into pending_rebuilds
    select driver_id from journey_events event
    where type = 'clock_set' and (
      select item -> 'payload' ->> 'continuedBy' from ledger
      where (user_id, id) = (driver_id, event.id)
    ) is not null
    on conflict do nothing;
  `.execute(db);
}
