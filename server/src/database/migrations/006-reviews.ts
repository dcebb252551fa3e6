import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- With these, the ledger holds all that the derived rows are made from.
    alter table ledger add vehicle_id uuid, add amounts jsonb not null default '{}';
    update ledger set vehicle_id = journeys.vehicle_id from journeys
      where (journeys.id, driver_id) = (journey_id, user_id)
        and kind = 'event' and item -> 'payload' ->> 'type' = 'start_day';

    alter table journeys alter worked_min set default 0, alter overtime_min set default 0;
    create index on trips (journey_id, driver_id);
    create index on visits (journey_id, driver_id);

    create table pending_rebuilds (
      user_id uuid primary key references users on delete cascade
    );
    insert into pending_rebuilds select id from users on conflict do nothing;
  `.execute(db);
}
