import {
  findNewestJourney,
  isWorkRecord,
  replayJourneys,
  type Item,
  type PhonesReply,
  type WorkState,
} from '@dayhaul/core';
import type {FakeClock} from '../fakes/clock';
import {driveGlobalTimers} from '../fakes/globalTimers';
import {ANA, BEN, SAM} from '../fakes/ids';
import {FakeServer} from '../fakes/server';
import type {Answerer} from '../fakes/wire';

/** What the server holds of one user. */
export interface Holdings {
  /** Each stored record, once for each copy, in the order committed. */
  items: Item[];
  refusedIds: string[];
  photos: Map<string, Buffer>;
  lostPhotoIds: string[];
}

/** What a run needs of a server, be it the one in memory or the real one. Its company keeps UTC. */
export interface Backend {
  /** A supervisor and then two drivers, who share the phone. */
  userIds: string[];
  /** Runs the phone's side, with its timers on the run's clock. */
  play(work: () => Promise<void>): Promise<void>;
  answer: Answerer;
  issueToken(userId: string): Promise<string>;
  revokeTokens(): Promise<void>;
  holdingsOf(userId: string): Promise<Holdings>;
  /** As the board shows it. */
  stateOf(userId: string): Promise<WorkState>;
  /** Gives the way to restore that backup. */
  backUp(): Promise<() => Promise<void>>;
}

export type OpenBackend = (clock: FakeClock) => Promise<Backend>;

/** Mostly the same one. */
export function pickDriver({userIds}: Backend, choice: number): string {
  return userIds[choice % 4 === 3 ? 2 : 1];
}

/** A read that meets no fault and takes no time. */
export async function ask<Reply>(
  {answer}: Backend,
  token: string,
  id: string,
  query = {},
): Promise<Reply> {
  const headers = {authorization: `Bearer ${token}`};
  const {body} = await answer({route: 'http', token, id, query, headers});
  return JSON.parse(body);
}

/** Up to when the office is told that it has everything from the phone with this token. */
export async function readCompleteUpTo(
  backend: Backend,
  token: string,
): Promise<number> {
  const {phones} = await ask<Partial<PhonesReply>>(
    backend,
    token,
    'GET /phones',
  );
  const time = phones?.find(phone => phone.isCaller)?.completeUpTo;
  return time ? Date.parse(time) : -Infinity;
}

export const inMemory: OpenBackend = async clock => {
  const server = new FakeServer(clock);
  return {
    userIds: [SAM, ANA, BEN],
    play(work) {
      const releaseTimers = driveGlobalTimers(clock);
      return work().finally(releaseTimers);
    },
    answer: server.answer,
    issueToken: async userId => server.issueToken(userId),
    revokeTokens: async () => server.revokeTokens(),
    holdingsOf: async userId => ({
      items: server.itemsOf(userId).filter(item => item.kind !== 'logout'),
      refusedIds: server.refusalsOf(userId),
      photos: server.photos,
      lostPhotoIds: [...server.lostPhotos.keys()],
    }),
    async stateOf(userId) {
      const records = server.itemsOf(userId).filter(isWorkRecord);
      const day = findNewestJourney(replayJourneys(records), clock.trueNow());
      return day?.state ?? 'off';
    },
    async backUp() {
      const restore = server.backUp();
      return async () => restore();
    },
  };
};
