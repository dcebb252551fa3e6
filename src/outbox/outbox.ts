import type {ClockReading, Fix, Item, ItemOf, Tap} from '@dayhaul/core';
import {z} from 'zod';
import {OutboxClient} from './outboxClient';
import type {ClientParts} from './photoUploader';
import {ignoreStorageFailure} from '../storage/disk';
import {adoptRecords, KEPT_MS, readOwnMessages, removeHistory} from './history';
import {leaveWithSupervisor} from './handOver';
import type {JournalItem} from '../storage/keys';
import {pruneReceivedPhotos} from '../storage/receivedPhotos';
import {removeCaches} from '../storage/storedValues';
import {makeRoom} from './makeRoom';
import {loadNamespace, type Namespace} from './namespace';
import type {NumberingParts} from './numbering';
import type {Entry} from './queue';
import {readClock} from '../utils/readClock';
import {saveTap} from './saveTap';
import {Sender} from './sender';
import {describeStatus, type OutboxView, type Successes} from './status';

export type SessionEnd = 'signed_out' | 'expired';

export interface OutboxParts extends ClientParts, NumberingParts {
  /**
   * Forgets the token, and says whether that is on disk. It runs in the write
   * queue, so it must not wait for the outbox.
   */
  endSession(how: SessionEnd): Promise<boolean>;
}

const LAST_SUCCESS = 'state/lastSuccess';

/** One user's records under one token: saved first, then sent in order until acknowledged. */
export class Outbox {
  private readonly parts: OutboxParts;
  private readonly namespace: Namespace;
  private readonly sender: Sender;
  private readonly successes: Successes = {
    lastSuccessAt: null,
    sentOfBacklog: 0,
  };
  private listener: (view: OutboxView) => void = () => {};

  private constructor(parts: OutboxParts, namespace: Namespace) {
    this.parts = parts;
    this.namespace = namespace;
    namespace.disk.onFlushChange = () => this.publish();
    this.sender = new Sender({
      ...namespace,
      clock: parts.clock,
      client: new OutboxClient(parts),
      log: parts.log,
      take: records => this.adopt(records),
      prune: now => this.prune(now - KEPT_MS).catch(ignoreStorageFailure),
      onAcknowledged: () => this.noteSuccess(),
      onSessionEnded: mayClear => this.endSession(mayClear),
      onChange: () => this.publish(),
    });
  }

  /** Rejects when storage cannot be read, having written nothing. Sending starts with `sendNow`. */
  static async open(parts: OutboxParts): Promise<Outbox> {
    const namespace = await loadNamespace(parts);
    await namespace.journeys.loadRecent(parts.clock.now());
    const outbox = new Outbox(parts, namespace);
    outbox.successes.lastSuccessAt =
      (await namespace.storedValues.read(LAST_SUCCESS, z.number())) ?? null;
    namespace.numbering.reserveAhead();
    return outbox;
  }

  view(): OutboxView {
    return {
      journeys: this.namespace.journeys.all,
      entries: this.namespace.queue,
      status: describeStatus(this.namespace, this.sender, this.successes),
    };
  }

  onChange(listener: (view: OutboxView) => void): void {
    this.listener = listener;
  }

  /**
   * The one way in. Resolves with the tap's records once they are on disk.
   * Rejects with `RuleBroken`, `ZodError` or `StorageFailed`, and then nothing was saved.
   */
  async record(
    tap: Tap,
    lastFix: Fix | null = null,
    agreedClock: ClockReading | null = null,
  ): Promise<Item[]> {
    const circumstances = {
      ...readClock(this.parts.clock, agreedClock),
      lastFix,
      newId: this.parts.newId,
    };
    const save = (): Promise<Item[]> =>
      saveTap(this.namespace, tap, circumstances);
    // Both tries in one turn, so that no later tap gets between them.
    const items = await this.change(() =>
      save().catch(async error => {
        ignoreStorageFailure(error);
        await makeRoom(this.namespace, this.parts, error);
        return save();
      }),
    );
    items.forEach(({id, kind}) => this.parts.log.info('saved', {id, kind}));
    this.sender.tryNow();
    return items;
  }

  /** For any write but a tap's: if it fails, makes room and tries once more. */
  withRoom(write: () => Promise<void>): Promise<void> {
    return write().catch(async error => {
      await this.change(() => makeRoom(this.namespace, this.parts, error));
      await write();
    });
  }

