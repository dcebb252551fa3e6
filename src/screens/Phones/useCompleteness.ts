import {
  completenessOf,
  dateIn,
  mayBeIncomplete,
  type Completeness,
} from '@dayhaul/core';
import {useIsFocused} from '@react-navigation/native';
import {phonesApi} from '../../api/phones';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {selectOutboxStatus} from '../../redux/selectors';
import type {WatchedDriver} from '../routes';

const UNKNOWN: Completeness = {upTo: null, waiting: 0};

export interface CompletenessView {
  /** Null when no phone can hold more, and until the server has said. */
  completeness: Completeness | null;
  /** Whether a phone other than this one may hold more of the date. */
  isInDoubt(date: string): boolean;
}

/** Of a driver whom a supervisor has opened, or else of the user. */
export function useCompleteness(
  driver: WatchedDriver | undefined,
  now: number,
): CompletenessView {
  const {profile, company} = useMe();
  const driverId = driver?.driverId ?? profile.id;
  const checking = useAppSelector(state => selectOutboxStatus(state).checking);
  const query = phonesApi.endpoints.phones;
  query.useQuerySubscription(driverId, {
    // The user's own check changes the answer, so it is asked for after each.
    skip: !useIsFocused() || (checking && !driver),
    refetchOnMountOrArgChange: true,
  });
  const {currentData: phones, error} = query.useQueryState(driverId);
  const ifUnanswered = driver && error ? UNKNOWN : null;
  const elsewhere = phones
    ? completenessOf(phones.filter(phone => !phone.isCaller))
    : ifUnanswered;
  return {
    completeness: phones ? completenessOf(phones) : ifUnanswered,
    isInDoubt: date =>
      date <= dateIn(company.timezone, now) &&
      mayBeIncomplete(date, elsewhere, company.timezone),
  };
}
