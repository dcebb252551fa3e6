import {
  advance,
  findOpenJourney,
  replayJourney,
  splitByJourney,
  type Progress,
  type WorkRecord,
} from '@dayhaul/core';

interface HeldJourney {
  records: WorkRecord[];
  progress: Progress;
  /** The one install that made every record; null when there were several. */
  installId: string | null;
}

/** The journeys that Home and the workday's rules need, in memory. */
export class RecentJourneys {
  /** Each journey's records. An array is replaced, never changed, so replays can be cached by it. */
  journeys: WorkRecord[][] = [];
  openJourney: Progress | null = null;
  private readonly held = new Map<string, HeldJourney>();

  holds(journeyId: string): boolean {
    return this.held.has(journeyId);
  }

  /** Adds records that this phone has just made. */
  append(records: WorkRecord[]): void {
    for (const record of records) {
      const journey = this.held.get(record.payload.journeyId);
      if (journey?.installId === record.installId) {
        journey.records = journey.records.concat(record);
        journey.progress = advance(journey.progress, record).progress;
      } else {
        // Among another phone's records, time decides where this one goes.
        this.replay([record]);
      }
    }
    this.derive();
  }

  /** Adds records in any order. One that is already here is replaced. */
  merge(records: WorkRecord[]): void {
    splitByJourney(records).forEach(ofJourney => this.replay(ofJourney));
    this.derive();
  }

  private replay(added: WorkRecord[]): void {
    const {installId, payload} = added[0];
    const {steps} = replayJourney([
      ...added,
      ...(this.held.get(payload.journeyId)?.records ?? []),
    ]);
    const records = steps.map(step => step.record);
    this.held.set(payload.journeyId, {
      records,
      progress: steps[steps.length - 1].progress,
      installId: records.every(record => record.installId === installId)
        ? installId
        : null,
    });
  }

  private derive(): void {
    const held = [...this.held.values()];
    this.journeys = held.map(journey => journey.records);
    this.openJourney = findOpenJourney(held.map(journey => journey.progress));
  }
}
