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

function findPhoto(
  db: Queries,
  caller: Caller,
  id: string,
  ownerId: string | undefined,
): Promise<Photo> {
  return (
    db
      .selectFrom('photos')
      .innerJoin('users as owner', 'owner.id', 'ownerId')
      .select(['photos.id', 'ownerId', 'contentType'])
      .select(sql<number>`length(bytes)`.as('size'))
      .where(eb => eb.and({'photos.id': id, ownerId}))
      .where('owner.companyId', '=', caller.companyId)
      // A driver sees their own photos and those that were sent to them.
      .$if(caller.role === 'driver', query =>
        query.where(eb =>
          eb('ownerId', '=', caller.id).or(
            eb.exists(
              eb
                .selectFrom('messages')
                .select('position')
                .whereRef('photoId', '=', 'photos.id')
                .whereRef('senderId', '=', 'ownerId')
                .where('driverId', '=', caller.id),
            ),
          ),
        ),
      )
      .orderBy(eb => eb('ownerId', '=', caller.id), 'desc')
      .orderBy('photos.receivedAt')
      .limit(1)
      .executeTakeFirstOrThrow(() => notFound('photo'))
  );
}
