import type {Item, Tap} from '@dayhaul/core';
import type {FakeClock} from '../fakes/clock';

export interface Minutes {
  workedMin: number;
  breakMin: number;
}

interface Note {
  tap: Tap;
  /** When it really was. */
  at: number;
}

type Doing = 'start' | 'work' | 'break' | 'end';

interface Change {
  at: number;
  doing: Doing;
  journeyId: string;
}

const BREAKS = ['pause', 'meal', 'rest'];
/** A switch of activity or vehicle first ends what runs, in a record that may survive alone. */
const UNASKED: Record<string, Doing> = {working: 'work', end_day: 'end'};

function meaningOf(tap: Tap): Doing | null {
  switch (tap.type) {
    case 'start_day':
    case 'change_vehicle':
      return 'start';
    case 'start_activity':
      return BREAKS.includes(tap.activity) ? 'break' : 'work';
    case 'end_activity':
      return 'work';
    case 'end_day':
      return 'end';
    default:
      return null;
  }
}

/** The hours as the drivers would add them up on paper. It uses no rule of `core`'s. */
export class Timesheet {
  /** By what the phone's clock read. */
  private readonly notes = new Map<number, Note[]>();

  /** `formIdOf` gives the id that a record had when it was saved. */
  constructor(private readonly formIdOf: (id: string) => string) {}

  note(tap: Tap, clock: FakeClock): void {
    const earlier = this.notes.get(clock.now()) ?? [];
    this.notes.set(clock.now(), [...earlier, {tap, at: clock.trueNow()}]);
  }

  /**
   * One driver's, by UTC date, from the taps whose records survive. Null when the driver was
   * in two days at once or worked on in one that had ended, as a phone that is
   * offline and lacks part of the history allows: that is the office's to settle.
   */
  minutesOf(
    surviving: Item[],
    datesByJourney?: Map<string, string>,
  ): Map<string, Minutes> | null {
    const sums = new Map<string, {work: number; break: number}>();
    let sum = {work: 0, break: 0};
    let last: Change | null = null;
    const standing = this.withoutUndone(surviving);
    if (!standing) {
      return null;
    }
    for (const change of this.changesOf(standing)) {
      const open: Change | null = last?.doing === 'end' ? null : last;
      if (change.doing === 'start' && !open) {
        const date =
          datesByJourney?.get(change.journeyId) ??
          new Date(change.at).toISOString().slice(0, 10);
        sum = sums.get(date) ?? {work: 0, break: 0};
        sums.set(date, sum);
      } else if (open?.journeyId === change.journeyId) {
        sum[open.doing === 'break' ? 'break' : 'work'] += change.at - open.at;
      } else {
        return null;
      }
      last = change;
    }
    return new Map(
      Array.from(sums, ([date, ms]) => [
        date,
        {
          workedMin: Math.round(ms.work / 60_000),
          breakMin: Math.round(ms.break / 60_000),
        },
      ]),
    );
  }

  /** Null when a phone that had lost its newest taps undid an earlier one. */
  private withoutUndone(surviving: Item[]): Item[] | null {
    const standing: Item[] = [];
    const madeAt = ({createdAt}: Item): number =>
      this.notes.get(Date.parse(createdAt))![0].at;
    const taps = surviving
      .filter(({kind, payload}) =>
        kind === 'event'
          ? !['note_deleted', 'clock_set'].includes(payload.type)
          : kind === 'trip_end',
      )
      .sort((a, b) => madeAt(a) - madeAt(b) || a.seq - b.seq);
    for (const item of taps) {
      const undoes = item.kind === 'event' && item.payload.undoes;
      if (!undoes) {
        standing.push(item);
        continue;
      }
      while (undoes.includes(standing.at(-1)?.id ?? '')) {
        standing.pop();
      }
      if (standing.some(({id}) => undoes.includes(id))) {
        return null;
      }
    }
    return standing;
  }

  private changesOf(surviving: Item[]): Change[] {
    const events = surviving.filter(item => item.kind === 'event');
    return events
      .flatMap(({id, seq, createdAt, payload}) => {
        const notes = this.notes.get(Date.parse(createdAt)) ?? [];
        const own = notes.find(({tap}) => tap.id === this.formIdOf(id));
        const doing = own ? meaningOf(own.tap) : UNASKED[payload.type];
        const {journeyId} = payload;
        return doing ? [{at: (own ?? notes[0]).at, seq, doing, journeyId}] : [];
      })
      .sort((a, b) => a.at - b.at || a.seq - b.seq);
  }
}
