import {DAY_MS, toInstant} from '@dayhaul/core';
import {sql, type RawBuilder} from 'kysely';
import type {Queries} from '../database/open';
import type {Tables} from '../database/tables';
import type {Services} from '../services';

/** Long enough for a weekend without signal. */
const ABANDONED_AFTER_MS = 3 * DAY_MS;

type Part = Tables['photoParts'];

/** Parts belong together only under one key, so two contents sent under one id never mix. */
export type Upload = Pick<Part, 'ownerId' | 'photoId' | 'uploadKey'>;

function receivedOf({ownerId, photoId, uploadKey}: Upload): RawBuilder<number> {
  return sql`coalesce((
    select start + length(bytes) from photo_parts
    where owner_id = ${ownerId} and photo_id = ${photoId} and upload_key = ${uploadKey}
    order by start desc limit 1
  ), 0)`;
}

export async function countReceived(
  db: Queries,
  upload: Upload,
): Promise<number> {
  const {received} = await db
    .selectNoFrom(receivedOf(upload).as('received'))
    .executeTakeFirstOrThrow();
  return received;
}

/** Keeps what continues the upload. A repeat adds nothing, and nor does a part beyond a gap. */
export async function appendPart(db: Queries, part: Part): Promise<void> {
  const {start, bytes} = part;
  await sql`
    insert into photo_parts
      (owner_id, photo_id, upload_key, content_type, received_at, start, bytes)
    select ${part.ownerId}, ${part.photoId}, ${part.uploadKey}, ${part.contentType},
      ${part.receivedAt}, received, substring(${bytes}::bytea from received - ${start} + 1)
    from ${receivedOf(part)} as received
    where received >= ${start} and received < ${start + bytes.length}
    on conflict do nothing`.execute(db);
}

/** Joins the parts inside PostgreSQL, and stores the photo if it has that size and digest. */
export async function assemble(
  db: Queries,
  upload: Upload,
  {size, sha256}: {size: number; sha256: Buffer | null},
): Promise<void> {
  const whole = sql<Buffer>`string_agg(bytes, '' order by start)`;
  await db
    .insertInto('photos')
    .columns(['ownerId', 'id', 'contentType', 'receivedAt', 'bytes'])
    .expression(
      db
        .selectFrom('photoParts')
        .select(({fn}) => [
          'ownerId',
          'photoId',
          fn.min('contentType').as('contentType'),
          fn.max('receivedAt').as('receivedAt'),
          whole.as('bytes'),
        ])
        .where(eb => eb.and(upload))
        .groupBy(['ownerId', 'photoId'])
        .having(sql`length(${whole})`, '=', size)
        .$if(sha256 !== null, query =>
          query.having(sql`sha256(${whole})`, '=', sha256),
        ),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function isStored(
  db: Queries,
  {ownerId, photoId}: Omit<Upload, 'uploadKey'>,
): Promise<boolean> {
  const photo = await db
    .selectFrom('photos')
    .select('id')
    .where(eb => eb.and({ownerId, id: photoId}))
    .executeTakeFirst();
  return photo !== undefined;
}

export async function forgetParts(db: Queries, upload: Upload): Promise<void> {
  await db
    .deleteFrom('photoParts')
    .where(eb => eb.and(upload))
    .execute();
}

export async function forgetAbandonedParts({
  db,
  now,
}: Pick<Services, 'db' | 'now'>): Promise<void> {
  await sql`
    delete from photo_parts where (owner_id, photo_id, upload_key) in (
      select owner_id, photo_id, upload_key from photo_parts
      group by owner_id, photo_id, upload_key
      having max(received_at) < ${toInstant(now() - ABANDONED_AFTER_MS)}
    )`.execute(db);
}
