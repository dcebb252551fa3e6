import type {BoardDriver} from '@dayhaul/core';
import {i18n} from '../../i18n';
import {formatMoment} from '../../i18n/format';
import {describeCompleteness} from '../Phones/describeCompleteness';

/** In the order that a screen reader says them. Null where there is nothing to say. */
interface DriverWords {
  deactivated: string | null;
  state: string;
  plate: string | null;
  toReview: string | null;
  unread: string | null;
  lastUnread: string | null;
  updated: string;
  completeness: string | null;
}

export function describeDriver(
  driver: BoardDriver,
  timezone: string,
  now: number,
): DriverWords {
  const {since, updatedAt, needsReview, lastUnread, completeness} = driver;
  const state = i18n.t(`common.state.${driver.state}`);
  const at = (time: string): string => formatMoment(time, timezone, now);
  return {
    deactivated: driver.active ? null : i18n.t('board.deactivated'),
    state: since ? i18n.t('board.stateSince', {state, time: at(since)}) : state,
    plate: driver.plate,
    toReview:
      needsReview > 0 ? i18n.t('board.toReview', {count: needsReview}) : null,
    unread: lastUnread && i18n.t('board.unread', {count: driver.unread}),
    lastUnread: lastUnread && (lastUnread.body || i18n.t('photos.photo')),
    updated: updatedAt
      ? i18n.t('board.updated', {time: at(updatedAt)})
      : i18n.t('board.noRecords'),
    completeness:
      completeness && describeCompleteness(completeness, timezone, now),
  };
}
