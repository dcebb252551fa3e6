import {
  dateIn,
  datesOfPeriod,
  replayJourneys,
  startOfDate,
  summarise,
  summaryQuery,
  timelineOn,
  timelineQuery,
  totalsOn,
  type Journey,
  type SummaryReply,
  type TimelineReply,
  type WorkRecord,
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {allow, driverInReach, queryOf} from '../http/access';
import type {Services} from '../services';
import {readNames} from './names';
import {allFlags, readDates, readHoursContext} from './records';

export function journalRoutes(app: FastifyInstance, services: Services): void {
  const {db} = services;
  const member = allow('member');

  app.get('/timeline', member, async (request): Promise<TimelineReply> => {
    const {caller} = request;
    const query = timelineQuery.parse(queryOf(request));
    const driverId = await driverInReach(db, caller, query.driverId);
    const context = await readHoursContext(services, caller.companyId);
    const {timezone} = context;
    const {date = dateIn(timezone, context.now), type} = query;

    const stored = await readDates(db, driverId, timezone, date, date);
    const journeys = replayJourneys(stored.map(record => record.item));
    const counts = (journey: Journey): boolean =>
      dateIn(timezone, journey.startedAt) === date;
    const records = recordsOf(journeys.filter(counts));
    const names = await readNames(
      db,
      caller.companyId,
      startOfDate(timezone, date),
      records,
    );
    const flags = Object.fromEntries(
      stored
        .map(record => [record.item.id, allFlags(record)] as const)
        .filter(([, found]) => found.length > 0),
    );
    return {
      date,
      entries: timelineOn(date, journeys, {...context, names, flags}).filter(
        entry => !type || entry.type === type,
      ),
      totals: totalsOn(date, journeys, context),
      records,
      neighbours: recordsOf(journeys.filter(journey => !counts(journey))),
      flags,
      names,
    };
  });

  app.get('/summary', member, async (request): Promise<SummaryReply> => {
    const {caller} = request;
    const {range, date, driverId} = summaryQuery.parse(queryOf(request));
    const context = await readHoursContext(services, caller.companyId);
    const dates = datesOfPeriod(
      range,
      date ?? dateIn(context.timezone, context.now),
    );
    const stored = await readDates(
      db,
      await driverInReach(db, caller, driverId),
      context.timezone,
      dates[0],
      dates[dates.length - 1],
    );
    const journeys = replayJourneys(stored.map(record => record.item));
    return {days: summarise(dates, journeys, context)};
  });
}

function recordsOf(journeys: Journey[]): WorkRecord[] {
  return journeys.flatMap(journey => journey.steps.map(step => step.record));
}
