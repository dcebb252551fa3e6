import {EventEmitter, once} from 'node:events';
import {
  describeProblems,
  itemSchema,
  lostPhotoSchema,
  PREDECESSOR_MISSING,
  SESSION_ENDED,
  subjectOf,
  toInstant,
  type Envelope,
  type Item,
  type ItemOf,
  type Message,
} from '@dayhaul/core';
import type {Clock} from '../../src/device';
import {withTimeout, type FakeClock} from './clock';
import {SAM} from './ids';
import {answerCheck, answerCheckIds, answerLastCheck} from './serverCheck';
import {receivePart} from './serverPhotos';
import {DEFAULT_SETUP, READS} from './serverReads';
import {replaceContents} from './replaceContents';
import {json, UNAVAILABLE, type Call, type Reply, type Request} from './wire';

const HOLD_MS = 2_000;

export const TOO_EARLY = json(503, {code: PREDECESSOR_MISSING, message: ''});

/** Lets a call wait for the item that it names in `after`. */
export class Arrivals {
  private stored = new Set<string>();
  private readonly news = new EventEmitter().setMaxListeners(0);

  constructor(private readonly clock: Clock) {}

  noteStored(id: string): void {
    this.stored.add(id);
    this.news.emit(id);
  }

  reset(storedIds: string[]): void {
    this.stored = new Set(storedIds);
  }

  /** False when the hold runs out first. */
  async awaitStored(id: string): Promise<boolean> {
    return (
      this.stored.has(id) ||
      withTimeout(this.clock, HOLD_MS, once(this.news, id)).then(
        () => true,
        () => false,
      )
    );
  }
}

/** The server's side of the wire, in memory and on the test's clock. */
export class FakeServer {
  setup = DEFAULT_SETUP;
  readonly photos = new Map<string, Buffer>();
  /** The id of each one's record. */
  readonly lostPhotos = new Map<string, string>();
  private readonly unfinishedPhotos = new Map<string, Buffer>();
  /** The user of each kept refusal. */
  private readonly refusals = new Map<string, string>();
  /** By token. */
  private readonly completeUpTo = new Map<string, number>();
  /** By the user's id and the item's, in the order committed. */
  private readonly ledger = new Map<string, Item>();
  /** By driver. */
  private readonly threads = new Map<string, Message[]>();
  private readonly arrivals: Arrivals;
  private tokens = new Set<string>();
  private tokensIssued = 0;

  constructor(private readonly clock: FakeClock) {
    this.arrivals = new Arrivals(clock);
  }

  issueToken(userId: string): string {
    const token = `${userId}.secret${++this.tokensIssued}`;
    this.tokens.add(token);
    return token;
  }

  accepts(token: string): boolean {
    return this.tokens.has(token);
  }

  revokeTokens(): void {
    this.tokens.clear();
  }

  /** In the order committed. */
  itemsOf(userId: string): Item[] {
    return [...this.ledger]
      .filter(([key]) => key.startsWith(userId))
      .map(([, item]) => item);
  }

  refusalsOf(userId: string): string[] {
    return [...this.refusals.keys()].filter(
      id => this.refusals.get(id) === userId,
    );
  }

  /** Copies the tokens and every Map. What it gives restores that copy. */
  backUp(): () => void {
    const tables = Object.values(this).filter(field => field instanceof Map);
    const copies = tables.map(table => new Map(table));
    const tokens = [...this.tokens];
    return () => {
      tables.forEach((table, index) => replaceContents(table, copies[index]));
      this.tokens = new Set(tokens);
      this.arrivals.reset(Array.from(this.ledger.values(), ({id}) => id));
    };
  }

  answer = async (call: Call): Promise<Reply> => {
    const reply = await this.route(call);
    const date = new Date(this.clock.trueNow()).toUTCString();
    return {...reply, headers: {...reply.headers, date}};
  };

