import {dateIn} from '../calendar';
import {siteAt, type Position} from '../geofence';
import {plateOf} from '../vehicles';
import type {Names} from '../wire/company';
import type {Flag, ItemOf} from '../wire/items';
import type {ChecklistAnswer, VisitPayload} from '../wire/payloads';
import {runsUntil, toMinutes, type HoursContext} from './hours';
import type {OpenTrip} from './progress';
import type {Journey} from './replay';
import {ACTIVITIES} from './states';

export const ENTRY_TYPES = [
  'start_day',
  'working',
  ...ACTIVITIES,
  'trip_end',
  'checklist',
  'visit',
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
  checklist?: {name: string | null; answers: ChecklistAnswer[]};
  visit?: {
    siteId: string;
    leftAt: string | null;
    source: VisitPayload['source'];
  };
}

export interface TimelineEntry extends EntryDetails {
  id: string;
  /** A visit shows two records as one entry. */
  recordIds: string[];
  journeyId: string;
  at: string;
  /** How long the state or visit that began here lasted, or has lasted so far. */
  durationMin: number | null;
  ongoing: boolean;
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
  {names, flags}: TimelineContext,
): TimelineEntry[] {
  const plate = journey.bind && plateOf(journey.bind, names.vehicles);
  const stints = new Map(journey.stints.map(stint => [stint.recordId, stint]));
  const entries = new Map<string, TimelineEntry>();
  const arrivals = new Map<string, TimelineEntry>();

  journey.steps.forEach(({record, flags: replayFlags}, index) => {
    const stint = stints.get(record.id);
    const allFlags = [...replayFlags, ...(flags[record.id] ?? [])];
    const add = (details: EntryDetails): TimelineEntry => {
      const entry = {
        id: record.id,
        recordIds: [record.id],
        journeyId: journey.journeyId,
        at: record.payload.at,
        durationMin: stint ? toMinutes((stint.to ?? until) - stint.from) : null,
        ongoing: stint?.to === null,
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
      const arrival = arrivals.get(record.payload.visitId);
      if (arrival && record.payload.step === 'left') {
        addDeparture(arrival, record, allFlags);
      } else {
        arrivals.set(record.payload.visitId, add(visitDetails(record, names)));
      }
    } else if (record.payload.type === 'note_deleted') {
      const noted = entries.get(record.payload.eventId ?? '');
      if (noted && !allFlags.includes('out_of_sequence')) {
        noted.note = null;
      }
    } else {
      add({type: record.payload.type, ...stampDetails(record, names)});
    }
  });
  return [...entries.values()];
}

function stampDetails(
  {payload}: ItemOf<'event'>,
  names: Names,
): Omit<EntryDetails, 'type'> {
  const {lat, lng, gpsWeak, note = null} = payload;
  const position = lat === null || lng === null ? null : {lat, lng};
  return {
    note,
    position,
    gpsWeak,
    siteName: (position && siteAt(position, names.sites)?.name) ?? null,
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

function visitDetails({payload}: ItemOf<'visit'>, names: Names): EntryDetails {
  const {siteId, source, step, at} = payload;
  return {
    type: 'visit',
    siteName: nameOf(names.sites, siteId),
    visit: {siteId, source, leftAt: step === 'left' ? at : null},
  };
}

function addDeparture(
  arrival: TimelineEntry,
  {id, payload}: ItemOf<'visit'>,
  flags: Flag[],
): void {
  arrival.recordIds.push(id);
  arrival.flags = [...new Set([...arrival.flags, ...flags])];
  if (arrival.visit?.leftAt === null) {
    arrival.visit.leftAt = payload.at;
    arrival.durationMin = toMinutes(
      Math.max(0, Date.parse(payload.at) - Date.parse(arrival.at)),
    );
  }
}

function nameOf(
  named: {id: string; name: string}[],
  id: string,
): string | null {
  return named.find(thing => thing.id === id)?.name ?? null;
}
