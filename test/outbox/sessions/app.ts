import {randomUUID} from 'node:crypto';
import type {Tap} from '@dayhaul/core';
import {onTestFinished, vi} from 'vitest';
import {DEFAULT_FACTORIES} from '../../../src/session/factories';
import {FakeClock} from '../../fakes/clock';
import {FakePhone} from '../../fakes/phone';
import {openSignal} from './signal';

export function until(condition: () => unknown): Promise<unknown> {
  return vi.waitUntil(condition, {timeout: 30_000, interval: 10});
}

/** The fake phone on a real network: axios's own adapter and socket.io reach the real server. */
export class HeadlessApp extends FakePhone {
  declare readonly clock: FakeClock;
  newId = randomUUID;

  private constructor(readonly signal: Awaited<ReturnType<typeof openSignal>>) {
    // Of all calls, only a photo's passes through the device.
    super(new FakeClock(Date.now()), async ({id, headers, bytes}) => {
      const reply = await fetch(`${signal.url}/photos/${id}`, {
        method: 'PUT',
        headers: {...headers, 'content-type': 'image/jpeg'},
        body: bytes,
      });
      return {status: reply.status, body: await reply.text()};
    });
    this.serverUrl = signal.url;
  }

  static async install(serverUrl: string): Promise<HeadlessApp> {
    const app = new HeadlessApp(await openSignal(serverUrl));
    onTestFinished(() => app.stop().then(app.signal.close));
    return app;
  }

  get phase(): string {
    return this.sessions.getState().phase;
  }

  /** Resolves once the profile is on disk. */
  async signIn({token, email}: {token: string; email: string}): Promise<void> {
    await super.signIn(token);
    await until(() => [...this.storage.rows.values()].join().includes(email));
  }

  async stop(): Promise<void> {
    await this.session?.close();
    this.kill();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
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

  protected factories() {
    return DEFAULT_FACTORIES;
  }
}
