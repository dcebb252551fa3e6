import {
  checkIdsReplySchema,
  checkReplySchema,
  toInstant,
  type CheckIdsReply,
  type CheckIdsRequest,
  type CheckReply,
  type CheckRequest,
  type Envelope,
  type Item,
} from '@dayhaul/core';
import {z} from 'zod';
import type {Clock, HttpReply, Photos, UploadRequest} from '../device';
import type {MessageChannel} from '../socket/chatSocket';
import {decode} from '../storage/rows';
import {
  readAnswer,
  readHttpAnswer,
  readSetback,
  undelivered,
  type Answer,
  type Setback,
} from './answers';

const CALL_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The ways to the server, under one user's token. */
export interface Transport {
  /** Resolves with any status; rejects when nothing answers in time. */
  post(path: string, body: object, timeoutMs: number): Promise<HttpReply>;
  socket: MessageChannel;
  photoTarget(photoId: string): Omit<UploadRequest, 'timeoutMs'>;
}

export interface OutboxClientParts {
  clock: Clock;
  transport: Transport;
  photos: Pick<Photos, 'locate' | 'upload' | 'remove'>;
}

/** Makes one call and says what its answer means. It never rejects. */
export class OutboxClient {
  private readonly parts: OutboxClientParts;
  /** A connection that left a message undelivered is not tried again. */
  private uselessConnection: string | null = null;

  constructor(parts: OutboxClientParts) {
    this.parts = parts;
  }

  async deliver(
    item: Item,
    extras?: Pick<Envelope, 'after' | 'refill'>,
  ): Promise<Answer> {
    const {clock, transport} = this.parts;
    const {socket} = transport;
    const envelope = {...item, sentAt: toInstant(clock.now()), ...extras};
    const connection = item.kind === 'message' ? socket.connectionId() : null;
    if (connection === null || connection === this.uselessConnection) {
      return transport.post('/outbox', envelope, CALL_TIMEOUT_MS).then(
        reply => readHttpAnswer(item.id, reply),
        () => undelivered('no_answer'),
      );
    }
    const answer = await socket.sendMessage(envelope, SOCKET_TIMEOUT_MS).then(
      reply => readAnswer(item.id, reply),
      () => undelivered('no_answer'),
    );
    if (answer.verdict === 'undelivered' && !answer.predecessorMissing) {
      this.uselessConnection = connection;
    }
    return answer;
  }

  check(request: CheckRequest): Promise<CheckReply | Setback> {
    return this.ask('/check', request, checkReplySchema);
  }

  checkIds(request: CheckIdsRequest): Promise<CheckIdsReply | Setback> {
    return this.ask('/check/ids', request, checkIdsReplySchema);
  }

  async reportLostPhoto(
    photoId: string,
    recordId: string,
  ): Promise<{verdict: 'acknowledged'} | Setback> {
    const noted = z.object({id: z.literal(photoId), lost: z.boolean()});
    const reply = await this.ask(`/photos/${photoId}/lost`, {recordId}, noted);
    return 'verdict' in reply ? reply : {verdict: 'acknowledged'};
  }

  async upload(photoId: string): Promise<Answer> {
    const {photos, transport} = this.parts;
    try {
      if ((await photos.locate(photoId)) === null) {
        return {verdict: 'refused', problem: {code: 'photo_missing'}};
      }
      const request = {
        ...transport.photoTarget(photoId),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      };
      const answer = readHttpAnswer(
        photoId,
        await photos.upload(photoId, request),
      );
      return answer.verdict === 'refused'
        ? {...answer, problem: {...answer.problem, code: 'photo_refused'}}
        : answer;
    } catch {
      return undelivered('no_answer');
    }
  }

  /** A question cannot be refused as an item is, so any other reply means asking again. */
  private ask<Reply>(
    path: string,
    question: object,
    schema: z.ZodType<Reply>,
  ): Promise<Reply | Setback> {
    return this.parts.transport.post(path, question, CALL_TIMEOUT_MS).then(
      reply =>
        (reply.status === 200 && decode(reply.body, schema)) ||
        readSetback(reply),
      () => undelivered('no_answer'),
    );
  }
}
