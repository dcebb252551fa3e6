import type {FakeClock} from '../fakes/clock';
import {FakePhone} from '../fakes/phone';
import {largeJpegOf} from '../fakes/wire';
import {noCounts} from './audit';
import type {Backend} from './backend';
import {Driver} from './driver';
import {Facts} from './facts';
import {faultyDisk, FaultyNetwork} from './faults';
import {Losses} from './losses';
import {Luck} from './luck';
import {Numbers} from './numbers';
import {PowerCuts} from './powerCuts';
import {Referee} from './referee';
import type {Scenario} from './scenario';

/** One phone, one server, and all that can go wrong between them. */
export class World {
  readonly luck: Luck;
  readonly counts = noCounts();
  readonly driver = new Driver(this);
  readonly facts = new Facts();
  readonly losses = new Losses(this);
  readonly network = new FaultyNetwork(this);
  readonly numbers = new Numbers(this);
  readonly phone: FakePhone;
  readonly powerCuts = new PowerCuts(this);
  readonly referee = new Referee(this);

  constructor(
    scenario: Scenario,
    readonly clock: FakeClock,
    readonly backend: Backend,
  ) {
    this.luck = new Luck(scenario, clock);
    this.phone = new FakePhone(clock, this.network.carry);
    this.network.hasSignal = !scenario.startsOffline;
    this.phone.granted.add('location');
    this.phone.socketCanConnect = () => this.network.hasSignal;
    this.phone.camera = largeJpegOf;
    this.phone.disk = faultyDisk(this);
    this.phone.onShow = session => {
      this.referee.sawScreen(session);
      this.powerCuts.sawScreen(session);
    };
  }

  /** Lets time pass, with the referee looking on, until `ms` are over or `until` holds. */
  pass(ms: number, until = (): boolean => false): Promise<void> {
    return this.clock.advance(ms, () => {
      this.referee.checkAtRest();
      return until();
    });
  }

  /** Lets time pass until the work is done. False when it fails, or a crash means that it never ends. */
  async attempt(work: Promise<unknown>): Promise<boolean> {
    let succeeded: boolean | undefined;
    work.then(
      () => (succeeded = true),
      () => (succeeded = false),
    );
    await this.pass(5_000, () => succeeded !== undefined);
    return succeeded ?? false;
  }

  async signIn(userId: string): Promise<boolean> {
    this.luck.log(`sign in as ${userId}`);
    const token = await this.backend.issueToken(userId);
    return this.attempt(this.phone.signIn(token));
  }
}
