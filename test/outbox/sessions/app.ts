import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {Tap} from '@dayhaul/core';
import {onTestFinished, vi} from 'vitest';
import type {Device} from '../../../src/device';
import {createRecentLog} from '../../../src/device/recentLog';
import {SessionManager} from '../../../src/session/sessionManager';
import type {Session} from '../../../src/session/session';
import {FakeClock} from '../../fakes/clock';
import {MemorySecrets, MemoryStorage} from '../../fakes/storage';
import {jpegOf} from '../../fakes/wire';
import {openSignal} from './signal';

export function until(condition: () => unknown): Promise<unknown> {
  return vi.waitUntil(condition, {timeout: 30_000, interval: 10});
}

const nothing = async () => {};

/** The app without its screens: the real session manager, store, services, axios and socket.io. */
export class HeadlessApp {
  readonly clock = new FakeClock(Date.now());
  readonly storage = new MemoryStorage();
  readonly secrets = new MemorySecrets();
  /** Emits `network` and `foreground`, each with a boolean. */
  readonly system = new EventEmitter().setMaxListeners(0);
  readonly photoFiles = new Set<string>();
  folder = `/containers/${randomUUID()}`;
  sessions: SessionManager;

  private constructor(readonly signal: Awaited<ReturnType<typeof openSignal>>) {
    this.sessions = new SessionManager(this.device());
  }

  static async install(serverUrl: string): Promise<HeadlessApp> {
    const app = new HeadlessApp(await openSignal(serverUrl));
    onTestFinished(() => app.stop().then(app.signal.close));
    return app;
  }

  get phase(): string {
    return this.sessions.getState().phase;
  }

  get session(): Session {
    return this.sessions.getState().session;
  }

  get state() {
    return this.session.store.getState();
  }

  get status() {
    return this.state.outbox.status;
  }

  /** Resolves once the profile is on disk. */
  async signIn({token, email}: {token: string; email: string}): Promise<void> {
    await this.sessions.signIn(token);
    await until(() => [...this.storage.rows.values()].join().includes(email));
  }

  async stop(): Promise<void> {
    await this.session?.close();
    this.system.removeAllListeners();
  }

  async restart(): Promise<void> {
    await this.stop();
    this.sessions = new SessionManager(this.device());
    await this.sessions.resume();
  }

  /** Gives the ids of the records made, once the try that they prompt has failed. */
  async recordOffline(...taps: Tap[]): Promise<string[]> {
    this.signal.set('none');
    const ids = [];
    for (const tap of taps) {
      ids.push(...(await this.session.record(tap)).map(({id}) => id));
    }
    await until(() => !this.status.sending);
    return ids;
  }

  reconnect(): void {
    this.signal.set('good');
    this.system.emit('network', true);
  }

  drained(): Promise<unknown> {
    return until(() => this.status.sendable === 0);
  }

  takePhoto(): string {
    const photoId = randomUUID();
    this.photoFiles.add(photoId);
    return photoId;
  }

  private device(): Device {
    const {clock, storage, secrets, system, photoFiles} = this;
    const subscribeTo = (name: string) => listener => {
      system.on(name, listener);
      return () => system.off(name, listener);
    };
    return {
      serverUrl: this.signal.url,
      clock,
      storage,
      secrets,
      log: createRecentLog(clock),
      network: {subscribe: subscribeTo('network')},
      lifecycle: {
        isInForeground: () => true,
        subscribe: subscribeTo('foreground'),
      },
      permissions: {isGranted: async () => false},
      notifications: {show: nothing, schedule: nothing, cancel: nothing},
      backgroundService: {start: nothing, stop: nothing},
      photos: {
        locate: async id =>
          photoFiles.has(id) ? `${this.folder}/${id}.jpg` : null,
        remove: async id => photoFiles.delete(id),
        async upload(id, {url, headers}) {
          const reply = await fetch(url, {
            method: 'PUT',
            headers: {...headers, 'content-type': 'image/jpeg'},
            body: jpegOf(id),
          });
          return {status: reply.status, body: await reply.text()};
        },
      },
    } as Device;
  }
}
