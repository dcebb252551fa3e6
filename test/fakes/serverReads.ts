import {
  dateIn,
  datesOfPeriod,
  DEFAULT_WORK_RULE,
  findOpenJourney,
  hasAdjustment,
  isWorkRecord,
  messagesQuery,
  replayJourneys,
  summarise,
  summaryQuery,
  timelineOn,
  toInstant,
  totalsOn,
  type AdjustingMessage,
  type BoardReply,
  type HoursContext,
  type Item,
  type Journey,
  type MeReply,
  type Message,
  type MessagesReply,
  type PhonesReply,
  type SummaryReply,
  type TimelineReply,
  type WorkRecord,
} from '@dayhaul/core';
import {COMPANY, SAM} from './ids';
import type {Request} from './wire';

/** What `GET /me` says besides who is asking. */
export interface Setup extends Omit<
  MeReply,
  'profile' | 'openDay' | 'changesOnly'
> {
  profile?: Partial<MeReply['profile']>;
}

export const DEFAULT_SETUP: Setup = {
  company: {id: COMPANY, name: 'Nordlicht Freight', timezone: 'UTC'},
  workRule: DEFAULT_WORK_RULE,
  standardChanges: [],
  vehicles: [],
  templates: [],
  sites: [],
  removed: {vehicles: [], templates: [], sites: []},
};

/** A request, with all that the server holds for its caller. */
export interface Asked extends Request {
  userId: string;
  items: Item[];
  thread: Message[];
  setup: Setup;
  now: number;
  completeUpTo: number | undefined;
}

/** The fake server's answer to each call that changes nothing, by method and path. */
export const READS: Record<string, (asked: Asked) => object> = {
  'GET /me': readMe,
  'GET /timeline': readTimeline,
  'GET /summary': readSummary,
  'GET /messages': readMessages,
  'GET /phones': readPhones,
  'GET /board': (): BoardReply => ({drivers: []}),
};

function readMe(asked: Asked): MeReply {
  const {userId, setup} = asked;
  const open = findOpenJourney(journeysOf(asked));
  return {
    ...setup,
    profile: {
      id: userId,
      companyId: COMPANY,
      role: userId === SAM ? 'supervisor' : 'driver',
      fullName: 'Ana Silva',
      email: 'ana@example.com',
      active: true,
      ...setup.profile,
    },
    changesOnly: false,
    openDay: recordsOf(open ? [open] : []),
  };
}

function readTimeline(asked: Asked): TimelineReply {
  const {vehicles, sites, templates} = asked.setup;
  const {date} = asked.query;
  const context = contextOf(asked);
  const journeys = journeysOf(asked);
  const counts = (journey: Journey): boolean =>
    dateIn(context.timezone, journey.startedAt) === date;
  const labels = {names: {vehicles, sites, templates}, flags: {}};
  return {
    ...labels,
    adjustments: adjustmentsOn([date], asked),
    arrivedLate: {},
    date,
    entries: timelineOn(date, journeys, {...context, ...labels}),
    totals: totalsOn(date, journeys, context),
    records: recordsOf(journeys.filter(counts)),
    neighbours: recordsOf(journeys.filter(journey => !counts(journey))),
  };
}

function readSummary(asked: Asked): SummaryReply {
  const {range, date} = summaryQuery.required({date: true}).parse(asked.query);
  const dates = datesOfPeriod(range, date);
  const journeys = journeysOf(asked);
  return {
    days: summarise(dates, journeys, contextOf(asked)),
    adjustments: adjustmentsOn(dates, asked),
    records: recordsOf(journeys),
  };
}

function readMessages({query, thread}: Asked): MessagesReply {
  const {before = Infinity, limit} = messagesQuery.parse(query);
  const messages = thread.filter(({position}) => position < Number(before));
  return {messages: messages.slice(-limit), unread: 0};
}

function readPhones({completeUpTo, now, token}: Asked): PhonesReply {
  const caller = {
    id: token,
    model: 'Test phone',
    isCaller: true,
    heardAt: toInstant(now),
    completeUpTo: completeUpTo === undefined ? null : toInstant(completeUpTo),
    waiting: 0,
  };
  return {phones: [caller]};
}

function contextOf({setup, now, thread}: Asked): HoursContext {
  const {company, standardChanges} = setup;
  const adjustments = thread.filter(hasAdjustment);
  return {timezone: company.timezone, standardChanges, adjustments, now};
}

function adjustmentsOn(dates: string[], {thread}: Asked): AdjustingMessage[] {
  return thread
    .filter(hasAdjustment)
    .filter(({adjustment}) => dates.includes(adjustment.date));
}

function journeysOf({items}: Asked): Journey[] {
  return replayJourneys(items.filter(isWorkRecord));
}

function recordsOf(journeys: Journey[]): WorkRecord[] {
  return journeys.flatMap(({steps}) => steps.map(step => step.record));
}
