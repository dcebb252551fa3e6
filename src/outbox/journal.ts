import {itemSchema} from '@dayhaul/core';
import {ignoreStorageFailure, type Disk} from '../storage/disk';
import {MARKS, type JournalItem, type RecordAddress} from '../storage/keys';
import {decode, encodeRow} from '../storage/rows';

/** A journey's records, or a thread's messages. */
export interface Group {
  id: string;
  isThread: boolean;
  ended: boolean;
  firstAt: number;
  lastAt: number;
  addresses: Set<RecordAddress>;
}

/** The records on disk, one row each. Only their keys are held in memory. */
export class Journal {
  /** Rows that were found not to parse. They stay on disk. */
  readonly unreadable = new Set<string>();
  /** Refused records that were left with the supervisor, and so have no entry to say it. */
  readonly refused: Set<string>;
  private readonly disk: Disk;
  private readonly addresses = new Map<string, RecordAddress>();
  private readonly groupsById = new Map<string, Group>();

  constructor(disk: Disk, allKeys: string[]) {
    this.disk = disk;
    this.refused = new Set(disk.keys.refusalIdsIn(allKeys));
    disk.keys.addressesIn(allKeys).forEach(address => this.index(address));
  }

  has(id: string): boolean {
    return this.addresses.has(id) && !this.unreadable.has(id);
  }

  addressOf(id: string): RecordAddress | undefined {
    return this.addresses.get(id);
  }

  all(): RecordAddress[] {
    return [...this.addresses.values()];
  }

  groups(): Group[] {
    return [...this.groupsById.values()];
  }

  /** Writes the records and `alongside` in one transaction, and flushes it. */
  async write(
    items: JournalItem[],
    alongside: Record<string, string> = {},
  ): Promise<void> {
    const rows = {...alongside};
    const addresses = items.map(item => {
      const address = this.disk.keys.addressOf(item);
      rows[address.key] = JSON.stringify(item);
      return address;
    });
    await this.disk.write(rows);
    await this.disk.flush();
    addresses.forEach(address => this.index(address));
  }

  /** Leaves out what is missing or unreadable. */
  async read(ids: string[]): Promise<JournalItem[]> {
    const addresses = this.addressesOf(ids);
    const rows = await this.disk.read(addresses.map(({key}) => key));
    return addresses.flatMap(({id, key}) => {
      const item = decode(rows[key], itemSchema);
      if (item && item.id === id && item.kind !== 'logout') {
        return [item];
      }
      if (rows[key] !== null && !this.unreadable.has(id)) {
        this.disk.log.info('record not readable', {id});
        this.unreadable.add(id);
      }
      return [];
    });
  }

  async remove(ids: string[]): Promise<void> {
    const addresses = this.addressesOf(ids);
    // Ends go last, so a kill halfway leaves no day looking open.
    for (const ends of [false, true]) {
      const batch = addresses.filter(
        ({mark}) => (mark === MARKS.endOfDay) === ends,
      );
      await this.disk.remove(this.keysOf(batch));
      batch.forEach(address => this.unindex(address));
    }
  }

  /** Removes a record and its outbox entry in one call, so a kill leaves both or neither. */
  async withdraw(id: string): Promise<void> {
    const addresses = this.addressesOf([id]);
    const keys = this.keysOf(addresses);
    await this.disk.remove([this.disk.keys.entry(id), ...keys]);
    addresses.forEach(address => this.unindex(address));
  }

  async markRefused(id: string): Promise<void> {
    await this.disk.write({[this.disk.keys.refusal(id)]: encodeRow({})});
    this.refused.add(id);
  }

  markAccepted(id: string): void {
    if (this.refused.delete(id)) {
      this.disk
        .inTurn(() => this.disk.remove([this.disk.keys.refusal(id)]))
        .catch(ignoreStorageFailure);
    }
  }

  private keysOf(addresses: RecordAddress[]): string[] {
    return addresses.flatMap(({id, key}) =>
      this.refused.has(id) ? [key, this.disk.keys.refusal(id)] : key,
    );
  }

  private addressesOf(ids: string[]): RecordAddress[] {
    return ids.flatMap(id => this.addresses.get(id) ?? []);
  }

  private index(address: RecordAddress): void {
    const {id, groupId, mark, at} = address;
    this.unreadable.delete(id);
    if (this.addresses.has(id)) {
      return;
    }
    const group = this.groupsById.get(groupId) ?? {
      id: groupId,
      isThread: mark === MARKS.message,
      ended: false,
      firstAt: at,
      lastAt: at,
      addresses: new Set(),
    };
    group.ended ||= mark === MARKS.endOfDay;
    group.firstAt = Math.min(group.firstAt, at);
    group.lastAt = Math.max(group.lastAt, at);
    group.addresses.add(address);
    this.groupsById.set(groupId, group);
    this.addresses.set(id, address);
  }

  private unindex(address: RecordAddress): void {
    const group = this.groupsById.get(address.groupId);
    group?.addresses.delete(address);
    if (group?.addresses.size === 0) {
      this.groupsById.delete(group.id);
    }
    this.addresses.delete(address.id);
    this.unreadable.delete(address.id);
    this.refused.delete(address.id);
  }
}
