import {Readable} from 'node:stream';
import {idField} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Caller} from '../accounts/sessions';
import type {Queries} from '../database/open';
import {allow, idOf, queryOf} from '../http/access';
import {ApiError, notFound} from '../http/errors';
import type {Services} from '../services';
import {PIECE_BYTES, type PhotoTraffic} from './photoTraffic';

/** Any other form is ignored, as HTTP allows. */
const RANGE = /^bytes=(\d+)-(\d*)$/;
const photoQuery = z.object({ownerId: idField.optional()});

interface Photo {
  id: string;
  ownerId: string;
  contentType: string;
  size: number;
}

export function downloadRoute(
  app: FastifyInstance,
  {db}: Services,
  traffic: PhotoTraffic,
): void {
  app.get('/photos/:id', allow('member'), async (request, reply) => {
    const {caller, headers} = request;
    const {ownerId} = photoQuery.parse(queryOf(request));
    const id = idOf(request);
    traffic.admit(caller.id, reply);
    const photo = await traffic.inTurn(findPhoto, db, caller, id, ownerId);

    const [isRange, first, last] = RANGE.exec(headers.range ?? '') ?? [];
    const start = Number(first ?? 0);
    const end = Math.min(last ? Number(last) + 1 : Infinity, photo.size);
    if (start >= end) {
      throw new ApiError(416, 'invalid', 'The photo has no such bytes.');
    }
    if (isRange) {
      reply
        .code(206)
        .header('content-range', `bytes ${start}-${end - 1}/${photo.size}`);
    } else {
      reply
        .header('cache-control', 'private, max-age=86400')
        .header('vary', 'authorization');
    }
    return reply
      .type(photo.contentType)
      .header('content-length', end - start)
      .send(Readable.from(readPieces(photo, start, end), {objectMode: false}));
  });

  async function* readPieces(
    {id, ownerId}: Photo,
    start: number,
    end: number,
  ): AsyncGenerator<Buffer> {
    for (let at = start; at < end; at += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, end - at);
      const {piece} = await traffic.inTurn(() =>
        db
          .selectFrom('photos')
          .select(sql<Buffer>`substr(bytes, ${at + 1}, ${length})`.as('piece'))
          .where(eb => eb.and({id, ownerId}))
          .executeTakeFirstOrThrow(),
      );
      yield piece;
    }
  }
}

async function findPhoto(
  db: Queries,
  caller: Caller,
  id: string,
  ownerId: string | undefined,
): Promise<Photo> {
  const ownersInReach = db
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({id: ownerId, companyId: caller.companyId}))
    // A driver sees their own photos and those that were sent to them.
    .$if(caller.role === 'driver', query =>
      query.where(eb =>
        eb('id', '=', caller.id).or(
          'id',
          'in',
          db
            .selectFrom('messages')
            .select('senderId')
            .where('photoId', '=', id)
            .where('driverId', '=', caller.id),
        ),
      ),
    );
  const photo = await db
    .selectFrom('photos')
    .select(['id', 'ownerId', 'contentType'])
    .select(sql<number>`length(bytes)`.as('size'))
    .where('id', '=', id)
    .where('ownerId', 'in', ownersInReach)
    .orderBy(eb => eb('ownerId', '=', caller.id), 'desc')
    .orderBy('receivedAt')
    .limit(1)
    .executeTakeFirst();
  if (photo) {
    return photo;
  }
  const lost = await db
    .selectFrom('recordPhotos')
    .select('photoId')
    .where('photoId', '=', id)
    .where('ownerId', 'in', ownersInReach)
    .where(eb => {
      // A phone that has never checked may be any install.
      const awaitedPhones = eb
        .selectFrom('phones')
        .select('id')
        .whereRef('userId', '=', 'ownerId')
        .where(phone =>
          phone('phones.installId', 'is', null).or(
            'phones.installId',
            '=',
            phone.ref('recordPhotos.installId'),
          ),
        );
      return eb.not(eb.exists(awaitedPhones)).or('lost', '=', true);
    })
    .executeTakeFirst();
  throw lost
    ? new ApiError(410, 'photo_lost', 'This photo could not be sent.')
    : notFound('photo');
}
