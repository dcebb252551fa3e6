import {dateIn, toInstant, toMinutes} from '../calendar';
import {siteAt, type Position} from '../geofence';
import {groupBy} from '../groupBy';
import {plateOf} from '../vehicles';
import type {Names} from '../wire/company';
import type {Flag, ItemOf} from '../wire/items';
import type {ChecklistAnswer} from '../wire/payloads';
import {runsUntil, type HoursContext} from './hours';
import type {OpenTrip} from './progress';
import type {Journey} from './replay';
import {ACTIVITIES} from './states';
import {staysOf, type Stay} from './stays';
import {leadsInto} from './undo';

export const ENTRY_TYPES = [
  'start_day',
  'working',
  ...ACTIVITIES,
  'trip_end',
  'checklist',
  'visit',
  'clock_set',
  'end_day',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

interface EntryDetails {
  type: EntryType;
  note?: string | null;
  position?: Position | null;
  gpsWeak?: boolean;
  /** The visited site, or the site that the position falls in. */
  siteName?: string | null;
  trip?: {
    startedAt: number | null;
    startOdometer: number | null;
    endOdometer: number;
  };
  /** One that was `skipped` was still due when the day ended, and has no answers. */
  checklist?: {name: string | null; answers: ChecklistAnswer[]; skipped?: true};
  visit?: Pick<Stay, 'siteId' | 'source' | 'leftSource' | 'awayM'> & {
    leftAt: string | null;
  };
}

export interface TimelineEntry extends EntryDetails {
  id: string;
  /** A stay shows its records as one entry. */
  recordIds: string[];
  journeyId: string;
  at: string;
  /** How long the state or visit that began here lasted, or has lasted so far. */
  durationMin: number | null;
  ongoing: boolean;
  /** Taken back by the driver, so it counts for nothing. */
  undone?: true;
  /** A visit after the day's end, which counts for nothing either. */
  afterEnd?: true;
  plate: string | null;
  flags: Flag[];
}

export interface TimelineContext extends Pick<
  HoursContext,
  'timezone' | 'now'
> {
  names: Names;
  /** The server's flags by record id, which add to those that the replay finds. */
  flags: Record<string, Flag[] | undefined>;
}

/** The entries of the journeys that count on `date`, in the order made. */
export function timelineOn(
  date: string,
  journeys: readonly Journey[],
  context: TimelineContext,
): TimelineEntry[] {
  return journeys
    .filter(journey => dateIn(context.timezone, journey.startedAt) === date)
    .flatMap(journey =>
      entriesOf(journey, runsUntil(journey, journeys, context.now), context),
    );
}

function entriesOf(
  journey: Journey,
  until: number,
  context: TimelineContext,
): TimelineEntry[] {
  const {names, flags} = context;
  const plate = journey.bind && plateOf(journey.bind, names.vehicles);
  const stints = new Map(journey.stints.map(stint => [stint.recordId, stint]));
  const entries = new Map<string, TimelineEntry>();
  const stays = new Map(staysOf(journey).map(stay => [stay.steps[0], stay]));

  journey.steps.forEach((step, index) => {
    const {record, undone} = step;
    const next = journey.steps.at(index + 1);
    // An undone switch is two records, and shows as the one that was tapped.
    if (undone && next?.undone && leadsInto(record, next.record)) {
      return;
    }
    const at = toInstant(step.at);
    const stint = stints.get(record.id);
    const allFlags = [...step.flags, ...(flags[record.id] ?? [])];
    const add = (details: EntryDetails): TimelineEntry => {
      const entry = {
        id: record.id,
        recordIds: [record.id],
        journeyId: journey.journeyId,
        at,
        durationMin: stint ? toMinutes((stint.to ?? until) - stint.from) : null,
        ongoing: stint?.to === null,
        undone: undone || undefined,
        plate,
        flags: [...new Set(allFlags)],
        ...details,
      };
      entries.set(entry.id, entry);
      return entry;
    };

    if (record.kind === 'trip_end') {
      add(tripDetails(record, journey.steps[index - 1]?.progress.openTrip));
    } else if (record.kind === 'checklist') {
      const {templateId, answers} = record.payload;
      add({
        type: 'checklist',
        checklist: {name: nameOf(names.templates, templateId), answers},
      });
    } else if (record.kind === 'visit') {
      const stay = stays.get(step);
      if (stay) {
        addStay(add({type: 'visit'}), stay, context);
      }
    } else if (record.payload.type === 'note_deleted') {
      const noted = entries.get(record.payload.eventId ?? '');
      if (noted && !allFlags.includes('out_of_sequence')) {
        noted.note = null;
      }
    } else if (record.payload.type === 'undo') {
      const named = entries.get(record.payload.undoes?.at(-1) ?? '');
      if (named) {
        addRecord(named, record.id, allFlags);
      }
    } else if (!record.payload.continuedBy || allFlags.length > 0) {
      // That leaves out an earlier vehicle's record of a mere reboot.
      add({type: record.payload.type, ...stampDetails(record, names)});
    }
  });
  return withSkippedChecklists([...entries.values()], journey);
}

/** Puts each checklist that was not filled in after the start or trip end that it was due for. */
function withSkippedChecklists(
  entries: TimelineEntry[],
  {steps}: Journey,
): TimelineEntry[] {
  const standing = steps.filter(step => !step.undone).map(step => step.record);
  const end = standing
    .filter(record => record.kind === 'event')
    .find(({payload}) => payload.type === 'end_day');
  const tripEnds = new Map<string | undefined, string>(
    standing.flatMap(({id, kind, payload}) =>
      kind === 'trip_end' ? [[payload.tripId, id]] : [],
    ),
  );
  const byEntry = groupBy(
    end?.payload.skipped ?? [],
    ({tripId}) => tripEnds.get(tripId) ?? entries[0].id,
  );
  return entries.flatMap(entry => [
    entry,
    ...(byEntry.get(entry.id) ?? []).map(
      ({templateId, name}): TimelineEntry => ({
        id: `${entry.id}/${templateId}`,
        type: 'checklist',
        recordIds: [],
        journeyId: entry.journeyId,
        at: entry.at,
        durationMin: null,
        ongoing: false,
        plate: entry.plate,
        flags: [],
        checklist: {name, answers: [], skipped: true},
      }),
    ),
  ]);
}

function stampDetails(
  {payload}: ItemOf<'event'>,
  names: Names,
): Omit<EntryDetails, 'type'> {
  const {lat, lng, gpsWeak, note = null} = payload;
  const position = lat === null || lng === null ? null : {lat, lng};
  const sites = names.sites.filter(
    ({deletedAt}) =>
      !deletedAt || Date.parse(deletedAt) >= Date.parse(payload.at),
  );
  return {
    note,
    position,
    gpsWeak,
    siteName: (position && siteAt(position, sites)?.name) ?? null,
  };
}

function tripDetails(
  {payload}: ItemOf<'trip_end'>,
  open: OpenTrip | null | undefined,
): EntryDetails {
  const trip = open?.id === payload.tripId ? open : null;
  return {
    type: 'trip_end',
    note: payload.note ?? null,
    trip: {
      startedAt: trip?.startedAt ?? null,
      startOdometer: payload.startOdometer ?? trip?.startOdometer ?? null,
      endOdometer: payload.endOdometer,
    },
  };
}

function addStay(
  entry: TimelineEntry,
  {steps, arrivedAt, leftAt, afterEnd, ...visit}: Stay,
  {names, flags}: TimelineContext,
): void {
  entry.siteName = nameOf(names.sites, visit.siteId);
  entry.visit = {...visit, leftAt: leftAt === null ? null : toInstant(leftAt)};
  if (afterEnd) {
    entry.afterEnd = true;
  } else if (leftAt !== null) {
    entry.durationMin = toMinutes(leftAt - arrivedAt);
  }
  for (const step of steps.slice(1)) {
    const {id} = step.record;
    addRecord(entry, id, [...step.flags, ...(flags[id] ?? [])]);
  }
}

function addRecord(entry: TimelineEntry, id: string, flags: Flag[]): void {
  entry.recordIds.push(id);
  entry.flags = [...new Set([...entry.flags, ...flags])];
}

function nameOf(
  named: {id: string; name: string}[],
  id: string,
): string | null {
  return named.find(thing => thing.id === id)?.name ?? null;
}
