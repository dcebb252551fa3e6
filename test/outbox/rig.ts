import type {Item, Tap} from '@dayhaul/core';
import {onTestFinished} from 'vitest';
import type {Outbox, OutboxStatus} from '../../src/outbox';
import {selectJourneys} from '../../src/redux/selectors';
import {FakeClock} from '../fakes/clock';
import {driveGlobalTimers} from '../fakes/globalTimers';
import {ANA, idMaker} from '../fakes/ids';
import {
  FakePhone,
  soundDisk,
  type DiskBehaviour,
  type DiskCall,
} from '../fakes/phone';
import {FakeServer} from '../fakes/server';
import {checklist, START_DAY} from '../fakes/taps';
import {
  offline,
  spoiled,
  type Answerer,
  type Delivery,
  type Request,
} from '../fakes/wire';

export function failing(...actions: DiskCall['action'][]): DiskBehaviour {
  return (call, perform) =>
    actions.includes(call.action)
      ? Promise.reject(new Error('Disk error'))
      : perform();
}

/** Ana's phone and a server in memory. Once she has signed in, the phone has no signal. */
export class Rig {
  readonly phone: FakePhone;
  /** Every item and photo sent since the network last changed. */
  calls: (Delivery & {at: number})[] = [];
  /** Every other call since then. */
  requests: (Request & {at: number})[] = [];
  diskCalls: DiskCall[] = [];
  disk = soundDisk;
  journeyId = '';
  private network = offline;

  private constructor(
    readonly clock: FakeClock,
    readonly server: FakeServer,
  ) {
    this.phone = new FakePhone(clock, call => {
      const at = clock.elapsed;
      if (call.route === 'http') {
        this.requests.push({...call, at});
      } else {
        this.calls.push({...call, at});
      }
      return this.network(call);
    });
    this.phone.disk = (call, perform) => {
      this.diskCalls.push(call);
      return this.disk(call, perform);
    };
  }

  static signedIn(): Promise<Rig> {
    const clock = new FakeClock();
    onTestFinished(driveGlobalTimers(clock));
    return new Rig(clock, new FakeServer(clock)).signInAndLoseSignal();
  }

  /** Ana's second phone, with the same clock and server. */
  anotherPhone(): Promise<Rig> {
    const other = new Rig(this.clock, this.server);
    other.phone.newId = idMaker(500_000);
    return other.signInAndLoseSignal();
  }

  get outbox(): Outbox {
    return this.phone.session!.outbox;
  }

  /** As the screens last heard it. */
  get status(): OutboxStatus {
    return this.phone.status;
  }

  get shownIds(): string[] {
    return selectJourneys(this.phone.state).flatMap(({steps}) =>
      steps.map(step => step.record.id),
    );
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
    this.requests = [];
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
    this.journeyId = this.outbox.view().journeys.at(-1)!.journeyId;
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

  private async signInAndLoseSignal(): Promise<Rig> {
    this.setNetwork();
    await this.signIn();
    this.setNetwork(offline);
    return this;
  }
}

export const GARBAGE = '{"v":1,"id\u0000';
