import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table companies (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      timezone text not null
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      role text not null check (role in ('driver', 'supervisor')),
      full_name text not null,
      email text not null unique,
      password_hash text not null,
      deactivated_at timestamptz,
      active boolean not null generated always as (deactivated_at is null) stored
    );
    create index on users (company_id);

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      device_id text,
      device_model text,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);

    create table invites (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      email text not null,
      full_name text not null,
      role text not null,
      expires_at timestamptz not null,
      unique (company_id, email)
    );

    create table codes (
      id uuid primary key,
      purpose text not null check (purpose in ('sign_up', 'invite', 'reset')),
      email text not null,
      code_hash text not null,
      tries integer not null default 0,
      expires_at timestamptz not null,
      invite_id uuid unique references invites on delete cascade,
      sign_up jsonb
    );
    create index on codes (email, purpose);

    create table passkeys (
      user_id uuid not null references users on delete cascade,
      id text not null,
      public_key bytea not null,
      counter bigint not null,
      primary key (user_id, id)
    );

    create table passkey_challenges (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete cascade,
      challenge text not null,
      expires_at timestamptz not null
    );
  `.execute(db);
}
