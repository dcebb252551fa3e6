import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- With this, the ledger holds all that the derived rows are made from.
    alter table ledger add vehicle_id uuid;
    update ledger set vehicle_id = journeys.vehicle_id from journeys
      where (journeys.id, driver_id) = (journey_id, user_id)
        and kind = 'event' and item -> 'payload' ->> 'type' = 'start_day';

    alter table journeys alter worked_min set default 0, alter overtime_min set default 0;
    create index on trips (journey_id, driver_id);
    create index on visits (journey_id, driver_id);

    -- A row for each item and cause. The date is text, as a generated column needs.
    alter table reviews
      drop constraint reviews_item_id_user_id_outcome_key,
      add cause text,
      add amount double precision,
      add date text,
      add card text not null
        generated always as (coalesce(cause || ' ' || date, item_id::text)) stored;
    create temporary table causes on commit drop as
      select distinct r.id, flag, flag = (arrival_flags || replay_flags)[1] as is_first,
        to_char(
          coalesce(j.started_at, (item ->> 'createdAt')::timestamptz)
            at time zone coalesce(zone.name, 'UTC'),
          'YYYY-MM-DD') as date
      from reviews r
      join ledger l on (l.user_id, l.id) = (r.user_id, r.item_id)
      cross join unnest(arrival_flags || replay_flags) as flag
      left join journeys j on (j.id, j.driver_id) = (l.journey_id, l.user_id)
      join companies c on c.id = r.company_id
      left join pg_timezone_names zone on zone.name = c.timezone
      where outcome = 'flagged';
    update reviews set cause = flag, date = causes.date
      from causes where causes.id = reviews.id and is_first;
    insert into reviews (company_id, user_id, item_id, outcome, received_at, seen_at, cause, date)
      select company_id, user_id, item_id, outcome, received_at, seen_at, flag, causes.date
      from reviews join causes using (id) where not is_first order by id;
    alter table reviews add unique nulls not distinct (item_id, user_id, cause);
    create index on reviews (company_id)
      where cause in ('left_open', 'open_when_deactivated');

    create table pending_rebuilds (
      user_id uuid primary key references users on delete cascade
    );
    insert into pending_rebuilds select id from users on conflict do nothing;
  `.execute(db);
}