  private async route(call: Call): Promise<Reply> {
    if (!this.accepts(call.token) && call.id !== 'POST /check/logout') {
      return json(401, {code: SESSION_ENDED, message: 'Sign in again'});
    }
    if (call.route === 'http') {
      return this.check(call) ?? this.read(call);
    }
    if (call.route !== 'photo') {
      return this.ingest(call.token, call.envelope);
    }
    return receivePart(call, this.unfinishedPhotos, this.photos);
  }

  private check({id, token, body}: Request): Reply | undefined {
    const userId = subjectOf(token);
    const [, photoId] = /^POST \/photos\/(.+)\/lost$/.exec(id) ?? [];
    if (photoId) {
      const lost = !this.photos.has(photoId);
      if (lost) {
        this.lostPhotos.set(photoId, lostPhotoSchema.parse(body).recordId);
      }
      return json(200, {id: photoId, lost});
    }
    const answer = {
      'POST /check': answerCheck,
      'POST /check/ids': answerCheckIds,
      'POST /check/logout': answerLastCheck,
    }[id];
    const reply = answer?.(body, {
      items: this.itemsOf(userId),
      refusedIds: this.refusalsOf(userId),
      completeUpTo: this.completeUpTo.get(token),
      noteCompleteUpTo: time => this.completeUpTo.set(token, time),
      isSettled: it => this.photos.has(it) || this.lostPhotos.has(it),
      now: this.clock.trueNow(),
    });
    return reply && json(200, reply);
  }

  private read(request: Request): Reply {
    const {setup, clock} = this;
    const userId = subjectOf(request.token);
    const items = this.itemsOf(userId);
    const thread = this.threads.get(request.query.driverId ?? userId) ?? [];
    const now = clock.trueNow();
    try {
      const read = READS[request.id];
      const completeUpTo = this.completeUpTo.get(request.token);
      return json(
        200,
        read({...request, userId, items, thread, setup, now, completeUpTo}),
      );
    } catch (cause) {
      // The phone would take a throw for a bad network, and the test would pass.
      void Promise.reject(
        new Error(`The fake server cannot answer ${request.id}`, {cause}),
      );
      return UNAVAILABLE;
    }
  }

  private async ingest(token: string, envelope: Envelope): Promise<Reply> {
    const userId = subjectOf(token);
    const {data: item, error} = itemSchema.safeParse(envelope);
    if (error) {
      if (!this.ledger.has(userId + envelope.id)) {
        this.refusals.set(envelope.id, userId);
      }
      return refusal(envelope.id, describeProblems(error), true);
    }
    if (envelope.after && !(await this.arrivals.awaitStored(envelope.after))) {
      return TOO_EARLY;
    }
    const key = userId + item.id;
    if (!this.ledger.has(key)) {
      this.ledger.set(key, item);
      this.refusals.delete(item.id);
      this.arrivals.noteStored(item.id);
      if (item.kind === 'message') {
        this.extendThread(userId, item);
      }
    }
    if (item.kind === 'logout') {
      this.tokens.delete(token);
    }
    const record = this.ledger.get(key);
    return json(200, {id: item.id, status: 'stored', record});
  }

  private extendThread(
    senderId: string,
    {id, createdAt, payload}: ItemOf<'message'>,
  ): void {
    const thread = this.threads.get(payload.driverId) ?? [];
    const message = {
      ...payload,
      id,
      position: thread.length + 1,
      senderId,
      senderName: senderId === SAM ? 'Sam Okafor' : 'Ana Silva',
      photoId: payload.photoId ?? null,
      adjustment: senderId === SAM ? payload.adjustment : null,
      sentAt: createdAt,
      receivedAt: toInstant(this.clock.trueNow()),
      readAt: null,
    };
    this.threads.set(payload.driverId, [...thread, message]);
  }
}

function refusal(id: string, message: string, kept: boolean): Reply {
  return json(422, {id, status: 'refused', code: 'invalid', message, kept});
}
