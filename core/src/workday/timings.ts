import type {WorkRecord} from '../wire/items';
import {clockChange, followClock, movesEndedJourney, readingOf} from './clock';
import type {Timing} from './progress';

/** How each of a journey's records, given in the order made, stands to the journey's times. */
export function timingsOf(records: WorkRecord[]): Map<WorkRecord, Timing> {
  return new Map(splitByPhone(records).flatMap(followPhone));
}

/** An app that was installed anew is on the same phone if it is in the same boot. */
function splitByPhone(records: WorkRecord[]): WorkRecord[][] {
  const phones = new Map<string, WorkRecord[]>();
  for (const record of records) {
    const {installId, uptime} = record;
    const bootId = uptime?.bootId ?? installId;
    const ofPhone = phones.get(installId) ?? phones.get(bootId) ?? [];
    ofPhone.push(record);
    phones.set(installId, ofPhone).set(bootId, ofPhone);
  }
  return [...new Set(phones.values())];
}

/** Follows one phone's clock through its records, each of which may correct those before it. */
function followPhone(records: WorkRecord[]): [WorkRecord, Timing][] {
  const timings: Timing[] = [];
  let firstOfBoot = 0;
  let firstMovable = 0;
  let firstAfterEnd = 0;
  records.forEach((record, index) => {
    const before = timings.at(-1)?.clock ?? null;
    const reading = readingOf(record);
    const timing = followClock(before, reading);
    if (before && clockChange(before.last, reading) === null) {
      firstOfBoot = index;
    }
    if (timing.reach === 'boot') {
      firstMovable = Math.max(firstMovable, firstOfBoot);
    }
    if (timing.correctionMs !== 0) {
      const settled = movesEndedJourney(record) ? 0 : firstAfterEnd;
      for (const {clock} of timings.slice(Math.max(firstMovable, settled))) {
        clock.shiftMs += timing.correctionMs;
      }
    }
    timings.push(timing);
    if (record.kind === 'event' && record.payload.type === 'end_day') {
      firstAfterEnd = index + 1;
    }
  });
  return records.map((record, index) => [record, timings[index]]);
}
