import {RuleBroken, type Item, type Tap} from '@dayhaul/core';
import {StorageFailed} from '../../src/storage/disk';
import type {PhoneSession} from '../fakes/phone';
import {END_ACTIVITY, END_DAY, END_TRIP, LOGOUT} from '../fakes/taps';
import {Timesheet} from './timesheet';
import type {World} from './world';

/** A screen shows these failures. Any other is a bug. */
export function expectFailure(error: unknown): void {
  if (!(error instanceof RuleBroken || error instanceof StorageFailed)) {
    throw error;
  }
}

/** What the driver typed into the form that made this record, if anything. */
export function textOf({payload}: Item): string | undefined {
  return /Text \d+/.exec(JSON.stringify(payload))?.[0];
}

/** Whoever holds the phone. They tap without waiting, and keep their own count of their hours. */
export class Driver {
  readonly timesheet = new Timesheet(
    id => this.world.facts.made.get(id)!.formId,
  );
  /** Each user's last form, as its draft would bring it back after a restart. */
  private readonly lastForms = new Map<string, Tap>();
  private textsTyped = 0;

  constructor(private readonly world: World) {}

  /** No two forms have the same text, so one that is stored twice shows whatever its ids. */
  newText(): string {
    return `Text ${++this.textsTyped}`;
  }

  submit(session: PhoneSession, tap: Tap): void {
    const form = {...tap, id: this.world.phone.newId()};
    this.lastForms.set(session.userId, form);
    this.tap(session, form);
  }

  submitAgain(session: PhoneSession): void {
    const form = this.lastForms.get(session.userId);
    if (form) {
      this.tap(session, form);
    }
  }

  /** Ends whatever is open first. The rules turn down the taps that are not needed. */
  endDay(session: PhoneSession): void {
    [END_TRIP, END_ACTIVITY, END_DAY].forEach(tap =>
      this.tap(session, {...tap, id: this.world.phone.newId()}),
    );
  }

  logOut(session: PhoneSession): void {
    this.endDay(session);
    this.tap(session, LOGOUT);
  }

  handOver({outbox}: PhoneSession, id: string): void {
    this.world.facts.handedOver.add(id);
    outbox.leaveWithSupervisor(id).catch(expectFailure);
  }

  tap({outbox, record, userId}: PhoneSession, tap: Tap): void {
    const {clock, luck, phone, referee} = this.world;
    this.timesheet.note(tap, clock);
    record(tap).then(items => {
      luck.log(`saved ${tap.type} ${items.map(({id}) => id).join(' ')}`);
      if (tap.type === 'logout') {
        const written = phone.storage.rows.has(`u/${userId}/logout`);
        referee.demand(
          written || outbox.view().status.logoutUnsaved,
          'saved means on disk',
          'no logout row',
        );
      } else {
        referee.sawSaved(items);
      }
      const rows = tap.id ? phone.storage.keysWith(tap.id, '/r/') : [];
      referee.demand(rows.length < 2, 'exactly once', 'saved twice', tap.id);
    }, expectFailure);
  }
}
