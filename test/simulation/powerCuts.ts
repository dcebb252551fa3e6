import {selectOutboxStatus} from '../../src/redux/selectors';
import type {DiskCall, PhoneSession} from '../fakes/phone';
import type {World} from './world';

/** Takes from the storage what was not flushed. Removed files and the keychain stay as they are. */
export class PowerCuts {
  private unflushedWrites = 0;
  /** The keys of unsent records that a screen has shown with no warning. */
  private readonly shownAsSaved = new Set<string>();

  constructor(private readonly world: World) {}

  sawDiskCall({action}: DiskCall): void {
    if (action === 'flush') {
      this.noteFlushed();
    } else if (action !== 'read') {
      this.unflushedWrites++;
    }
  }

  sawScreen({store, outbox}: PhoneSession): void {
    if (!selectOutboxStatus(store.getState()).unflushed) {
      this.world.facts
        .owed()
        .filter(({id}) => outbox.entry(id))
        .forEach(({recordKey}) => this.shownAsSaved.add(recordKey));
    }
  }

  /** Nothing that the storage holds now can be lost to a power cut. */
  noteFlushed(): void {
    this.unflushedWrites = 0;
    this.shownAsSaved.clear();
  }

  /** Gives the time that the phone is off. */
  cut(): number {
    const {losses, phone, referee} = this.world;
    const promised = [...this.shownAsSaved];
    const offMs = losses.rollBackPhone({
      writes: this.unflushedWrites,
      withPhotos: false,
      thenOffline: false,
    });
    for (const key of promised) {
      referee.demand(
        phone.storage.rows.has(key),
        'saved means on disk',
        'was shown as saved, and a power cut took it',
        key,
      );
    }
    return offMs;
  }
}
