import {z} from 'zod';
import {LIMITS, requiredText} from '../wire/fields';
import {typedWholeNumber} from './numbers';

export const ADJUSTMENT_DIRECTIONS = ['add', 'take_away'] as const;

export interface TypedAdjustment {
  direction: (typeof ADJUSTMENT_DIRECTIONS)[number];
  minutes: string;
  reason: string;
}

/** `workedMin` is the date's total so far, or null if unknown. The minutes come out negative when they are taken away. */
export function adjustmentForm(
  workedMin: number | null,
): z.ZodType<{minutes: number; reason: string}, TypedAdjustment> {
  return z
    .object({
      direction: z.enum(ADJUSTMENT_DIRECTIONS),
      minutes: typedWholeNumber('min', 'Enter whole minutes, like 90').pipe(
        z
          .number()
          .min(1, 'Enter at least 1 minute')
          .max(LIMITS.adjustmentMin, 'Use at most five digits'),
      ),
      reason: requiredText(LIMITS.messageChars, 'Give the driver the reason'),
    })
    .transform(({direction, minutes, reason}, context) => {
      if (direction === 'take_away' && minutes > (workedMin ?? 0)) {
        context.addIssue({
          code: 'custom',
          path: ['minutes'],
          message:
            workedMin === null
              ? 'Time can be taken away once this date has loaded'
              : `This date has only ${workedMin} min to take away`,
        });
      }
      return {minutes: direction === 'add' ? minutes : -minutes, reason};
    });
}
