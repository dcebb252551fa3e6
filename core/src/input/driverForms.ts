import {z} from 'zod';
import {plateKey, vehiclesMatching} from '../vehicles';
import type {ChecklistItem, Vehicle} from '../wire/company';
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
  type Bind,
  type BindReason,
  type ChecklistAnswer,
} from '../wire/payloads';
import {typedDecimal, typedWholeNumber} from './numbers';

export const typedOdometer = typedWholeNumber(
  'km',
  'Enter the odometer in whole kilometres',
).pipe(odometerField);

export interface TypedBind {
  plate: string;
  reason: BindReason;
  /** The driver's pick, when the plate fits several vehicles. */
  vehicleId?: string;
}

/** A plate that fits none of the vehicles is allowed: the server flags it. */
export function manualBindForm(
  vehicles: readonly Vehicle[],
): z.ZodType<Bind, TypedBind> {
  return z
    .object({
      plate: plateField.refine(
        plateKey,
        "Enter the plate's letters and digits",
      ),
      reason: z.enum(BIND_REASONS, 'Choose a reason'),
      vehicleId: z.string().optional(),
    })
    .transform(({plate, reason, vehicleId}, context): Bind => {
      const matches = vehiclesMatching(plate, vehicles);
      const vehicle =
        matches.length > 1
          ? matches.find(({id}) => id === vehicleId)
          : matches.at(0);
      if (matches.length > 1 && !vehicle) {
        context.addIssue({
          code: 'custom',
          path: ['vehicleId'],
          message: 'Choose your vehicle',
        });
      }
      return {
        method: 'manual',
        plate: vehicle?.plate ?? plate,
        reason,
        vehicleId: vehicle?.id,
      };
    });
}

export const noteForm = z.object({note: noteField});

export const tripStartForm = z.object({startOdometer: typedOdometer});

export function belowStart(startOdometer: number): string {
  return `The odometer cannot be below the start reading of ${startOdometer.toLocaleString('en-US')} km`;
}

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
        message: belowStart(startOdometer),
      });
    }
  });

/** What a checklist field holds while it is filled in: null until touched. */
export type TypedAnswer = string | boolean | null;

/** "No" and 0 are answers; an untouched or blank item is not. */
export function isAnswered(typed: TypedAnswer | undefined): boolean {
  return String(typed ?? '').trim() !== '';
}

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
        const typed = typedAnswers[index];
        const read = isAnswered(typed)
          ? ANSWER_READERS[kind].safeParse(typed)
          : null;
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
