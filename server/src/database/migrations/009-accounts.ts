import {plateKey, withReadableDomain} from '@dayhaul/core';
import {sql, type Expression, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users drop constraint users_email_key;
    create unique index users_active_email on users (email)
      where deactivated_at is null;
    create index on users (email);

    alter table codes
      add used boolean not null default false,
      add form_id uuid,
      drop constraint codes_invite_id_key;
    create index on codes (invite_id);
    create index on codes (form_id);
  `.execute(db);

  // Plates that now share a key stay apart, as the unique index also holds the
  // plate in capitals. Two that differ in nothing but case keep their keys.
  await sql`
    update vehicles v set plate_key = computed
    from ${await computedFor(db, 'vehicles', 'plate', plateKey)}
    where plate = stored and not exists (
      select from vehicles twin
      where twin.company_id = v.company_id and twin.deleted_at is null
        and upper(twin.plate) = upper(v.plate) and twin.plate_key <> v.plate_key)
  `.execute(db);

  for (const table of ['users', 'invites', 'codes']) {
    await sql`
      update ${sql.table(table)} set email = computed
      from ${await computedFor(db, table, 'email', withReadableDomain)}
      where email = stored and email <> computed
    `.execute(db);
  }
}

/** A table of each value `stored` in a column, beside what is `computed` from it. */
async function computedFor(
  db: Kysely<unknown>,
  table: string,
  column: string,
  compute: (stored: string) => string,
): Promise<Expression<unknown>> {
  const {rows} = await sql<{stored: string}>`
    select distinct ${sql.ref(column)} as stored from ${sql.table(table)}
  `.execute(db);
  const values = rows.map(row => row.stored);
  return sql`unnest(${values}::text[], ${values.map(compute)}::text[]) as pairs (stored, computed)`;
}
