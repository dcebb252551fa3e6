import {toInstant, type Envelope, type Item} from '@dayhaul/core';
import type {Clock, HttpReply, Photos, UploadRequest} from '../device';
import type {MessageChannel} from '../socket/chatSocket';
import {readAnswer, readHttpAnswer, undelivered, type Answer} from './answers';

const CALL_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The ways to the server, under one user's token. */
export interface Transport {
  /** `POST /outbox`. Resolves with any status; rejects when nothing answers in time. */
  post(envelope: Envelope, timeoutMs: number): Promise<HttpReply>;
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

  async deliver(item: Item, after?: string): Promise<Answer> {
    const {clock, transport} = this.parts;
    const {socket} = transport;
    const envelope = {...item, sentAt: toInstant(clock.now()), after};
    const connection = item.kind === 'message' ? socket.connectionId() : null;
    if (connection === null || connection === this.uselessConnection) {
      return transport.post(envelope, CALL_TIMEOUT_MS).then(
        reply => readHttpAnswer(item.id, reply),
        () => undelivered('no_answer'),
      );
    }
    const answer = await socket.sendMessage(envelope, SOCKET_TIMEOUT_MS).then(
      reply => readAnswer(item.id, reply),
      () => undelivered('no_answer'),
    );
    if (answer.verdict === 'undelivered') {
      this.uselessConnection = connection;
    }
    return answer;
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
}
