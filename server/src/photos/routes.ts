import {idField, LIMITS, toInstant} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {allow, idOf, queryOf} from '../http/access';
import {ApiError, explain, notFound, sendError} from '../http/errors';
import {asRefusal, isAboutContent} from '../outbox/refusals';
import type {Services} from '../services';

/** The type that a photo is served as, by the type that it was sent as. */
const IMAGE_TYPES = {
  'image/jpeg': 'image/jpeg',
  'image/png': 'image/png',
  'application/octet-stream': 'image/jpeg',
};
const photoQuery = z.object({ownerId: idField.optional()});

interface Upload {
  Params: {id: string};
  Body: {contentType: string; bytes: Buffer} | undefined;
}

export function photoRoutes(app: FastifyInstance, services: Services): void {
  app.register(async scope => uploadRoute(scope, services));

  app.get('/photos/:id', allow('member'), async (request, reply) => {
    const {caller} = request;
    const {ownerId} = photoQuery.parse(queryOf(request));
    const photo = await services.db
      .selectFrom('photos')
      .innerJoin('users as owner', 'owner.id', 'ownerId')
      .select(['contentType', 'bytes'])
      .where(eb => eb.and({'photos.id': idOf(request), ownerId}))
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
      .executeTakeFirstOrThrow(() => notFound('photo'));
    return reply
      .type(photo.contentType)
      .header('cache-control', 'private, max-age=86400')
      .header('vary', 'authorization')
      .send(photo.bytes);
  });
}

function uploadRoute(
  scope: FastifyInstance,
  {db, limits, now}: Services,
): void {
  scope.removeAllContentTypeParsers();
  for (const [sentAs, contentType] of Object.entries(IMAGE_TYPES)) {
    scope.addContentTypeParser(
      sentAs,
      {parseAs: 'buffer'},
      (_request, bytes, done) => done(null, {contentType, bytes}),
    );
  }
  scope.setErrorHandler<Error, Upload>((thrown, {params, log}, reply) => {
    const error = explain(thrown, log);
    sendError(
      reply,
      isAboutContent(error) ? asRefusal(error, params.id, false) : error,
    );
  });

  const options = {...allow('sender'), bodyLimit: LIMITS.photoBytes};
  scope.put<Upload>('/photos/:id', options, async request => {
    const {caller, body, params} = request;
    if (!body?.bytes.length) {
      throw new ApiError(400, 'invalid', 'The photo is empty.');
    }
    await limits.photosPerUser.spend(caller.id);
    await db
      .insertInto('photos')
      .values({
        ...body,
        ownerId: caller.id,
        id: idOf(request),
        receivedAt: toInstant(now()),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return {id: params.id, status: 'stored'};
  });
}
