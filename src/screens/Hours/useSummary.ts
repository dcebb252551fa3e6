import {
  dateIn,
  datesOfPeriod,
  replayJourneys,
  summarise,
  type DateTotals,
  type Period,
} from '@dayhaul/core';
import {useMemo} from 'react';
import {useSummaryQuery} from '../../api/history';
import {useSession} from '../../context/SessionContext';
import {
  sourcesOf,
  useHeldRecords,
  useRefetchOnNews,
  type Sources,
} from '../../hooks/useHistory';
import {useMe} from '../../hooks/useStore';

/** A period's hours: the server's, except on dates of which this phone knows more. */
export function useSummary(
  driverId: string,
  period: Period,
  date: string,
  now: number,
): {days: DateTotals[]; sources: Sources} {
  const {outbox} = useSession();
  const {company, standardChanges} = useMe();
  const {timezone} = company;
  const dates = datesOfPeriod(period, date);
  const held = useHeldRecords(driverId, dates[0], dates[dates.length - 1]);
  const query = useSummaryQuery({driverId, range: period, date: dates[0]});
  useRefetchOnNews(driverId);

  const journeys = useMemo(
    () => replayJourneys(held.records ?? []),
    [held.records],
  );
  const aheadOfServer = journeys
    .filter(
      ({state, steps}) =>
        state !== 'off' || steps.some(({record}) => outbox.entry(record.id)),
    )
    .map(journey => dateIn(timezone, journey.startedAt));
  const fromServer = held.records && query.currentData?.days;
  const days = summarise(dates, journeys, {timezone, standardChanges, now}).map(
    (own, index) =>
      fromServer && !aheadOfServer.includes(own.date) ? fromServer[index] : own,
  );
  return {days, sources: sourcesOf(held, query)};
}
