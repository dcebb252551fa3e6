import {
  appendRecords,
  DAY_MS,
  findOpenJourney,
  isWorkRecord,
  mergeRecords,
  recordsOf,
  withoutRecords,
  type Journey,
  type WorkRecord,
} from '@dayhaul/core';
import type {Group, Journal} from './journal';

/** Covers today in any timezone, and a night shift that runs into it. */
const RECENT_MS = 2 * DAY_MS;

/**
 * The user's journeys, replayed once from the journal. The rules, the services
 * and the screens all read these. Every change must run in the disk's turn.
 */
export class OwnJourneys {
  /** The recent ones and any that a screen has asked for, oldest first. */
  all: readonly Journey[] = [];
  private readonly journal: Journal;

  constructor(journal: Journal) {
    this.journal = journal;
  }

  get open(): Journey | null {
    return findOpenJourney(this.all);
  }

  /** Adds records that this phone has just made. */
  append(records: readonly WorkRecord[]): void {
    this.all = appendRecords(this.all, records);
  }

  /** Their journeys must be loaded first, since a part of one would replay wrongly. */
  merge(records: readonly WorkRecord[]): void {
    this.all = mergeRecords(this.all, records);
  }

  /** Puts records in the place of one, if its journey is loaded. */
  replace(id: string, records: readonly WorkRecord[]): void {
    if (this.all.flatMap(recordsOf).some(record => record.id === id)) {
      this.all = mergeRecords(withoutRecords(this.all, [id]), records);
    }
  }

  /** What Home needs: the recent days, all since an open one, and the last for its odometer. */
  loadRecent(now: number): Promise<void> {
    const stored = this.stored();
    const since = Math.min(
      now - RECENT_MS,
      Math.max(...stored.map(group => group.lastAt)),
      ...stored
        .filter(group => !group.ended)
        .map(group => group.firstAt - DAY_MS),
    );
    return this.load(stored.filter(group => group.lastAt >= since));
  }

  /** The journeys of a period, and those that overlap them. */
  loadBetween(from: number, to: number): Promise<void> {
    const since = this.stored().filter(group => group.lastAt >= from);
    const within = since.filter(group => group.firstAt < to);
    const reach = Math.max(to, ...within.map(group => group.lastAt));
    return this.load(since.filter(group => group.firstAt <= reach));
  }

  /** The journeys that these records belong to. */
  loadThoseOf(records: readonly WorkRecord[]): Promise<void> {
    const ids = new Set(records.map(({payload}) => payload.journeyId));
    return this.load(this.stored().filter(({id}) => ids.has(id)));
  }

  private stored(): Group[] {
    return this.journal.groups().filter(group => !group.isThread);
  }

  private async load(groups: Group[]): Promise<void> {
    const loaded = new Set(this.all.map(journey => journey.journeyId));
    const ids = groups
      .filter(({id}) => !loaded.has(id))
      .flatMap(group => Array.from(group.addresses, ({id}) => id));
    this.merge((await this.journal.read(ids)).filter(isWorkRecord));
  }
}
