import type {Stay} from '@dayhaul/core';
import {i18n} from '../../i18n';
import {formatTime} from '../../i18n/format';

/** A late end closes a later visit at the time of its arrival, though nobody left then. */
export function hasOnlyArrival({
  afterEnd,
  arrivedAt,
  leftAt,
}: Pick<Stay, 'afterEnd' | 'arrivedAt' | 'leftAt'>): boolean {
  return afterEnd && (leftAt ?? arrivedAt) === arrivedAt;
}

export function describeTimes(stay: Stay, timezone: string): string {
  const from = formatTime(stay.arrivedAt, timezone);
  if (hasOnlyArrival(stay)) {
    return from;
  }
  return stay.leftAt
    ? i18n.t('visits.stay', {from, to: formatTime(stay.leftAt, timezone)})
    : i18n.t('visits.stayOpen', {from});
}

/** How a stay's arrival and departure were recorded. */
export function describeSources({
  source,
  leftSource = source,
}: Pick<Stay, 'source' | 'leftSource'>): string {
  return i18n.t(`visits.sources.${source}.${leftSource}`);
}

export function inKm(metres: number): number {
  return Math.round(metres / 100) / 10;
}
