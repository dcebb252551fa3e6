import {z} from 'zod';

export const LIMITS = {
  itemBytes: 256 * 1024,
  itemDepth: 20,
  photoBytes: 5 * 1024 * 1024,
  messageChars: 2000,
  messagesPerPage: 200,
  noteMinChars: 3,
  noteChars: 200,
  tripNoteChars: 500,
  nameChars: 100,
  plateChars: 20,
  labelChars: 200,
  answerChars: 500,
  checklistItems: 50,
  odometerKm: 9_999_999,
  historyDays: 90,
  adjustmentMin: 99_999,
} as const;

/** Counts as people and PostgreSQL do: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL holds neither NUL nor half a surrogate pair, and neither is text. */
export function storableText(text: string): string {
  if (!/[\0\ud800-\udfff]/.test(text)) {
    return text;
  }
  return text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match =>
      match.length === 2 ? match : '\ufffd',
    );
}

export function textField(maxChars: number): z.ZodString {
  return z
    .string()
    .overwrite(storableText)
    .refine(
      text => text.length <= maxChars || countCharacters(text) <= maxChars,
      `Use at most ${maxChars.toLocaleString('en-US')} characters`,
    );
}

export function requiredText(maxChars: number, whenEmpty: string): z.ZodString {
  return textField(maxChars).trim().min(1, whenEmpty);
}

/** Many JSON writers put null for a field that they leave out. */
export function omissible<Value>(
  field: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return field
    .nullable()
    .transform(value => value ?? undefined)
    .optional();
}

export const idField = z.guid('Must be a UUID').toLowerCase();

const INSTANT_FORMAT = 'Must be an ISO 8601 time in UTC';

export const instantField = z
  .string(INSTANT_FORMAT)
  .overwrite(time => time.replace(/\+00:00$/, 'Z'))
  .check(z.iso.datetime(INSTANT_FORMAT))
  .max(30)
  .regex(/^(19|2\d)/, 'Must be between the years 1900 and 2999');

export const dateField = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .regex(/^(19|2\d)/, 'Must be between the years 1900 and 2999');

const LATITUDE_RANGE = 'Latitude must be between -90 and 90';
const LONGITUDE_RANGE = 'Longitude must be between -180 and 180';
export const latitudeField = z
  .number()
  .min(-90, LATITUDE_RANGE)
  .max(90, LATITUDE_RANGE);
export const longitudeField = z
  .number()
  .min(-180, LONGITUDE_RANGE)
  .max(180, LONGITUDE_RANGE);

export const odometerField = z
  .int('Enter whole kilometres')
  .min(0, 'A reading cannot be negative')
  .max(LIMITS.odometerKm, 'A reading has at most seven digits');

export const plateField = requiredText(LIMITS.plateChars, 'Enter the plate');

export const noteField = textField(LIMITS.noteChars)
  .trim()
  .refine(
    note => countCharacters(note) >= LIMITS.noteMinChars,
    `Write at least ${LIMITS.noteMinChars} characters`,
  );

const PROBLEMS_SHOWN = 5;

/** One line that names each field at fault. */
export function describeProblems(error: z.ZodError): string {
  return error.issues
    .slice(0, PROBLEMS_SHOWN)
    .map(({path, message}) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ');
}
