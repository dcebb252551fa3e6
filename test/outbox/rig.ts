import type {Item, Tap} from '@dayhaul/core';
import type {Outbox, OutboxStatus} from '../../src/outbox';
import {FakeClock} from '../fakes/clock';
import {ANA} from '../fakes/ids';
import {
  FakePhone,
  soundDisk,
  type DiskBehaviour,
  type DiskCall,
} from '../fakes/phone';
import {FakeServer} from '../fakes/server';
import {checklist, START_DAY} from '../fakes/taps';
import {offline, spoiled, type Answerer, type Call} from '../fakes/wire';

export function failing(...actions: DiskCall['action'][]): DiskBehaviour {
  return (call, perform) =>
    actions.includes(call.action)
      ? Promise.reject(new Error('Disk error'))
      : perform();
}

/** Ana's phone and a server in memory. The phone begins with no signal. */
export class Rig {
  readonly clock = new FakeClock();
  readonly server = new FakeServer(this.clock);
  /** Every call since the network last changed. */
  calls: (Call & {at: number})[] = [];
  diskCalls: DiskCall[] = [];
  disk = soundDisk;
  journeyId = '';
  private network = offline;
  readonly phone = new FakePhone(this.clock, call => {
    this.calls.push({...call, at: this.clock.elapsed});
    return this.network(call);
  });

  static async signedIn(): Promise<Rig> {
    const rig = new Rig();
    rig.phone.disk = (call, perform) => {
      rig.diskCalls.push(call);
      return rig.disk(call, perform);
    };
    await rig.signIn();
    return rig;
  }

  get outbox(): Outbox {
    return this.phone.session!.outbox;
  }

  /** As the screens last heard it. */
  get status(): OutboxStatus {
    return this.phone.session!.shown.status;
  }

  get shownIds(): string[] {
    return this.phone.session!.shown.journeys.flat().map(({id}) => id);
  }

  get storedIds(): string[] {
    return this.server.itemsOf(ANA).map(({id}) => id);
  }

  get states(): string[] {
    return this.outbox.entries().map(({state}) => state);
  }

  async signIn(): Promise<void> {
    await this.phone.signIn(this.server.issueToken(ANA));
    await this.clock.advance();
  }

  async restart(): Promise<void> {
    this.phone.kill();
    await this.phone.start();
    await this.clock.advance();
  }

  /** Changes the network without telling the outbox. */
  setNetwork(network: Answerer = this.server.answer): void {
    this.network = network;
    this.calls = [];
  }

  reconnect(network?: Answerer): Promise<void> {
    this.setNetwork(network);
    this.outbox.sendNow();
    return this.clock.advance();
  }

  refusing(...ids: string[]): Answerer {
    return call =>
      this.server.answer(ids.includes(call.id) ? spoiled(call) : call);
  }

  slow(roundTripMs: number, network = this.server.answer): Answerer {
    return async call => {
      await this.clock.sleep(roundTripMs / 2);
      const reply = await network(call);
      await this.clock.sleep(roundTripMs / 2);
      return reply;
    };
  }

  /** Gives the ids of the records made. */
  async record(...taps: Tap[]): Promise<string[]> {
    const items: Item[] = [];
    for (const tap of taps) {
      items.push(...(await this.outbox.record(tap)));
    }
    await this.clock.advance();
    return items.map(({id}) => id);
  }

  /** Opens a day and fills it with checklists, up to `records` in all. */
  async startDay(records = 1): Promise<string[]> {
    const [startId] = await this.record(START_DAY);
    this.journeyId = this.outbox.view().journeys.at(-1)![0].payload.journeyId;
    const rest = Array(records - 1).fill(checklist(this.journeyId));
    return [startId, ...(await this.record(...rest))];
  }

  async recordPhotos(count = 1): Promise<{id: string; photoIds: string[]}> {
    const photoIds = Array.from({length: count}, () => this.phone.takePhoto());
    const [id] = await this.record(checklist(this.journeyId, photoIds));
    return {id, photoIds};
  }

  /** Overwrites the one row whose key has all these parts, and gives that key. */
  damage(...keyParts: string[]): string {
    const [key] = this.phone.storage.keysWith(...keyParts);
    this.phone.storage.rows.set(key, GARBAGE);
    return key;
  }
}

export const GARBAGE = '{"v":1,"id\u0000';
