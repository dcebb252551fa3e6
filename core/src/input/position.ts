import {z} from 'zod';
import type {Position} from '../geofence';
import {latitudeField, longitudeField} from '../wire/fields';
import {coordinatesInLink, findMapLink} from './mapLinks';
import {plainDigits} from './numbers';

const MAX_CHARS = 2000;
const NOT_A_POSITION = 'Enter latitude and longitude, like 52.5200, 13.4050';

const positionSchema = z.object({lat: latitudeField, lng: longitudeField});

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;

/** Each cuts a position in two: at its letters, before the second degrees, or between two numbers. */
const HALVES = [
  /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/,
  /^([^NSEW]+[NSEW])([^NSEW]+[NSEW]?)$/,
  new RegExp(`^([^°]+°[^°]*?)[ ,;/]+([+-]?${NUMBER} ?°.*)$`),
  new RegExp(`^([+-]?${NUMBER})[ ,;/]+([+-]?${NUMBER} ?[EW]?)$`),
];
// "52,5200" is one coordinate with a decimal comma, not two.
const LONE_NUMBER = /^[+-]?\d+(,\d+){1,2}$/;
/** Captures the sign, degrees, minutes and seconds. */
const ANGLE = new RegExp(
  `^([+-]?)(${NUMBER})(?:(?: ?° ?|[ :])(?:(${NUMBER})(?:(?: ?' ?|[ :])(?:(${NUMBER}) ?"?)?)?)?)?$`,
);

/** Its message is for the user. */
class Unreadable extends Error {}

/** Latitude and longitude as people and maps write them: in decimals, in degrees and minutes, or in a link. */
export const typedPosition = z
  .string()
  .max(MAX_CHARS, NOT_A_POSITION)
  .transform((typed, context): Position => {
    try {
      return readPosition(typed);
    } catch (error) {
      if (!(error instanceof Unreadable)) {
        throw error;
      }
      context.addIssue(error.message);
      return z.NEVER;
    }
  });

function readPosition(typed: string): Position {
  const link = findMapLink(typed);
  const coordinates = link ? coordinatesInLink(link) : typed;
  if (coordinates === undefined) {
    throw new Unreadable(
      "This link does not hold a place's coordinates. Open it, and copy them from the map",
    );
  }
  const [lat, lng] = splitPosition(plainMarks(coordinates)).map(readAngle);
  const problem = positionSchema.safeParse({lat, lng}).error?.issues[0];
  if (problem) {
    throw new Unreadable(problem.message);
  }
  return {lat, lng};
}

/** Keyboards curl the quotes, and offer other rings for the degree sign. */
function plainMarks(typed: string): string {
  const marked = typed
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”„″]|''/g, '"');
  return plainDigits(marked)
    .toUpperCase()
    .replace(/[()[\]\s]+/g, ' ')
    .replace(/^ ?LAT[A-Z]*[:= ]*(.*?)L(?:ON|NG)[A-Z]*[:= ]*/, '$1 ')
    .replace(/NORTH|SOUTH|EAST|WEST/g, word => word[0])
    .trim();
}

/** Gives the latitude's text first, also where letters put it second. */
function splitPosition(text: string): string[] {
  const letters = text.replace(/[^A-Z]/g, '');
  if (/^([NS]O|O[NS])$/.test(letters)) {
    throw new Unreadable(
      'O is east in some languages and west in others. Type E or W',
    );
  }
  const halves = HALVES.map(pattern => pattern.exec(text)?.slice(1)).find(
    Boolean,
  );
  if (
    !halves ||
    LONE_NUMBER.test(text) ||
    !/^([NS]?[EW]?|[EW][NS])$/.test(letters)
  ) {
    throw new Unreadable(NOT_A_POSITION);
  }
  return /[EW]/.test(halves[0]) || /[NS]/.test(halves[1])
    ? halves.reverse()
    : halves;
}

function readAngle(half: string): number {
  const match = ANGLE.exec(half.replace(/^[NSEW ,;/]+|[NSEW ,;/]+$/g, ''));
  if (!match || (match[1] === '-' && /[NE]/.test(half))) {
    throw new Unreadable(NOT_A_POSITION);
  }
  const parts = match
    .slice(2)
    .filter(Boolean)
    .map(part => Number(part.replace(',', '.')));
  if (!parts.slice(0, -1).every(Number.isInteger)) {
    throw new Unreadable(NOT_A_POSITION);
  }
  const [degrees, minutes = 0, seconds = 0] = parts;
  // Maps round 59.96 seconds up to 60.0.
  if (minutes >= 60 || seconds > 60) {
    throw new Unreadable(`${minutes >= 60 ? 'Minutes' : 'Seconds'} stop at 59`);
  }
  const size = degrees + minutes / 60 + seconds / 3600;
  return /[-SW]/.test(half) ? -size : size;
}

/** Five decimals place a point to about a metre. */
export function formatPosition({lat, lng}: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
