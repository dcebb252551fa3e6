import {
  replayJourneys,
  timelineOn,
  totalsOn,
  type TimelineEntry,
  type Totals,
} from '@dayhaul/core';
import {useEffect, useMemo} from 'react';
import {useTimelineQuery} from '../../api/history';
import {useSession} from '../../context/SessionContext';
import {
  sourcesOf,
  useHeldRecords,
  useRefetchOnNews,
  type Sources,
} from '../../hooks/useHistory';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {selectNames} from '../../redux/names';
import {namesLearned} from '../../redux/profileSlice';
import {ignoreStorageFailure} from '../../storage/disk';

interface Timeline {
  entries: TimelineEntry[];
  totals: Totals;
  sources: Sources;
}

/** One date of a driver: the phone's records and the server's, merged by id. */
export function useTimeline(
  driverId: string,
  date: string,
  now: number,
): Timeline {
  const {outbox, store, userId} = useSession();
  const me = useMe();
  const names = useAppSelector(selectNames);
  const held = useHeldRecords(driverId, date, date);
  const query = useTimelineQuery({driverId, date});
  const reply = query.currentData;
  useRefetchOnNews(driverId);

  useEffect(() => {
    if (reply && driverId === userId) {
      // A day seen once can then be read offline.
      outbox.adopt(reply.records).catch(ignoreStorageFailure);
    }
  }, [outbox, userId, driverId, reply]);

  useEffect(() => {
    if (reply) {
      store.dispatch(namesLearned(reply.names));
    }
  }, [store, reply]);

  const journeys = useMemo(
    () =>
      held.records
        ? replayJourneys(
            held.records.concat(reply?.records ?? [], reply?.neighbours ?? []),
          )
        : [],
    [held.records, reply],
  );
  const context = {
    now,
    timezone: me.company.timezone,
    standardChanges: me.standardChanges,
    flags: reply?.flags ?? {},
    names,
  };
  return {
    entries: withoutSwitchOvers(timelineOn(date, journeys, context)),
    totals: totalsOn(date, journeys, context),
    sources: sourcesOf(held, query),
  };
}

/** Switching activity passes through `working` in no time, which is one tap and so one row. */
function withoutSwitchOvers(entries: TimelineEntry[]): TimelineEntry[] {
  return entries.filter(
    ({type, at, flags, durationMin, ongoing}, index) =>
      !(
        type === 'working' &&
        at === entries[index + 1]?.at &&
        !durationMin &&
        !ongoing &&
        flags.every(flag => entries[index + 1].flags.includes(flag))
      ),
  );
}
