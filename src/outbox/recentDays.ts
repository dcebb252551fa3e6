import {
  advance,
  findOpenDay,
  replayJourney,
  splitByJourney,
  type Progress,
  type WorkRecord,
} from '@dayhaul/core';

interface Day {
  records: WorkRecord[];
  progress: Progress;
  /** The one install that made every record; null when there were several. */
  installId: string | null;
}

/** The journeys that Home and the workday's rules need, in memory. */
export class RecentDays {
  /** Each journey's records. An array is replaced, never changed, so replays can be cached by it. */
  journeys: WorkRecord[][] = [];
  openDay: Progress | null = null;
  private readonly days = new Map<string, Day>();

  holds(journeyId: string): boolean {
    return this.days.has(journeyId);
  }

  /** Adds records that this phone has just made. */
  append(records: WorkRecord[]): void {
    for (const record of records) {
      const day = this.days.get(record.payload.journeyId);
      if (day?.installId === record.installId) {
        day.records = day.records.concat(record);
        day.progress = advance(day.progress, record).progress;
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
      ...(this.days.get(payload.journeyId)?.records ?? []),
    ]);
    const records = steps.map(step => step.record);
    this.days.set(payload.journeyId, {
      records,
      progress: steps[steps.length - 1].progress,
      installId: records.every(record => record.installId === installId)
        ? installId
        : null,
    });
  }

  private derive(): void {
    const days = [...this.days.values()];
    this.journeys = days.map(day => day.records);
    this.openDay = findOpenDay(days.map(day => day.progress));
  }
}
