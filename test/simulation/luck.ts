import type {FakeClock} from '../fakes/clock';
import {
  CALL_FAULTS,
  DIE_SIDES,
  type CallFault,
  type Fault,
  type Scenario,
} from './scenario';

/** A run's only source of chance, and its diary. */
export class Luck {
  readonly reached = new Set<Fault>();
  readonly trace: string[] = [];
  faultsStopped = false;

  constructor(
    private readonly scenario: Scenario,
    private readonly clock: FakeClock,
  ) {}

  get clockWasSet(): boolean {
    return this.reached.has('clock_forward') || this.reached.has('clock_back');
  }

  between(min: number, max: number): number {
    return min + Math.floor(this.roll() * (max - min + 1));
  }

  oneOf<Value>(values: readonly Value[]): Value {
    return values[this.between(0, values.length - 1)];
  }

  strikes(fault: CallFault, subject = ''): boolean {
    const {faults, badLuck} = this.scenario;
    const struck =
      !this.faultsStopped &&
      faults.includes(fault) &&
      this.roll() < CALL_FAULTS[fault] * badLuck;
    if (struck) {
      this.count(fault, subject);
    }
    return struck;
  }

  count(fault: Fault, subject = ''): void {
    this.reached.add(fault);
    this.log(`! ${fault} ${subject}`);
  }

  log(line: string): void {
    this.trace.push(`${String(this.clock.elapsed).padStart(9)} ms  ${line}`);
  }

  private roll(): number {
    return this.scenario.dice.next().value / DIE_SIDES;
  }
}
