import {randomUUID} from 'node:crypto';
import type {Readable} from 'node:stream';
import {LIMITS, PHOTO_DAMAGED, toInstant, type PhotoReply} from '@dayhaul/core';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {allow, idOf} from '../http/access';
import {
  ApiError,
  explain,
  sendError,
  tooLarge,
  unavailable,
} from '../http/errors';
import {asRefusal, isAboutContent} from '../outbox/refusals';
import type {Services} from '../services';
import {
  appendPart,
  assemble,
  countReceived,
  forgetParts,
  isStored,
  type Upload,
} from './parts';
import {PIECE_BYTES, type PhotoTraffic} from './photoTraffic';
import {
  badUpload,
  readImageType,
  readRange,
  readSha256,
  type PartRange,
} from './uploadHeaders';

type Route = {Params: {id: string}};
type Request = FastifyRequest<Route>;

export function uploadRoute(
  scope: FastifyInstance,
  {db, limits, now}: Services,
  traffic: PhotoTraffic,
): void {
  // The handler reads the body itself, a piece at a time.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
  scope.setErrorHandler<Error, Route>((thrown, {params, log, raw}, reply) => {
    const error = explain(thrown, log);
    // Most clients read no answer before they have sent everything.
    raw.resume();
    sendError(
      reply,
      isAboutContent(error) ? asRefusal(error, params.id, false) : error,
    );
  });

  scope.put<Route>('/photos/:id', allow('sender'), async (request, reply) => {
    const {caller, headers} = request;
    traffic.admit(caller.id, reply);
    const range = readRange(headers);
    const sha256 = readSha256(headers);
    const beginsPhoto = !range || (range.start === 0 && range.end > 0);
    await limits[beginsPhoto ? 'photosPerUser' : 'callsPerUser'].spend(
      caller.id,
    );
    const upload = {
      ownerId: caller.id,
      photoId: idOf(request),
      uploadKey: (range && sha256?.toString('hex')) ?? randomUUID(),
    };
    const size = range
      ? await receivePart(request, upload, range)
      : await receiveWhole(request, upload);

    return traffic.inTurn(async (): Promise<PhotoReply> => {
      const {id} = request.params;
      const received = await countReceived(db, upload);
      if (received >= size) {
        await assemble(db, upload, {size, sha256});
      }
      const stored = await isStored(db, upload);
      if (!stored && received < size && range) {
        return {id, status: 'partial', received};
      }
      await forgetParts(db, upload);
      if (!stored) {
        throw received < size ? unavailable() : damaged();
      }
      return {id, status: 'stored'};
    });
  });

  async function receivePart(
    request: Request,
    upload: Upload,
    {start, end, size}: PartRange,
  ): Promise<number> {
    if ((await appendBody(request, upload, start)) !== end) {
      await traffic.inTurn(forgetParts, db, upload);
      throw badUpload('The part is not as long as its Content-Range says.');
    }
    return size;
  }

  async function receiveWhole(
    request: Request,
    upload: Upload,
  ): Promise<number> {
    const size = await appendBody(request, upload, 0).catch(async error => {
      await traffic.inTurn(forgetParts, db, upload);
      throw error;
    });
    if (size === 0) {
      throw badUpload('The photo is empty.');
    }
    return size;
  }

  /** Gives the place in the photo at which the body ended. */
  async function appendBody(
    {raw, headers}: Request,
    upload: Upload,
    firstByte: number,
  ): Promise<number> {
    let start = firstByte;
    for await (const bytes of inPieces(raw)) {
      if (start + bytes.length > LIMITS.photoBytes) {
        throw tooLarge();
      }
      await traffic.inTurn(appendPart, db, {
        ...upload,
        start,
        bytes,
        contentType: readImageType(headers),
        receivedAt: toInstant(now()),
      });
      start += bytes.length;
    }
    return start;
  }
}

/** When the call is cut, it gives what had arrived before it throws. */
async function* inPieces(body: Readable): AsyncGenerator<Buffer> {
  const chunks: Buffer[] = [];
  let gathered = 0;
  try {
    for await (const chunk of body.iterator({destroyOnReturn: false})) {
      chunks.push(chunk);
      gathered += chunk.length;
      if (gathered >= PIECE_BYTES) {
        gathered = 0;
        yield Buffer.concat(chunks.splice(0));
      }
    }
  } catch {
    throw unavailable();
  } finally {
    if (gathered > 0) {
      yield Buffer.concat(chunks);
    }
  }
}

function damaged(): ApiError {
  return new ApiError(
    422,
    PHOTO_DAMAGED,
    'The photo that arrived does not match its digest. Send it again.',
  );
}
