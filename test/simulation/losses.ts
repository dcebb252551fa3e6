import {DAY_MS, LIMITS, subjectOf} from '@dayhaul/core';
import type {DiskCall} from '../fakes/phone';
import {replaceContents} from '../fakes/replaceContents';
import type {Call} from '../fakes/wire';
import type {Made} from './facts';
import type {World} from './world';

const RESTART_MS = 5_000;
const REBOOT_MS = 30_000;

interface Rollback {
  /** How many of its newest writes the storage loses. */
  writes: number;
  /** A backup brings back the photo folder too. */
  withPhotos: boolean;
  /** On Android the keychain's entries are among the app's files. */
  withReservations?: boolean;
  thenOffline: boolean;
}

/** Takes either end back in time, and works out what that puts beyond recovery. */
export class Losses {
  restores = 0;
  /** The phone after each of its writes. */
  private readonly pasts = [
    {
      rows: new Map<string, string>(),
      photos: new Map<string, Buffer>(),
      reservedSeqs: new Map<string, number>(),
    },
  ];
  private restoreBackup: (() => Promise<void>) | null = null;
  private maintenance = Promise.resolve();
  /** When the server last lost each record and photo. */
  private readonly lostAt = new Map<string, number>();
  /** By a logout's id: when the server first answered its last check, and the phone heard it. */
  private readonly checkedAt = new Map<string, number>();

  constructor(private readonly world: World) {}

  sawDiskCall({action, keys}: DiskCall): void {
    const {facts, phone} = this.world;
    if (action === 'remove') {
      for (const key of keys) {
        const id = key.slice(key.lastIndexOf('/') + 1);
        if (!key.includes('/o/') && this.mayClear(id)) {
          facts.beyondRecovery.add(id);
        }
      }
    }
    if (action === 'write' || action === 'remove') {
      this.pasts.push({
        rows: new Map(phone.storage.rows),
        photos: new Map(phone.photoFiles),
        reservedSeqs: new Map(phone.secrets.reservedSeqs),
      });
    }
  }

  sawAnswer({id, token}: Call, answeredAt: number): void {
    const logoutId =
      id === 'POST /check/logout' && this.logoutOf(subjectOf(token));
    if (logoutId && answeredAt < (this.checkedAt.get(logoutId) ?? Infinity)) {
      this.checkedAt.set(logoutId, answeredAt);
    }
  }

  /** Gives the time that the phone is off. */
  rollBackPhone({
    writes,
    withPhotos,
    withReservations,
    thenOffline,
  }: Rollback): number {
    const {facts, luck, network, phone} = this.world;
    const {rows} = phone.storage;
    phone.kill();
    const undone = this.pasts.splice(Math.max(1, this.pasts.length - writes));
    const past = this.pasts.at(-1)!;
    // Also those that a logout has cleared since, as the counter forgets them too.
    const lost = [...facts.made.values()].filter(
      ({recordKey}) =>
        [{rows}, ...undone].some(it => it.rows.has(recordKey)) &&
        !past.rows.has(recordKey),
    );
    replaceContents(rows, past.rows);
    this.world.powerCuts.noteFlushed();
    if (withPhotos) {
      [...phone.photoFiles.keys()]
        .filter(id => !past.photos.has(id))
        .forEach(id => facts.lostPhotos.add(id));
      replaceContents(phone.photoFiles, past.photos);
    }
    if (withReservations) {
      luck.count('lost_reservation');
      replaceContents(phone.secrets.reservedSeqs, past.reservedSeqs);
    }

    luck.log(`the phone loses ${lost.map(({id}) => id).join(' ')}`);
    if (lost.some(({id}) => facts.stored.has(id))) {
      luck.count('phone_lost_sent_record');
      if (thenOffline) {
        luck.count('offline_after_rollback');
        network.hasSignal = false;
      }
    }
    facts.oweOnly(facts.owed().filter(made => rows.has(made.recordKey)));
    this.noteWhatNeitherHolds();
    return REBOOT_MS;
  }

  backUpServer(): void {
    this.maintain(async () => {
      this.restoreBackup = await this.world.backend.backUp();
    });
  }

  /** Unless the server restarts, nothing tells the phone. */
  restoreServer({restarts}: {restarts: boolean}): void {
    const {clock, phone} = this.world;
    const {session} = phone;
    if (!this.restoreBackup) {
      return this.backUpServer();
    }
    this.restores++;
    this.maintain(() => this.restore());
    if (restarts) {
      session?.socket.disconnect();
      clock.schedule(RESTART_MS, () => session?.socket.connectNow());
    }
  }

  private maintain(work: () => Promise<void>): void {
    this.maintenance = this.maintenance.then(work);
    void this.world.clock.standStillFor(this.maintenance);
  }

  private async restore(): Promise<void> {
    const {backend, clock, facts, luck} = this.world;
    await this.restoreBackup!();
    const held = await Promise.all(backend.userIds.map(backend.holdingsOf));
    facts.oweOnly(facts.owed().filter(made => !this.serverHas(made.id)));

    const storedBefore = facts.stored;
    const before = [...facts.stored, ...facts.keptRefusals];
    facts.stored = new Set(
      held.flatMap(it => [...it.items.map(({id}) => id), ...it.photos.keys()]),
    );
    facts.keptRefusals = new Set(held.flatMap(it => it.refusedIds));
    const lost = before.filter(id =>
      storedBefore.has(id) ? !facts.stored.has(id) : !this.serverHas(id),
    );
    lost.forEach(id => this.lostAt.set(id, clock.elapsed));
    luck.log(`the server loses ${lost.join(' ')}`);
    if (lost.some(id => facts.made.has(id))) {
      luck.count('server_lost_record');
    }
    this.noteWhatNeitherHolds();
  }

  private serverHas(id: string): boolean {
    const {facts} = this.world;
    return facts.stored.has(id) || facts.keptRefusals.has(id);
  }

  private noteWhatNeitherHolds(): void {
    const {facts, phone} = this.world;
    for (const {id, recordKey, photoIds} of facts.made.values()) {
      const gone = !phone.storage.rows.has(recordKey) && !facts.stored.has(id);
      const gonePhotos = photoIds.filter(
        it => gone || !(phone.photoFiles.has(it) || facts.stored.has(it)),
      );
      [...(gone ? [id] : []), ...gonePhotos].forEach(it =>
        facts.beyondRecovery.add(it),
      );
    }
  }

  /**
   * A phone may clear what the server has lost: a photo in the way of a write, old history,
   * and all of it for a logout whose last check came before the loss.
   */
  private mayClear(id: string): boolean {
    const {clock, facts, luck} = this.world;
    const lostAt = this.lostAt.get(id);
    const owner = ({id: own, photoIds}: Made) =>
      own === id || photoIds.includes(id);
    const made = lostAt !== undefined && [...facts.made.values()].find(owner);
    if (!made || facts.stored.has(id)) {
      return false;
    }
    const ageMs = clock.trueNow() - Date.parse(made.item.createdAt);
    const checkedAt = this.checkedAt.get(this.logoutOf(made.userId) ?? '');
    return (
      (id !== made.id && luck.reached.has('failed_write')) ||
      ageMs > LIMITS.historyDays * DAY_MS ||
      (checkedAt ?? Infinity) <= lostAt
    );
  }

  private logoutOf(userId: string): string | undefined {
    const row = this.world.phone.storage.rows.get(`u/${userId}/logout`);
    return row && JSON.parse(row).item.id;
  }
}
