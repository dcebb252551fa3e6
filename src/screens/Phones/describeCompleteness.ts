import type {Completeness} from '@dayhaul/core';
import {i18n} from '../../i18n';
import {formatMoment} from '../../i18n/format';

export function describeCompleteness(
  {upTo, waiting}: Completeness,
  timezone: string,
  now: number,
): string {
  const state = upTo
    ? i18n.t('phones.completeUpTo', {time: formatMoment(upTo, timezone, now)})
    : i18n.t('phones.unknown');
  return waiting > 0
    ? `${state} · ${i18n.t('phones.waiting', {count: waiting})}`
    : state;
}
