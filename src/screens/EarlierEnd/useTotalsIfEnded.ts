import {
  asIfEndedAt,
  dateIn,
  totalsOn,
  type Journey,
  type Totals,
} from '@dayhaul/core';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {
  selectAdjustmentsOf,
  selectCountedJourneysOf,
} from '../../redux/journeySelectors';

/** The hours that the open journey's date would have, were it ended at a time. */
export function useTotalsIfEnded(journey: Journey): (at: number) => Totals {
  const {company, profile, standardChanges} = useMe();
  const {timezone} = company;
  const counted = useAppSelector(state =>
    selectCountedJourneysOf(state, profile.id),
  );
  const adjustments = useAppSelector(state =>
    selectAdjustmentsOf(state, profile.id),
  );
  const date = dateIn(timezone, journey.startedAt);
  return at =>
    totalsOn(
      date,
      counted.map(each =>
        each.journeyId === journey.journeyId ? asIfEndedAt(each, at) : each,
      ),
      {timezone, standardChanges, adjustments, now: at},
    );
}
