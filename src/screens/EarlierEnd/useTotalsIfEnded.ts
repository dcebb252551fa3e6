import {
  asIfEndedAt,
  dateIn,
  totalsOn,
  type Journey,
  type Totals,
} from '@dayhaul/core';
import {useAppSelector, useMe} from '../../hooks/useStore';
import {selectJourneys} from '../../redux/selectors';

/** The hours that the open journey's date would have, were it ended at a time. */
export function useTotalsIfEnded(journey: Journey): (at: number) => Totals {
  const {company, standardChanges} = useMe();
  const {timezone} = company;
  const others = useAppSelector(selectJourneys).filter(
    ({journeyId}) => journeyId !== journey.journeyId,
  );
  const date = dateIn(timezone, journey.startedAt);
  return at =>
    totalsOn(date, [...others, asIfEndedAt(journey, at)], {
      timezone,
      standardChanges,
      now: at,
    });
}
