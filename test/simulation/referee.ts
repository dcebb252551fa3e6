import {recordsOf, subjectOf, type Item} from '@dayhaul/core';
import {shallowEqual} from 'react-redux';
import {selectJourneys} from '../../src/redux/selectors';
import type {DiskCall, PhoneSession} from '../fakes/phone';
import type {Call} from '../fakes/wire';
import {readCompleteUpTo} from './backend';
import {LONGEST_DELAY_MS} from './faults';
import type {World} from './world';

/** The promises, then what else every run must show. */
export type Check =
  | 'saved means on disk'
  | 'kept until acknowledged'
  | 'exactly once'
  | 'in order'
  | 'one bad item stops nothing'
  | 'nothing wipes unsent records'
  | 'nothing is hidden'
  | 'what one end loses, the other gives back'
  | 'the company knows what it may be missing'
  | 'both ends count the minutes worked'
  | 'the queue drains'
  | 'logout completes'
  | 'nothing throws';

/** Holds the outbox to its promises at every write, call and change of screen. */
export class Referee {
  /** The first breach of each check. */
  readonly breaches = new Map<Check, string>();
  private readonly seen = new WeakSet<object>();

  constructor(private readonly world: World) {}

  demand(holds: unknown, check: Check, otherwise: string, id = ''): void {
    if (!holds && !this.breaches.has(check)) {
      const breach = `${id} ${otherwise}`.trim();
      this.breaches.set(check, breach);
      this.world.luck.log(`BROKEN "${check}": ${breach}`);
    }
  }

  sawSaved(items: Pick<Item, 'id'>[]): void {
    for (const {id} of items) {
      const written = this.world.facts.made.has(id);
      this.demand(written, 'saved means on disk', 'shows unwritten', id);
    }
  }

  sawDiskCall({action, rows = {}}: DiskCall): void {
    if (action === 'read') {
      return;
    }
    const {clock, facts, phone} = this.world;
    facts.noteWrite(rows, clock.trueNow());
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
    const state = store.getState();
    if (!this.isNew(state.outbox)) {
      return;
    }
    const changed = selectJourneys(state).filter(it => this.isNew(it));
    const visible = [...changed.flatMap(recordsOf), ...outbox.entries()];
    this.sawSaved(visible);
    visible.forEach(({id}) => this.demandOwner(id, userId));
    for (const made of this.world.facts.owedBy(userId)) {
      this.demand(
        outbox.entry(made.id),
        this.world.facts.mayHaveFailed(made)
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
    for (const made of this.world.facts.owedBy(userId)) {
      const mayStay = this.world.facts.mayHaveFailed(made);
      this.demand(mayStay, 'in order', 'was overtaken by a logout', made.id);
    }
  }

  sawAnswer({id, token}: Call): void {
    if (id === 'POST /check') {
      void this.world.clock.standStillFor(this.checkOffice(token));
    }
  }

  checkAtRest(): void {
    const {session, secrets} = this.world.phone;
    // A session that has ended only finishes its writes, and then sign-in shows.
    if (
      !session ||
      !secrets.token ||
      this.world.facts.endedTokens.has(secrets.token)
    ) {
      return;
    }
    const {outbox} = session;
    const {status} = this.world.phone;
    const {waiting, sendable, failed, sending, holdUp, nextTryAt} = status;
    const entries = outbox.entries();
    const failures = entries.filter(entry => entry.state === 'failed');
    const hasWork = sendable > 0 || (status.logoutQueued && !waiting);
    this.demand(
      shallowEqual(status, outbox.view().status) &&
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

  /** Whatever was made before the time that the office is shown must have reached it. */
  private async checkOffice(token: string): Promise<void> {
    const {backend, clock, facts, luck} = this.world;
    // The server cannot tell a clock that is ahead from a call that was quick.
    const doubtMs = luck.clockWasSet ? LONGEST_DELAY_MS : 0;
    const upTo = (await readCompleteUpTo(backend, token)) - doubtMs;
    const owed = facts.owedBy(subjectOf(token));
    const {bootId} = clock.uptime()!;
    // Nor can a phone tell how its clock was set before a reboot.
    if (
      luck.clockWasSet &&
      owed.some(it => it.item.uptime?.bootId !== bootId)
    ) {
      return;
    }
    for (const {id, madeAt} of owed) {
      this.demand(
        madeAt >= upTo || facts.stored.has(id) || facts.keptRefusals.has(id),
        'the company knows what it may be missing',
        `waits, though made ${upTo - madeAt} ms before "complete up to"`,
        id,
      );
    }
  }

  private isNew(shown: object): boolean {
    return !this.seen.has(shown) && Boolean(this.seen.add(shown));
  }

  private demandOwner(id: string, userId: string): void {
    this.demand(
      (this.world.facts.made.get(id)?.userId ?? userId) === userId,
      'nothing wipes unsent records',
      "reached another driver's session",
      id,
    );
  }
}
