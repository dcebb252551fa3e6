import type {Adjustment, Message} from '@dayhaul/core';
import {i18n} from '.';
import {formatDate, formatMinutes} from './format';

export function describeAdjustment({date, minutes}: Adjustment): string {
  return i18n.t(minutes > 0 ? 'adjustment.added' : 'adjustment.takenAway', {
    duration: formatMinutes(Math.abs(minutes)),
    date: formatDate(date),
  });
}

/** A message's text, after its adjustment if it has one. */
export function describeMessage({
  body,
  adjustment,
}: Pick<Message, 'body' | 'adjustment'>): string {
  return adjustment
    ? i18n.t('adjustment.withReason', {
        change: describeAdjustment(adjustment),
        reason: body,
      })
    : body;
}
