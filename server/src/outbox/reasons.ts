import {LIMITS} from '@dayhaul/core';
import {ZodError} from 'zod';
import {ApiError, invalid} from '../http/errors';

/** In a driver's words, by the field at fault. The first that fits is given. */
const REASONS: [fields: PropertyKey[], reason: string][] = [
  [
    ['v', 'kind', 'type'],
    'The server does not know this kind of record. It may need an update.',
  ],
  [
    ['body'],
    `The message is empty or over ${LIMITS.messageChars.toLocaleString('en-US')} characters long.`,
  ],
  [['note'], 'The note is too short or too long.'],
  [['answers'], 'An answer in the checklist is too long or could not be read.'],
  [['bind'], 'The vehicle or its plate could not be read.'],
  [
    ['trip', 'startOdometer', 'endOdometer'],
    'The odometer reading could not be read.',
  ],
  [
    ['at', 'createdAt', 'sentAt'],
    'The phone’s date and time could not be read.',
  ],
  [['lat', 'lng'], 'The phone’s position could not be read.'],
  [['journeyId'], 'The record does not say which workday it belongs to.'],
];
const DAMAGED = 'Part of the record is missing or damaged.';

/** For what is not JSON, or not an item. The message is for the driver, and `fields` for whoever wrote the client. */
export function malformed(error: unknown): ApiError {
  if (!(error instanceof ZodError)) {
    return new ApiError(400, 'invalid', DAMAGED);
  }
  const {fields} = invalid(error).body;
  const atFault = error.issues.map(({path}) =>
    path[0] === 'payload' ? path[1] : path[0],
  );
  const [, reason = DAMAGED] =
    REASONS.find(([names]) => names.some(name => atFault.includes(name))) ?? [];
  return new ApiError(400, 'invalid', reason, fields);
}
