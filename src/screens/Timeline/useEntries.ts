import {timelineOn, type TimelineEntry} from '@dayhaul/core';
import {useAppSelector, useMe} from '../../hooks/useStore';
import type {HistoryReply, HistoryRequest} from '../../redux/history';
import {selectJourneysOf} from '../../redux/journeySelectors';
import {selectNames} from '../../redux/names';

/** The rows of one date of a driver. */
export function useEntries(
  {driverId, date}: HistoryRequest,
  reply: HistoryReply | undefined,
  now: number,
): TimelineEntry[] {
  const {timezone} = useMe().company;
  const journeys = useAppSelector(state => selectJourneysOf(state, driverId));
  const names = useAppSelector(selectNames);
  const flags = reply?.flags ?? {};
  return withoutSwitchOvers(
    timelineOn(date, journeys, {now, timezone, flags, names}),
  );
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
