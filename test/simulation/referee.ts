import {isDeepStrictEqual} from 'node:util';
import {subjectOf, type Item} from '@dayhaul/core';
import {selectJourneys} from '../../src/redux/selectors';
import type {DiskCall, FakePhone, PhoneSession} from '../fakes/phone';
import type {Call} from '../fakes/wire';
import {Facts, type Made} from './facts';
import type {Luck} from './luck';

/** The seven promises, then what else every run must show. */
export type Check =
  | 'saved means on disk'
  | 'kept until acknowledged'
  | 'exactly once'
  | 'in order'
  | 'one bad item stops nothing'
  | 'nothing wipes unsent records'
  | 'nothing is hidden'
  | 'the queue drains'
  | 'logout completes'
  | 'nothing throws';

/** Holds the outbox to its promises at every write, call and change of screen. */
export class Referee {
  readonly facts = new Facts();
  /** The first breach of each check. */
  readonly breaches = new Map<Check, string>();

  constructor(
    private readonly phone: FakePhone,
    private readonly luck: Luck,
  ) {}

  demand(holds: unknown, check: Check, otherwise: string, id = ''): void {
    if (!holds && !this.breaches.has(check)) {
      const breach = `${id} ${otherwise}`.trim();
      this.breaches.set(check, breach);
      this.luck.log(`BROKEN "${check}": ${breach}`);
    }
  }

  sawSaved(items: Pick<Item, 'id'>[]): void {
    for (const {id} of items) {
      const written = this.facts.made.has(id);
      this.demand(written, 'saved means on disk', 'shows unwritten', id);
    }
  }

  sawDiskCall({action, rows = {}}: DiskCall): void {
    if (action === 'read') {
      return;
    }
    const {facts, phone} = this;
    facts.noteWrite(rows);
    for (const {id, recordKey, entryKey, photoIds} of facts.owed()) {
      this.demand(
        phone.storage.rows.has(entryKey),
        'kept until acknowledged',
        'has no entry on disk, and the server lacks it',
        id,
      );
      this.demand(
        phone.storage.rows.has(recordKey) &&
          photoIds.every(
            it => phone.photoFiles.has(it) || facts.lostPhotos.has(it),
          ),
        'nothing wipes unsent records',
        'lost its row or a photo before it was sent',
        id,
      );
    }
  }

  sawScreen({userId, outbox, store}: PhoneSession): void {
    const steps = selectJourneys(store.getState()).flatMap(it => it.steps);
    const visible = [...steps.map(step => step.record), ...outbox.entries()];
    this.sawSaved(visible);
    visible.forEach(({id}) => this.demandOwner(id, userId));
    for (const made of this.owedBy(userId)) {
      this.demand(
        outbox.entry(made.id),
        this.facts.mayHaveFailed(made)
          ? 'one bad item stops nothing'
          : 'kept until acknowledged',
        'left the outbox, and the server lacks it',
        made.id,
      );
    }
  }

  sawCall(call: Call): void {
    if (call.route === 'photo' || call.route === 'http') {
      return;
    }
    const userId = subjectOf(call.token);
    if (call.envelope.kind !== 'logout') {
      this.sawSaved([call]);
      this.demandOwner(call.id, userId);
      return;
    }
    for (const made of this.owedBy(userId)) {
      const mayStay = this.facts.mayHaveFailed(made);
      this.demand(mayStay, 'in order', 'was overtaken by a logout', made.id);
    }
  }

  checkAtRest(): void {
    const {session, secrets} = this.phone;
    // A session that has ended only finishes its writes, and then sign-in shows.
    if (
      !session ||
      !secrets.token ||
      this.facts.endedTokens.has(secrets.token)
    ) {
      return;
    }
    const {outbox} = session;
    const {status} = this.phone;
    const {waiting, sendable, failed, sending, holdUp, nextTryAt} = status;
    const entries = outbox.entries();
    const failures = entries.filter(entry => entry.state === 'failed');
    const hasWork = sendable > 0 || (status.logoutQueued && !waiting);
    this.demand(
      isDeepStrictEqual(status, outbox.view().status) &&
        waiting === entries.length &&
        failed === failures.length &&
        sendable === waiting - failed,
      'nothing is hidden',
      'the screen is out of date',
    );
    this.demand(
      failures.every(entry => entry.lastError) &&
        (!hasWork || sending || (holdUp && nextTryAt)),
      'nothing is hidden',
      'something waits with no reason or no next try',
    );
  }

  owedBy(userId: string): Made[] {
    return this.facts.owed().filter(made => made.userId === userId);
  }

  private demandOwner(id: string, userId: string): void {
    this.demand(
      (this.facts.made.get(id)?.userId ?? userId) === userId,
      'nothing wipes unsent records',
      "reached another driver's session",
      id,
    );
  }
}
