import {
  checkIdsReplySchema,
  checkReplySchema,
  lastCheckReplySchema,
  toInstant,
  type CheckIdsReply,
  type CheckIdsRequest,
  type CheckReply,
  type CheckRequest,
  type Envelope,
  type Item,
  type LastCheckReply,
  type LastCheckRequest,
} from '@dayhaul/core';
import {z} from 'zod';
import {decode} from '../storage/rows';
import {
  readAnswer,
  readHttpAnswer,
  readSetback,
  undelivered,
  type Answer,
  type Setback,
} from './answers';
import {PhotoUploader, type ClientParts} from './photoUploader';

const SOCKET_TIMEOUT_MS = 10_000;

/** Makes one call and says what its answer means. It never rejects. */
export class OutboxClient {
  readonly photos: PhotoUploader;
  private readonly parts: ClientParts;
  /** A connection that left a message undelivered is not tried again. */
  private uselessConnection: string | null = null;

  constructor(parts: ClientParts) {
    this.parts = parts;
    this.photos = new PhotoUploader(parts);
  }

  async deliver(
    item: Item,
    extras?: Pick<Envelope, 'after' | 'refill'>,
    signal?: AbortSignal,
  ): Promise<Answer> {
    const {clock, log, transport} = this.parts;
    const {socket} = transport;
    const envelope = {sentAt: toInstant(clock.now()), ...item, ...extras};
    const connection = item.kind === 'message' ? socket.connectionId() : null;
    if (connection === null || connection === this.uselessConnection) {
      return transport.post('/outbox', envelope, signal).then(
        reply => readHttpAnswer(item.id, reply),
        () => undelivered('no_answer'),
      );
    }
    const answer = await socket.sendMessage(envelope, SOCKET_TIMEOUT_MS).then(
      reply => readAnswer(item.id, reply),
      error => {
        log.warn('message not sent by socket', error, {id: item.id});
        return undelivered('no_answer');
      },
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

  lastCheck(request: LastCheckRequest): Promise<LastCheckReply | Setback> {
    return this.ask('/check/logout', request, lastCheckReplySchema);
  }

  async reportLostPhoto(
    photoId: string,
    recordId: string,
  ): Promise<{verdict: 'acknowledged'} | Setback> {
    const noted = z.object({id: z.literal(photoId), lost: z.boolean()});
    const reply = await this.ask(`/photos/${photoId}/lost`, {recordId}, noted);
    return 'verdict' in reply ? reply : {verdict: 'acknowledged'};
  }

  /** A question cannot be refused as an item is, so any other reply means asking again. */
  private ask<Reply>(
    path: string,
    question: object,
    schema: z.ZodType<Reply>,
  ): Promise<Reply | Setback> {
    return this.parts.transport.post(path, question).then(
      reply =>
        (reply.status === 200 && decode(reply.body, schema)) ||
        readSetback(reply),
      () => undelivered('no_answer'),
    );
  }
}
