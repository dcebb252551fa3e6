import {
  asIfEndedAt,
  dateIn,
  totalsOn,
  type Journey,
  type Totals,
} from '@dayhaul/core';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {selectAdjustmentsOf} from '../../redux/journeySelectors';
import {selectJourneys} from '../../redux/selectors';

/** The hours that the open journey's date would have, were it ended at a time. */
export function useTotalsIfEnded(journey: Journey): (at: number) => Totals {
  const {company, profile, standardChanges} = useMe();
  const {timezone} = company;
  const others = useAppSelector(selectJourneys).filter(
    ({journeyId}) => journeyId !== journey.journeyId,
  );
  const adjustments = useAppSelector(state =>
    selectAdjustmentsOf(state, profile.id),
  );
  const date = dateIn(timezone, journey.startedAt);
  return at =>
    totalsOn(date, [...others, asIfEndedAt(journey, at)], {
      timezone,
      standardChanges,
      adjustments,
      now: at,
    });
}
