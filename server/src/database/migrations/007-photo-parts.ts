import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Unlogged, or every photo would pass through the write-ahead log twice.
    -- A crash empties it, and phones then send those parts again.
    create unlogged table photo_parts (
      owner_id uuid not null references users on delete cascade,
      photo_id uuid not null,
      upload_key text not null,
      start integer not null,
      content_type text not null,
      bytes bytea not null,
      received_at timestamptz not null,
      primary key (owner_id, photo_id, upload_key, start)
    );
    alter table photo_parts alter bytes set storage external;
  `.execute(db);
}
