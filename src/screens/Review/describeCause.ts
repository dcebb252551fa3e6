import {
  boundVehicle,
  OPEN_DAY_CAUSES,
  toMinutes,
  type FlaggedReview,
  type Item,
  type Names,
} from '@dayhaul/core';
import {i18n} from '../../i18n';
import {formatKm, formatMinutes} from '../../i18n/format';

interface CauseWords {
  label: string;
  /** By how much, where that is known. */
  amount: string | null;
  why: string;
}

/** `vehicles` are those in use now. */
export function describeCause(
  review: FlaggedReview,
  vehicles: Names['vehicles'],
  now: number,
): CauseWords {
  const [cause] = review.flags;
  const isKnown = ({kind, payload}: Item): boolean =>
    Boolean(
      kind === 'event' && payload.bind && boundVehicle(payload.bind, vehicles),
    );
  const addedSince =
    cause === 'unverified_plate' &&
    [review.item, ...review.earlier].every(isKnown);
  return {
    label: i18n.t(addedSince ? 'common.plateAdded' : `common.flag.${cause}`),
    amount: describeOpenDay(review, now) ?? describeAmount(review),
    why: addedSince
      ? i18n.t('review.plateAdded')
      : i18n.t(`review.why.${cause}`),
  };
}

function describeOpenDay(
  {flags, item}: FlaggedReview,
  now: number,
): string | null {
  const minutes = toMinutes(now - Date.parse(item.createdAt));
  return minutes > 0 && OPEN_DAY_CAUSES.some(cause => flags.includes(cause))
    ? i18n.t('review.openFor', {amount: formatMinutes(minutes)})
    : null;
}

function describeAmount({
  flags: [cause],
  amount,
}: FlaggedReview): string | null {
  if (!amount) {
    return null;
  }
  const format = cause === 'odometer' ? formatKm : formatMinutes;
  // With no words of its own for the cause, i18next falls back on the plain ones.
  return i18n.t(amount > 0 ? 'review.amount.plus' : 'review.amount.minus', {
    context: cause,
    amount: format(Math.abs(amount)),
  });
}
