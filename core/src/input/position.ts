import {z} from 'zod';
import type {Position} from '../geofence';
import {latitudeField, longitudeField} from '../wire/fields';
import {plainDigits} from './numbers';

const positionSchema = z.object({lat: latitudeField, lng: longitudeField});

/** Captures the sign, degrees, minutes, seconds and hemisphere. */
function anglePattern(decimalMark: string, hemispheres: string): string {
  const number = `(\\d+(?:${decimalMark}\\d+)?)`;
  return `([+-]?)${number}(?: ?°(?: ?${number}['′](?: ?${number}(?:"|''|′′))?)?)?(?: ?([${hemispheres}]))?`;
}

function pairPattern(decimalMark: string, separator: string): RegExp {
  return new RegExp(
    `^${anglePattern(decimalMark, 'NS')}(?:${separator})${anglePattern(decimalMark, 'EW')}$`,
  );
}

const WITH_POINTS = pairPattern('\\.', ' ?[,;/] ?| ');
const WITH_COMMAS = pairPattern(',', ' ?[;/] ?| ?, | ');
// "52,5200" is one coordinate with a decimal comma, not two.
const LONE_NUMBER = /^[+-]?\d+,\d+$/;

function toDegrees([
  sign,
  degrees,
  minutes = '0',
  seconds = '0',
  hemisphere,
]: string[]): number {
  const size = [degrees, minutes, seconds].reduce(
    (sum, part, place) => sum + Number(part.replace(',', '.')) / 60 ** place,
    0,
  );
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W'
    ? -size
    : size;
}

/** Latitude and longitude as maps copy them: with decimal points or commas, or in degrees and minutes. */
export const typedPosition = z
  .string()
  .transform((typed, context): Position => {
    const text = plainDigits(typed)
      .toUpperCase()
      .replace(/[()\s]+/g, ' ')
      .trim();
    const match = WITH_POINTS.exec(text) ?? WITH_COMMAS.exec(text);
    if (!match || LONE_NUMBER.test(text)) {
      context.addIssue('Enter latitude and longitude, like 52.5200, 13.4050');
      return z.NEVER;
    }
    const position = {
      lat: toDegrees(match.slice(1, 6)),
      lng: toDegrees(match.slice(6)),
    };
    positionSchema
      .safeParse(position)
      .error?.issues.forEach(issue => context.addIssue(issue.message));
    return position;
  });

/** Five decimals place a point to about a metre. */
export function formatPosition({lat, lng}: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
