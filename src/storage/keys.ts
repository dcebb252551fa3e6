import type {Item} from '@dayhaul/core';

/** Logout is queued but is no part of the history. */
export type JournalItem = Exclude<Item, {kind: 'logout'}>;

/** What a record's key tells, so that start-up finds the open day and the queue's order without reading rows. */
export interface RecordAddress {
  key: string;
  id: string;
  /** The journey, or for a message its thread. */
  groupId: string;
  mark: string;
  at: number;
  seq: number;
}

export const MARKS = {
  event: 'w',
  endOfDay: 'e',
  trip_end: 't',
  checklist: 'c',
  visit: 'v',
  message: 'm',
};

export const KINDS = [
  'event',
  'trip_end',
  'checklist',
  'visit',
  'message',
] as const;

export function kindAt({mark}: RecordAddress): JournalItem['kind'] {
  return KINDS.find(kind => MARKS[kind] === mark) ?? 'event';
}

/** The keys of one user's namespace. */
export class Keys {
  readonly counter: string;
  readonly logout: string;
  private readonly recordPrefix: string;
  private readonly entryPrefix: string;
  private readonly refusalPrefix: string;
  private readonly valuePrefix: string;

  constructor(userId: string) {
    const namespace = `u/${userId}`;
    this.counter = `${namespace}/counter`;
    this.logout = `${namespace}/logout`;
    this.recordPrefix = `${namespace}/r/`;
    this.entryPrefix = `${namespace}/o/`;
    this.refusalPrefix = `${namespace}/x/`;
    this.valuePrefix = `${namespace}/m/`;
  }

  entry(id: string): string {
    return this.entryPrefix + id;
  }

  refusal(id: string): string {
    return this.refusalPrefix + id;
  }

  storedValue(name: string): string {
    return this.valuePrefix + name;
  }

  addressOf(item: JournalItem): RecordAddress {
    const {groupId, mark, at} = describe(item);
    const {id, seq} = item;
    const key = `${this.recordPrefix}${groupId}/${mark}/${at.toString(36)}/${seq}/${id}`;
    return {key, id, groupId, mark, at, seq};
  }

  addressesIn(allKeys: string[]): RecordAddress[] {
    return allKeys
      .filter(key => key.startsWith(this.recordPrefix))
      .map(key => {
        const [groupId, mark, at, seq, id] = key
          .slice(this.recordPrefix.length)
          .split('/');
        return {key, id, groupId, mark, at: parseInt(at, 36), seq: Number(seq)};
      });
  }

  entryIdsIn(allKeys: string[]): string[] {
    return idsAfter(this.entryPrefix, allKeys);
  }

  refusalIdsIn(allKeys: string[]): string[] {
    return idsAfter(this.refusalPrefix, allKeys);
  }
}

function idsAfter(prefix: string, allKeys: string[]): string[] {
  return allKeys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
}

/** How many items wait in each user's namespace. */
export function countWaitingByUser(allKeys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of allKeys) {
    const userId = /^u\/([^/]+)\/o\//.exec(key)?.[1];
    if (userId) {
      counts.set(userId, (counts.get(userId) ?? 0) + 1);
    }
  }
  return counts;
}

function describe({
  kind,
  payload,
  createdAt,
  uptime,
}: JournalItem): Pick<RecordAddress, 'groupId' | 'mark' | 'at'> {
  if (kind === 'message') {
    return {
      groupId: payload.driverId,
      mark: MARKS.message,
      at: Date.parse(createdAt),
    };
  }
  const endsDay = kind === 'event' && payload.type === 'end_day';
  return {
    groupId: payload.journeyId,
    mark: endsDay ? MARKS.endOfDay : MARKS[kind],
    at: Date.parse(payload.at) - (uptime?.aheadMs ?? 0),
  };
}
