import type {FakeClock} from '../fakes/clock';
import {ANA, BEN} from '../fakes/ids';
import {FakeServer} from '../fakes/server';
import type {Answerer} from '../fakes/wire';

/** What a run needs of a server, be it the one in memory or the real one. */
export interface Backend {
  /** Two drivers who share the phone. */
  userIds: string[];
  answer: Answerer;
  issueToken(userId: string): Promise<string>;
  revokeTokens(): Promise<void>;
  /** The id of each stored record, once for each copy, in the order committed. */
  recordsOf(userId: string): Promise<string[]>;
  readPhoto(photoId: string): Promise<Buffer | undefined>;
}

export type OpenBackend = (clock: FakeClock) => Promise<Backend>;

export const inMemory: OpenBackend = async clock => {
  const server = new FakeServer(clock);
  return {
    userIds: [ANA, BEN],
    answer: server.answer,
    issueToken: async userId => server.issueToken(userId),
    revokeTokens: async () => server.revokeTokens(),
    recordsOf: async userId =>
      server
        .itemsOf(userId)
        .filter(item => item.kind !== 'logout')
        .map(item => item.id),
    readPhoto: async photoId => server.photos.get(photoId),
  };
};
