import type {FakeClock} from '../fakes/clock';
import {FakePhone} from '../fakes/phone';
import type {Backend} from './backend';
import {faultyDisk, FaultyNetwork} from './faults';
import {Luck} from './luck';
import {Referee} from './referee';
import type {Scenario} from './scenario';

/** One phone, one server, and all that can go wrong between them. */
export class World {
  readonly luck: Luck;
  readonly network = new FaultyNetwork(this);
  readonly phone: FakePhone;
  readonly referee: Referee;

  constructor(
    scenario: Scenario,
    readonly clock: FakeClock,
    readonly backend: Backend,
  ) {
    this.luck = new Luck(scenario, clock);
    this.phone = new FakePhone(clock, this.network.carry);
    this.referee = new Referee(this.phone, this.luck);
    this.network.hasSignal = !scenario.startsOffline;
    this.phone.granted.add('location');
    this.phone.socketCanConnect = () => this.network.hasSignal;
    this.phone.disk = faultyDisk(this);
    this.phone.onShow = session => this.referee.sawScreen(session);
  }

  /** Lets time pass, with the referee looking on, until `ms` are over or `until` holds. */
  pass(ms: number, until = (): boolean => false): Promise<void> {
    return this.clock.advance(ms, () => {
      this.referee.checkAtRest();
      return until();
    });
  }
}
