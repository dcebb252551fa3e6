import {groupBy} from '../groupBy';
import type {WorkRecord} from '../wire/items';

/**
 * One journey's records in the order made: by `seq` within an install, since
 * clocks jump, and between installs by `follows` or else by time. Of two with one id, the first stands.
 */
export function inOrderMade(records: readonly WorkRecord[]): WorkRecord[] {
  const seen = new Set<string>();
  const distinct = records.filter(({id}) => !seen.has(id) && seen.add(id));
  return [...groupBy(distinct, record => record.installId)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, ofInstall]) => ofInstall.sort(bySeq))
    .reduce(interleave, []);
}

/** By code unit, so that every phone and server agrees whatever its locale. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

// A power loss can make a phone use a `seq` twice.
function bySeq(a: WorkRecord, b: WorkRecord): number {
  return (
    a.seq - b.seq ||
    Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
    compareText(a.id, b.id)
  );
}

function interleave(left: WorkRecord[], right: WorkRecord[]): WorkRecord[] {
  const merged: WorkRecord[] = [];
  let taken = 0;
  const leftToCome = new Set<string | undefined>(left.map(({id}) => id));
  for (const record of left) {
    const followed = record.follows
      ? right.findIndex(({id}) => id === record.follows)
      : -1;
    while (
      taken <= followed ||
      (taken < right.length &&
        !leftToCome.has(right[taken].follows) &&
        isBefore(right[taken], record))
    ) {
      merged.push(right[taken++]);
    }
    merged.push(record);
    leftToCome.delete(record.id);
  }
  return merged.concat(right.slice(taken));
}

/** Two installs on one phone can share a boot, and its uptime is right whatever the clock said. */
function isBefore(a: WorkRecord, b: WorkRecord): boolean {
  return a.uptime &&
    a.uptime.bootId === b.uptime?.bootId &&
    a.uptime.ms !== b.uptime.ms
    ? a.uptime.ms < b.uptime.ms
    : timeMade(a) < timeMade(b);
}

function timeMade({kind, payload, createdAt, uptime}: WorkRecord): number {
  if (kind === 'event' && payload.type === 'start_day') {
    // A second phone learns of the day from this record, whatever its clock says.
    return -Infinity;
  }
  const stamp =
    'lateEnd' in payload && payload.lateEnd ? createdAt : payload.at;
  return Date.parse(stamp) - (uptime?.aheadMs ?? 0);
}
