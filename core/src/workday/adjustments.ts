import type {AdjustingMessage} from '../wire/chat';
import {totalsOn, type HoursContext} from './hours';
import type {Journey} from './replay';

/**
 * By how many minutes the total under an adjustment differs from the one that its author
 * saw. `adjustments` are in the order written, and those after it are left out: each answers
 * for itself. Null while the date is still counting, since its total changes by the minute.
 */
export function minutesUnseenBy(
  message: AdjustingMessage,
  journeys: readonly Journey[],
  context: HoursContext & {adjustments: readonly AdjustingMessage[]},
): number | null {
  const {date, seenWorkedMin} = message.adjustment;
  const {adjustments} = context;
  const {workedMin, open} = totalsOn(date, journeys, {
    ...context,
    adjustments: adjustments.slice(0, adjustments.indexOf(message)),
  });
  return open === 'counting' ? null : workedMin - seenWorkedMin;
}
