import {
  dateIn,
  datesOfPeriod,
  fingerprintOf,
  hasArrivedLate,
  minutesUnseenBy,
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
import {readAdjustments} from '../chat/messages';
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
  const {db, now} = services;
  const member = allow('member');

  app.get('/timeline', member, async (request): Promise<TimelineReply> => {
    const {caller} = request;
    const query = timelineQuery.parse(queryOf(request));
    const driverId = await driverInReach(db, caller, query.driverId);
    const context = await readHoursContext(db, caller.companyId, now());
    const {timezone} = context;
    const today = dateIn(timezone, context.now);
    const {date = today, type, held = []} = query;

    const stored = await readDates(db, driverId, timezone, date, date);
    // A night shift runs into today even when it has no record after midnight.
    const open = date === today ? await readOpenJourney(db, driverId) : [];
    const journeys = replayJourneys([...stored.map(({item}) => item), ...open]);
    const adjustments = await readAdjustments(db, driverId, [date]);
    const adjusted = {...context, adjustments};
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
    for (const message of adjustments) {
      if (minutesUnseenBy(message, journeys, adjusted)) {
        flags[message.id] = ['adjustment_outdated'];
      }
    }
    return {
      date,
      entries: timelineOn(date, journeys, {...context, names, flags}).filter(
        entry =>
          (!type || entry.type === type) &&
          wanted.some(({journeyId}) => journeyId === entry.journeyId),
      ),
      totals: totalsOn(date, journeys, adjusted),
      records: wanted.filter(counts).flatMap(recordsOf),
      neighbours: wanted.filter(each => !counts(each)).flatMap(recordsOf),
      adjustments,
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
    const {range, date, held, ...query} = summaryQuery.parse(queryOf(request));
    const driverId = await driverInReach(db, caller, query.driverId);
    const context = await readHoursContext(db, caller.companyId, now());
    const dates = datesOfPeriod(
      range,
      date ?? dateIn(context.timezone, context.now),
    );
    const stored = await readDates(
      db,
      driverId,
      context.timezone,
      dates[0],
      dates[dates.length - 1],
    );
    const journeys = replayJourneys(stored.map(record => record.item));
    const adjustments = await readAdjustments(db, driverId, dates);
    return {
      days: summarise(dates, journeys, {...context, adjustments}),
      adjustments,
      records: held && notAmong(held, journeys).flatMap(recordsOf),
    };
  });
}

function notAmong(fingerprints: string[], journeys: Journey[]): Journey[] {
  return journeys.filter(
    journey => !fingerprints.includes(fingerprintOf(recordsOf(journey))),
  );
}
