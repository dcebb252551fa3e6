import {
  addDigests,
  clockChange,
  digestOfIds,
  groupBy,
  messageGroupOf,
  readingOf,
  timeBetween,
  toInstant,
  type CheckRequest,
} from '@dayhaul/core';
import type {Clock} from '../device';
import {MARKS, type RecordAddress} from '../storage/keys';
import type {Namespace} from './namespace';
import {readClock} from '../utils/readClock';

const FRONT_READ = 50;

/** A journey, or one day's messages. */
export interface HeldGroup {
  name: string;
  isJourney: boolean;
  ids: string[];
  /** Those of them that the server only kept a copy of. */
  refused: string[];
  digest: number;
}

/** The records on this phone that the server should hold too, and what still waits. */
export interface Holdings {
  groups: HeldGroup[];
  summary: Omit<CheckRequest, 'installId' | 'sentAt'>;
}

/** Reads no row: the keys tell it all. */
export function listHoldings(
  {journal, queue}: Namespace,
  oldestMadeAt = Infinity,
): Holdings {
  const all = journal.all();
  const delivered = all.filter(
    ({id}) => journal.has(id) && queue.hasReachedServer(id),
  );
  const groups = Array.from(
    groupBy(delivered, address =>
      isMessage(address) ? messageGroupOf(address.at) : address.groupId,
    ),
    ([name, addresses]) => {
      const ids = addresses.map(({id}) => id);
      const isJourney = !isMessage(addresses[0]);
      const refused = ids.filter(id => queue.isRefused(id));
      const accepted = ids.filter(id => !queue.isRefused(id));
      const digest = digestOfIds(accepted, refused);
      return {name, isJourney, ids, refused, digest};
    },
  );
  return {
    groups,
    summary: {
      waiting: queue.size,
      waitingSince: oldestOf(
        all.filter(({id}) => queue.get(id)),
        oldestMadeAt,
      ),
      journeysFrom: oldestOf(all.filter(address => !isMessage(address))),
      messagesFrom: oldestOf(all.filter(isMessage)),
      digest: addDigests(groups.map(({digest}) => digest)),
    },
  };
}

/** When the oldest waiting work record was made, by the clock as it is set now. A message has no uptime to tell. */
export async function readOldestMadeAt(
  {journal, queue}: Namespace,
  clock: Clock,
): Promise<number> {
  const work = [...queue.all()].filter(({kind}) => kind !== 'message');
  const front = work.slice(0, FRONT_READ).map(({id}) => id);
  const items = await journal.read(front.slice(0, 1));
  const reading = readClock(clock);
  // The very first may be of an earlier boot, whose clock cannot be judged.
  if (items.every(item => clockChange(readingOf(item), reading) === null)) {
    items.push(...(await journal.read(front.slice(1))));
  }
  return Math.min(
    ...items.map(item => reading.now - timeBetween(readingOf(item), reading)),
  );
}

function isMessage({mark}: RecordAddress): boolean {
  return mark === MARKS.message;
}

function oldestOf(
  addresses: RecordAddress[],
  latest = Infinity,
): string | null {
  const oldest = addresses.reduce((min, {at}) => Math.min(min, at), latest);
  return Number.isFinite(oldest) ? toInstant(oldest) : null;
}
