import {movesJourney} from './clock';
import {planEvent} from './planEvent';
import type {Progress} from './progress';
import type {PlannedItem, Tap, TapContext} from './taps';
import {journeysMovingWith, journeysRebootedWith} from './vehicleChanges';

/** A setting of the clock moves the whole day, so its earlier vehicles' journeys each need a record of it. */
export function planClockRecords(
  tap: Tap,
  asked: PlannedItem[],
  context: TapContext,
): PlannedItem[] {
  const {journey: open, journeys} = context;
  if (open === null || tap.type === 'message') {
    return [];
  }
  const recordFor = ({journeyId}: Progress): PlannedItem =>
    planEvent(context, {
      journeyId,
      type: 'clock_set',
      continuedBy: journeyId === open.journeyId ? undefined : open.journeyId,
    });

  const moving = journeysMovingWith(open, journeys, context);
  const wanted = tap.type === 'clock_set' || moving.length > 0;
  const openMoves = wanted && movesJourney(open, context);
  const addsToOpen = asked.some(
    ({payload}) =>
      'journeyId' in payload && payload.journeyId === open.journeyId,
  );
  // The clock may have come up wrong, so a reboot alone is no reason to record it.
  const rebooted =
    openMoves || addsToOpen ? journeysRebootedWith(open, context) : [];
  // The open one goes first, or the server would see the others move onto it.
  return [...(openMoves ? [open] : []), ...moving, ...rebooted].map(recordFor);
}