  /** Sends what waits, and checks that the server holds the rest. */
  sendNow(): void {
    this.sender.tryNow();
    this.sender.checkNow();
  }

  sendIfDue(): void {
    this.sender.lanes.forEach(lane => lane.loop.tryIfDue());
  }

  resend(ids: string[]): void {
    this.parts.log.info('resend asked for', {count: ids.length});
    ids.forEach(id => this.namespace.queue.resend(id));
    this.publish();
    this.sender.tryNow();
  }

  /** Takes a failed item out of the outbox, if the server holds a copy of it. */
  async leaveWithSupervisor(id: string): Promise<void> {
    await this.withRoom(() =>
      this.change(() => leaveWithSupervisor(this.namespace, id)),
    );
    this.parts.log.info('left with the supervisor', {id});
    this.sendNow();
  }

  staySignedIn(): Promise<void> {
    return this.change(() => this.namespace.logout.cancel());
  }

  /** Lets the queued logout pass failed and unreadable items, which stay on the phone. */
  async signOutLeavingRest(): Promise<void> {
    const {logout} = this.namespace;
    await this.change(
      async () => logout.item && logout.save(logout.item, true),
    );
    this.sendNow();
  }

  /** Undefined once the record has left the outbox. */
  entry(id: string): Entry | undefined {
    return this.namespace.queue.get(id);
  }

  entries(): Entry[] {
    return [...this.namespace.queue.all()];
  }

  readRecords(ids: string[]): Promise<JournalItem[]> {
    return this.namespace.journal.read(ids);
  }

  /** Adds a period's journeys to those that are published. */
  loadJourneys(from: number, to: number): Promise<void> {
    return this.change(() => this.namespace.journeys.loadBetween(from, to));
  }

  readOwnMessages(driverId: string): Promise<ItemOf<'message'>[]> {
    return readOwnMessages(this.namespace, driverId);
  }

  /** Merges in whole journeys of this user that the server holds. */
  adopt(records: readonly JournalItem[]): Promise<void> {
    return this.change(() =>
      adoptRecords(this.namespace, records, this.parts.clock.now()),
    );
  }

  /** A call from outside the outbox got a 401. If a logout is due, the check finds out whether that is why. */
  tokenRejected(): void {
    if (this.namespace.logout.due(this.namespace.queue)) {
      this.sender.check.request();
    } else {
      this.endSession();
    }
  }

  /** Resolves when the writes that are under way have finished, also after `close`. */
  whenWritten(): Promise<void> {
    return this.namespace.disk.whenIdle();
  }

  /** Stops sending, and resolves when the last write has finished. */
  close(): Promise<void> {
    this.sender.lanes.forEach(lane => lane.stop());
    return this.namespace.disk.close();
  }

  private change<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.namespace.disk.inTurn(() =>
      task().finally(() => this.publish()),
    );
  }

  private endSession(mayClear = false): void {
    const {disk, logout, queue} = this.namespace;
    disk
      .inTurn(async () => {
        const how = logout.due(queue) && mayClear ? 'signed_out' : 'expired';
        this.parts.log.info('token rejected', {how, waiting: queue.size});
        if ((await this.parts.endSession(how)) && how === 'signed_out') {
          await pruneReceivedPhotos(this.parts, 0);
          await removeHistory(this.namespace, this.parts, Infinity);
          // Items left behind keep the profile, which says whose they are.
          if (queue.size === 0) {
            await removeCaches(disk);
          }
          await logout.cancel();
        }
      })
      .catch(ignoreStorageFailure);
    void this.close();
  }

  private prune(cutoff: number): Promise<void> {
    return this.change(() => removeHistory(this.namespace, this.parts, cutoff));
  }

  private noteSuccess(): void {
    const {successes, namespace} = this;
    successes.lastSuccessAt = this.parts.clock.now();
    if (namespace.queue.sendable === 0 || successes.sentOfBacklog === 0) {
      namespace.storedValues.tryToWrite(LAST_SUCCESS, successes.lastSuccessAt);
    }
    successes.sentOfBacklog++;
  }

  private publish(): void {
    if (this.namespace.queue.sendable === 0) {
      this.successes.sentOfBacklog = 0;
    }
    this.listener(this.view());
  }
}
