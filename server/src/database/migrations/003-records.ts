import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table ledger (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      position integer not null,
      kind text not null,
      install_id uuid not null,
      seq bigint not null,
      journey_id uuid,
      item json not null,
      arrival_flags text[] not null,
      replay_flags text[] not null,
      received_at timestamptz not null,
      primary key (user_id, id),
      unique (user_id, position)
    );
    create index on ledger (journey_id, user_id) where journey_id is not null;

    create table journeys (
      driver_id uuid not null references users on delete cascade,
      id uuid not null,
      vehicle_id uuid,
      manual_plate text,
      bind_method text,
      bind_reason text,
      unverified boolean not null,
      state text not null,
      started_at timestamptz not null,
      reached_at timestamptz not null,
      ended_at timestamptz,
      spans_days boolean not null
        generated always as (reached_at - started_at > interval '24 hours') stored,
      overlapping boolean not null,
      worked_min integer not null,
      overtime_min integer not null,
      progress json not null,
      last_install_id uuid not null,
      last_seq bigint not null,
      primary key (id, driver_id)
    );
    create index on journeys (driver_id, started_at);
    create index on journeys (driver_id, started_at) where spans_days;
    create index on journeys (driver_id, started_at) where ended_at is null;

    create table journey_events (
      driver_id uuid not null references users on delete cascade,
      id uuid not null,
      journey_id uuid not null,
      type text not null,
      note text,
      at timestamptz not null,
      lat double precision,
      lng double precision,
      gps_weak boolean not null,
      erases_note_of uuid,
      primary key (driver_id, id)
    );
    create index on journey_events (erases_note_of, driver_id)
      where erases_note_of is not null;

    create table trips (
      driver_id uuid not null references users on delete cascade,
      id uuid not null,
      journey_id uuid not null,
      started_at timestamptz,
      start_odometer integer,
      ended_at timestamptz,
      end_odometer integer,
      note text,
      primary key (driver_id, id)
    );

    create table checklist_responses (
      driver_id uuid not null references users on delete cascade,
      id uuid not null,
      journey_id uuid not null,
      template_id uuid not null,
      answers jsonb not null,
      photo_ids uuid[] not null,
      submitted_at timestamptz not null,
      primary key (driver_id, id)
    );

    create table visits (
      driver_id uuid not null references users on delete cascade,
      id uuid not null,
      journey_id uuid not null,
      site_id uuid not null,
      arrived_at timestamptz,
      left_at timestamptz,
      source text not null,
      primary key (driver_id, id)
    );

    create table threads (
      driver_id uuid primary key references users on delete cascade,
      last_position integer not null,
      unread_by_driver integer not null,
      unread_by_company integer not null
    );

    create table messages (
      sender_id uuid not null references users deferrable initially deferred,
      id uuid not null,
      company_id uuid not null,
      driver_id uuid not null references users on delete cascade,
      position integer not null,
      body text not null,
      photo_id uuid,
      sent_at timestamptz not null,
      received_at timestamptz not null,
      read_at timestamptz,
      primary key (id, sender_id),
      unique (driver_id, position)
    );
    create index on messages (driver_id, position) where read_at is null;
    create index on messages (photo_id) where photo_id is not null;

    create table photos (
      owner_id uuid not null references users on delete cascade,
      id uuid not null,
      content_type text not null,
      bytes bytea not null,
      received_at timestamptz not null,
      primary key (id, owner_id)
    );
    -- Images are compressed already.
    alter table photos alter bytes set storage external;

    create table reviews (
      id bigint primary key generated always as identity,
      company_id uuid not null,
      user_id uuid not null references users on delete cascade,
      item_id uuid not null,
      outcome text not null check (outcome in ('flagged', 'refused')),
      message text not null default '',
      content text not null default '',
      received_at timestamptz not null,
      seen_at timestamptz,
      unique (item_id, user_id, outcome)
    );
    create index on reviews (company_id, id) where seen_at is null;
    create index on reviews (user_id, id) where seen_at is null;
  `.execute(db);
}
