import {
  completenessOf,
  dateIn,
  mayBeIncomplete,
  type Completeness,
} from '@dayhaul/core';
import {useIsFocused} from '@react-navigation/native';
import {phonesApi} from '../../api/phones';
import {useMe} from '../../hooks/useStore';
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
  const query = phonesApi.endpoints.phones;
  query.useQuerySubscription(driverId, {
    skip: !useIsFocused(),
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
