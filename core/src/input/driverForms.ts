import {z} from 'zod';
import {plateKey} from '../vehicles';
import type {ChecklistItem} from '../wire/company';
import {
  idField,
  LIMITS,
  noteField,
  odometerField,
  plateField,
  textField,
} from '../wire/fields';
import {
  BIND_REASONS,
  checklistPayload,
  type ChecklistAnswer,
} from '../wire/payloads';
import {typedDecimal, typedWholeNumber} from './numbers';

export const typedOdometer = typedWholeNumber(
  'km',
  'Enter the odometer in whole kilometres',
).pipe(odometerField);

export const manualBindForm = z.object({
  plate: plateField.refine(plateKey, "Enter the plate's letters and digits"),
  reason: z.enum(BIND_REASONS, 'Choose a reason'),
});

export const noteForm = z.object({note: noteField});

export const tripStartForm = z.object({startOdometer: typedOdometer});

export const tripEndForm = z
  .object({
    startOdometer: typedOdometer,
    endOdometer: typedOdometer,
    note: textField(LIMITS.tripNoteChars).trim(),
  })
  .superRefine(({startOdometer, endOdometer}, context) => {
    if (context.issues.length === 0 && endOdometer < startOdometer) {
      context.addIssue({
        code: 'custom',
        path: ['endOdometer'],
        message: `The odometer cannot be below the start reading of ${startOdometer.toLocaleString('en-US')} km`,
      });
    }
  });

/** What a checklist field holds while it is filled in: null until touched. */
export type TypedAnswer = string | boolean | null;

const ANSWER_READERS = {
  yes_no: z.boolean(),
  number: typedDecimal,
  text: textField(LIMITS.answerChars).trim(),
  photo: idField,
};

const WHEN_MISSING = {
  yes_no: 'Choose yes or no',
  number: 'Enter a number',
  text: 'Write an answer',
  photo: 'Add a photo',
};

/** The form for a template: one typed answer for each item, in the template's order. */
export function checklistForm(
  items: readonly ChecklistItem[],
): z.ZodType<{answers: ChecklistAnswer[]}, {answers: TypedAnswer[]}> {
  const answers = z
    .array(z.union([z.string(), z.boolean(), z.null()]))
    .transform((typedAnswers, context): unknown =>
      items.map(({key, label, kind, required}, index) => {
        const typed = typedAnswers[index] ?? '';
        const read =
          String(typed).trim() === ''
            ? null
            : ANSWER_READERS[kind].safeParse(typed);
        const problem = read
          ? read.error?.issues[0].message
          : required && `${WHEN_MISSING[kind]} for "${label}"`;
        if (problem) {
          context.addIssue({code: 'custom', path: [index], message: problem});
        }
        return {key, label, kind, value: read?.data ?? null};
      }),
    );
  return z.object({answers: answers.pipe(checklistPayload.shape.answers)});
}
