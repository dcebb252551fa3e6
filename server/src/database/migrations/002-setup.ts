import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table work_rules (
      company_id uuid primary key references companies on delete cascade,
      daily_standard_min integer not null,
      max_continuous_drive_min integer not null,
      min_break_min integer not null,
      meal_min integer not null,
      overtime_alert boolean not null,
      standard_changes jsonb not null default '[]'
    );

    create table vehicles (
      company_id uuid not null references companies on delete cascade,
      id uuid not null,
      plate text not null,
      plate_key text not null,
      qr_payload text not null,
      start_odometer integer not null,
      odometer_at timestamptz not null,
      deleted_at timestamptz,
      primary key (company_id, id)
    );
    create unique index on vehicles (plate_key, company_id, upper(plate))
      where deleted_at is null;

    create table checklist_templates (
      company_id uuid not null references companies on delete cascade,
      id uuid not null,
      name text not null,
      moment text not null check (moment in ('start_day', 'end_trip')),
      items jsonb not null,
      deleted_at timestamptz,
      primary key (company_id, id)
    );

    create table sites (
      company_id uuid not null references companies on delete cascade,
      id uuid not null,
      name text not null,
      lat double precision not null,
      lng double precision not null,
      radius_m integer not null check (radius_m between 50 and 2000),
      assignments jsonb not null,
      deleted_at timestamptz,
      primary key (company_id, id)
    );
  `.execute(db);
}
