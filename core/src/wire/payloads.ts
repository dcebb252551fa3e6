import {z} from 'zod';
import {ACTIVITIES} from '../workday/states';
import {
  dateField,
  idField,
  instantField,
  latitudeField,
  LIMITS,
  longitudeField,
  noteField,
  odometerField,
  omissible,
  plateField,
  textField,
} from './fields';
import {openObject} from './unknownFields';

export const BIND_REASONS = [
  'damaged',
  'missing',
  'camera_fault',
  'other',
] as const;
export type BindReason = (typeof BIND_REASONS)[number];

const bindSchema = z.discriminatedUnion('method', [
  // The code's own plate names a truck that the phone's cache does not know yet.
  openObject({
    method: z.literal('qr'),
    vehicleId: idField,
    plate: omissible(plateField),
  }),
  // `vehicleId` is the driver's pick when the typed plate fits several vehicles.
  openObject({
    method: z.literal('manual'),
    plate: plateField,
    reason: z.enum(BIND_REASONS),
    vehicleId: omissible(idField),
  }),
]);
export type Bind = z.infer<typeof bindSchema>;

export const EVENT_TYPES = [
  'start_day',
  'working',
  ...ACTIVITIES,
  'end_day',
  'note_deleted',
  'undo',
  'clock_set',
] as const;

/** Marks a time that the driver gave afterwards, for a day left open. */
const lateEndField = omissible(z.boolean());

/** A checklist that was still due when its day ended. */
const skippedChecklist = openObject({
  templateId: idField,
  name: textField(LIMITS.nameChars),
  tripId: omissible(idField),
});
export type SkippedChecklist = z.infer<typeof skippedChecklist>;

export const eventPayload = openObject({
  journeyId: idField,
  type: z.enum(EVENT_TYPES),
  at: instantField,
  note: textField(LIMITS.noteChars).nullish(),
  noteDeleted: omissible(z.boolean()),
  lat: latitudeField.nullable(),
  lng: longitudeField.nullable(),
  gpsWeak: z.boolean(),
  bind: omissible(bindSchema),
  trip: omissible(openObject({id: idField, startOdometer: odometerField})),
  eventId: omissible(idField),
  undoes: omissible(z.array(idField).min(1).max(2)),
  skipped: omissible(z.array(skippedChecklist)),
  /** On a `clock_set` for a journey that Change vehicle ended: the open one that it moves with. */
  continuedBy: omissible(idField),
  /** On an `end_day` that repeats a refused one: the journey's length, which no setting of the clock changes. */
  lastedMs: omissible(z.int().nonnegative()),
  lateEnd: lateEndField,
})
  .refine(event => event.type !== 'start_day' || event.bind, {
    path: ['bind'],
    error: 'A day starts with a vehicle',
  })
  .refine(event => event.type !== 'note_deleted' || event.eventId, {
    path: ['eventId'],
    error: 'Name the event whose note is deleted',
  })
  .refine(event => event.type !== 'undo' || event.undoes, {
    path: ['undoes'],
    error: 'Name the records that are undone',
  })
  .refine(
    event =>
      event.type !== 'other' ||
      event.noteDeleted ||
      noteField.safeParse(event.note).success,
    {
      path: ['note'],
      error: `"Other" needs a note of ${LIMITS.noteMinChars} to ${LIMITS.noteChars} characters`,
    },
  );
export type EventPayload = z.infer<typeof eventPayload>;

export const tripEndPayload = openObject({
  journeyId: idField,
  tripId: idField,
  at: instantField,
  endOdometer: odometerField,
  startOdometer: omissible(odometerField),
  note: textField(LIMITS.tripNoteChars).nullish(),
  /** The checklists that fell due with it. */
  templateIds: omissible(z.array(idField)),
  lateEnd: lateEndField,
});

const question = {
  key: textField(LIMITS.nameChars).min(1),
  label: textField(LIMITS.labelChars),
};

/** A null value is an optional item left untouched. A photo's value is its id. */
const answerSchema = z.discriminatedUnion('kind', [
  openObject({
    ...question,
    kind: z.literal('yes_no'),
    value: z.boolean().nullable(),
  }),
  openObject({
    ...question,
    kind: z.literal('number'),
    value: z.number().nullable(),
  }),
  openObject({
    ...question,
    kind: z.literal('text'),
    value: textField(LIMITS.answerChars).nullable(),
  }),
  openObject({
    ...question,
    kind: z.literal('photo'),
    value: idField.nullable(),
  }),
]);
export type ChecklistAnswer = z.infer<typeof answerSchema>;

export const checklistPayload = openObject({
  journeyId: idField,
  templateId: idField,
  /** The trip that an end-of-trip checklist is about. Left out, it is the last to have ended. */
  tripId: omissible(idField),
  at: instantField,
  answers: z.array(answerSchema).max(LIMITS.checklistItems),
});

export const visitPayload = openObject({
  journeyId: idField,
  visitId: idField,
  siteId: idField,
  step: z.enum(['arrived', 'left']),
  at: instantField,
  source: z.enum(['geofence', 'manual']),
  /** How far from the site "Arrived" was tapped, if that was outside it. */
  awayM: omissible(z.number().min(0)),
  lateEnd: lateEndField,
});
export type VisitPayload = z.infer<typeof visitPayload>;

/** A change to one date's worked time. Its message's text is the reason. */
export const adjustmentSchema = openObject({
  date: dateField,
  /** Negative to take away. */
  minutes: z
    .int()
    .min(-LIMITS.adjustmentMin)
    .max(LIMITS.adjustmentMin)
    .refine(minutes => minutes !== 0, 'Add or take away at least a minute'),
  /** The date's worked time as the author saw it, before this change. */
  seenWorkedMin: z.int32().min(0),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const messagePayload = openObject({
  driverId: idField,
  body: textField(LIMITS.messageChars),
  photoId: idField.nullish(),
  adjustment: omissible(adjustmentSchema),
})
  .refine(message => message.body.trim() !== '' || message.photoId, {
    path: ['body'],
    error: 'Write a message or add a photo',
  })
  .refine(message => message.body.trim() !== '' || !message.adjustment, {
    path: ['body'],
    error: 'Give the reason for the adjustment',
  });
