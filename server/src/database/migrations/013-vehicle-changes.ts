import {sql, type Kysely} from 'kysely';

/** An earlier server kept a newer phone's `continuedBy` and `lastedMs`, but did not follow them. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into pending_rebuilds
    select driver_id from journey_events event
    where type in ('clock_set', 'end_day') and (
      select coalesce(item #>> '{payload,continuedBy}', item #>> '{payload,lastedMs}')
      from ledger
      where (user_id, id) = (driver_id, event.id)
    ) is not null
    on conflict do nothing;
  `.execute(db);
}
