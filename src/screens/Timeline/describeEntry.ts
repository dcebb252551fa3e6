import {formatPosition, type TimelineEntry} from '@dayhaul/core';
import {i18n} from '../../i18n';
import {formatKm, formatMinutes, formatMoment} from '../../i18n/format';
import {describeSources, hasOnlyArrival} from '../Visits/describeStay';

interface EntryWords {
  title: string;
  summary: string;
  duration: string | null;
  /** Short details for the line below. */
  facts: string[];
}

export function describeEntry(
  entry: TimelineEntry,
  timezone: string,
): EntryWords {
  const {type, note, trip, checklist, visit, siteName, plate} = entry;
  return {
    title: i18n.t(`common.entryType.${type}`),
    summary: [
      trip && describeDistance(trip),
      checklist?.name,
      visit && siteName,
      note,
    ]
      .filter(Boolean)
      .join('\n'),
    duration: describeDuration(entry),
    facts: circumstancesOf(entry, timezone).concat(plate ?? []),
  };
}

function describeDuration({
  type,
  durationMin,
  ongoing,
}: TimelineEntry): string | null {
  // These two name a moment, so their time is that of the work that follows.
  const leadsToWork = type === 'start_day' || type === 'trip_end';
  if (durationMin === null || (leadsToWork && durationMin === 0)) {
    return null;
  }
  const length = formatMinutes(durationMin);
  const duration = ongoing
    ? i18n.t('history.timeline.soFar', {duration: length})
    : length;
  return leadsToWork
    ? i18n.t('history.timeline.thenWorking', {duration})
    : duration;
}

function describeDistance({
  startOdometer: start,
  endOdometer: end,
}: NonNullable<TimelineEntry['trip']>): string {
  return start === null || end < start
    ? i18n.t('history.timeline.odometer', {reading: formatKm(end)})
    : i18n.t('history.timeline.trip', {
        distance: formatKm(end - start),
        start,
        end,
      });
}

function circumstancesOf(
  {at, trip, visit, position, siteName, afterEnd}: TimelineEntry,
  timezone: string,
): string[] {
  const timeOf = (time: number | string): {time: string} => ({
    time: formatMoment(time, timezone, Date.parse(at)),
  });
  if (visit) {
    const stay = {
      afterEnd: Boolean(afterEnd),
      arrivedAt: Date.parse(at),
      leftAt: Date.parse(visit.leftAt ?? at),
    };
    if (hasOnlyArrival(stay)) {
      return [describeSources({source: visit.source})];
    }
    return [
      visit.leftAt
        ? i18n.t('history.timeline.left', timeOf(visit.leftAt))
        : i18n.t('history.timeline.stillThere'),
      describeSources(visit),
    ];
  }
  if (trip?.startedAt) {
    return [i18n.t('history.timeline.tripSince', timeOf(trip.startedAt))];
  }
  if (position === null) {
    return [i18n.t('history.timeline.noGps')];
  }
  return position ? [siteName ?? formatPosition(position)] : [];
}
