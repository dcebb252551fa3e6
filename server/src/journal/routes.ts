import {
  dateIn,
  datesOfPeriod,
  fingerprintOf,
  hasArrivedLate,
  recordsOf,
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
} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {allow, driverInReach, queryOf} from '../http/access';
import type {Services} from '../services';
import {readNames} from './names';
import {
  allFlags,
  readDates,
  readHoursContext,
  readOpenJourney,
} from './records';

export function journalRoutes(app: FastifyInstance, services: Services): void {
  const {db} = services;
  const member = allow('member');

  app.get('/timeline', member, async (request): Promise<TimelineReply> => {
    const {caller} = request;
    const query = timelineQuery.parse(queryOf(request));
    const driverId = await driverInReach(db, caller, query.driverId);
    const context = await readHoursContext(services, caller.companyId);
    const {timezone} = context;
    const today = dateIn(timezone, context.now);
    const {date = today, type, held = []} = query;

    const stored = await readDates(db, driverId, timezone, date, date);
    // A night shift runs into today even when it has no record after midnight.
    const open = date === today ? await readOpenJourney(db, driverId) : [];
    const journeys = replayJourneys([...stored.map(({item}) => item), ...open]);
    const wanted = notAmong(held, journeys);
    const counts = (journey: Journey): boolean =>
      dateIn(timezone, journey.startedAt) === date;
    const names = await readNames(
      db,
      caller.companyId,
      startOfDate(timezone, date),
      journeys.filter(counts).flatMap(recordsOf),
    );
    const flags = Object.fromEntries(
      stored
        .map(record => [record.item.id, allFlags(record)] as const)
        .filter(([, found]) => found.length > 0),
    );
    return {
      date,
      entries: timelineOn(date, journeys, {...context, names, flags}).filter(
        entry =>
          (!type || entry.type === type) &&
          wanted.some(({journeyId}) => journeyId === entry.journeyId),
      ),
      totals: totalsOn(date, journeys, context),
      records: wanted.filter(counts).flatMap(recordsOf),
      neighbours: wanted.filter(each => !counts(each)).flatMap(recordsOf),
      flags,
      arrivedLate: Object.fromEntries(
        stored
          .filter(({item, receivedAt}) =>
            hasArrivedLate(item.createdAt, receivedAt),
          )
          .map(({item, receivedAt}) => [item.id, receivedAt]),
      ),
      names,
    };
  });

  app.get('/summary', member, async (request): Promise<SummaryReply> => {
    const {caller} = request;
    const {range, date, driverId, held} = summaryQuery.parse(queryOf(request));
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
    return {
      days: summarise(dates, journeys, context),
      records: held && notAmong(held, journeys).flatMap(recordsOf),
    };
  });
}

function notAmong(fingerprints: string[], journeys: Journey[]): Journey[] {
  return journeys.filter(
    journey => !fingerprints.includes(fingerprintOf(recordsOf(journey))),
  );
}
