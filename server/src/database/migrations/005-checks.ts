import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A phone outlasts its session, since it may still hold records.
    create table phones (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      device_id text,
      model text,
      install_id uuid,
      heard_at timestamptz not null,
      complete_up_to timestamptz,
      waiting integer not null default 0
    );
    create index on phones (user_id);
    insert into phones (user_id, token_hash, device_id, model, heard_at)
      select user_id, token_hash, device_id, device_model, last_used_at from sessions;

    create table record_photos (
      owner_id uuid not null references users on delete cascade,
      photo_id uuid not null,
      record_id uuid not null,
      journey_id uuid,
      install_id uuid not null,
      named_at timestamptz not null,
      lost boolean not null default false,
      primary key (photo_id, owner_id, record_id)
    );
    create index on record_photos (install_id, owner_id, named_at)
      include (photo_id, record_id, journey_id) where not lost;
    insert into record_photos
      select owner_id, photo_id, ledger.id, journey_id, install_id, received_at
      from (
        select driver_id, unnest(photo_ids), id from checklist_responses
        union
        select sender_id, photo_id, id from messages where photo_id is not null
      ) named (owner_id, photo_id, record_id)
      join ledger on (user_id, ledger.id) = (owner_id, record_id);

    -- A check lists ids from these indexes, without reading the rows.
    drop index ledger_journey_id_user_id_idx;
    create index on ledger (journey_id, user_id) include (id) where journey_id is not null;
    create index on ledger (install_id, user_id, seq);
    create index on messages (sender_id, sent_at) include (id);
    create index on reviews (user_id) include (item_id) where outcome = 'refused';
  `.execute(db);
}
