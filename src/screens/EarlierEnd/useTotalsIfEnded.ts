import {dateIn, type Journey, type Totals} from '@dayhaul/core';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {selectTotalsOf} from '../../redux/journeySelectors';

/** The hours that the open journey's date would have, were it ended at a time. */
export function useTotalsIfEnded(journey: Journey): (at: number) => Totals {
  const {company, profile} = useMe();
  const totalsOf = useAppSelector(state => selectTotalsOf(state, profile.id));
  const date = dateIn(company.timezone, journey.startedAt);
  return at => totalsOf([date], at, {endOf: journey.journeyId})[0];
}
