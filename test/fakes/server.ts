import {EventEmitter, once} from 'node:events';
import {
  describeProblems,
  itemSchema,
  SESSION_ENDED,
  subjectOf,
  type Envelope,
  type Item,
} from '@dayhaul/core';
import type {Clock, HttpReply} from '../../src/device';
import {withTimeout} from './clock';
import {json, UNAVAILABLE, type Call} from './wire';

const HOLD_MS = 2_000;

/** Lets a call wait for the item that it names in `after`. */
export class Arrivals {
  private readonly stored = new Set<string>();
  private readonly news = new EventEmitter().setMaxListeners(0);

  constructor(private readonly clock: Clock) {}

  noteStored(id: string): void {
    this.stored.add(id);
    this.news.emit(id);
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
  readonly photos = new Map<string, Buffer>();
  private readonly commits: {userId: string; item: Item}[] = [];
  private readonly ledger = new Map<string, Item>();
  private readonly arrivals: Arrivals;
  private readonly tokens = new Set<string>();
  private tokensIssued = 0;

  constructor(clock: Clock) {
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
    return this.commits
      .filter(commit => commit.userId === userId)
      .map(({item}) => item);
  }

  answer = async (call: Call): Promise<HttpReply> => {
    if (!this.accepts(call.token)) {
      return json(401, {code: SESSION_ENDED, message: 'Sign in again'});
    }
    if (call.route !== 'photo') {
      return this.ingest(call.token, call.envelope);
    }
    if (call.bytes.length === 0) {
      return refusal(call.id, 'The photo is empty', false);
    }
    this.photos.set(call.id, call.bytes);
    return json(200, {id: call.id, status: 'stored'});
  };

  private async ingest(token: string, envelope: Envelope): Promise<HttpReply> {
    const userId = subjectOf(token);
    const {data: item, error} = itemSchema.safeParse(envelope);
    if (error) {
      return refusal(envelope.id, describeProblems(error), true);
    }
    if (envelope.after && !(await this.arrivals.awaitStored(envelope.after))) {
      return UNAVAILABLE;
    }
    const key = userId + item.id;
    if (!this.ledger.has(key)) {
      this.ledger.set(key, item);
      this.commits.push({userId, item});
      this.arrivals.noteStored(item.id);
    }
    if (item.kind === 'logout') {
      this.tokens.delete(token);
    }
    const record = this.ledger.get(key);
    return json(200, {id: item.id, status: 'stored', record});
  }
}

function refusal(id: string, message: string, kept: boolean): HttpReply {
  return json(422, {id, status: 'refused', code: 'invalid', message, kept});
}
