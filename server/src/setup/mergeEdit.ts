import {isDeepStrictEqual} from 'node:util';
import {CHANGED_MEANWHILE, type Assignment} from '@dayhaul/core';
import {z} from 'zod';
import {ApiError} from '../http/errors';

const withBase = z.object({base: z.looseObject({}).optional()});

/** The values that a form was opened with, if it says. */
export type Base = z.infer<typeof withBase>['base'];

export function baseOf(body: unknown): Base {
  return withBase.parse(body).base;
}

/**
 * Lays what a form changed over what is stored now. A field that someone else
 * changed differently is refused, and one that `base` leaves out is replaced.
 */
export function mergeEdit<Fields extends object>(
  sent: Fields,
  base: Base,
  stored: NoInfer<Fields> | undefined,
): Fields {
  if (!base) {
    return sent;
  }
  if (!stored) {
    throw new ApiError(
      409,
      'deleted_meanwhile',
      'Not saved: someone else has deleted this since you opened it.',
    );
  }
  const merged = {...sent};
  const clashes: Record<string, string> = {};
  for (const name of Object.keys(sent) as (keyof Fields & string)[]) {
    const matches = (value: unknown): boolean =>
      isDeepStrictEqual(value, stored[name]);
    if (isDeepStrictEqual(sent[name], base[name])) {
      merged[name] = stored[name];
    } else if (name in base && !matches(base[name]) && !matches(sent[name])) {
      clashes[name] = describeClash(stored[name]);
    }
  }
  if (Object.keys(clashes).length > 0) {
    throw new ApiError(409, CHANGED_MEANWHILE, describeClash(), clashes);
  }
  return merged;
}

/** Assignments never clash: those that the form added come, and those that it removed go. */
export function mergeAssignments(
  sent: Assignment[],
  base: Assignment[],
  stored: Assignment[],
): Assignment[] {
  const among = (list: Assignment[], {driverId, date}: Assignment): boolean =>
    list.some(
      other =>
        other.driverId === driverId && (other.date ?? null) === (date ?? null),
    );
  return [
    ...stored.filter(kept => among(sent, kept) || !among(base, kept)),
    ...sent.filter(added => !among(base, added) && !among(stored, added)),
  ];
}

function describeClash(theirs?: unknown): string {
  const to = ['string', 'number'].includes(typeof theirs)
    ? ` to ${theirs}`
    : '';
  return `Someone else has changed this${to} since you opened it. Save again to replace their change.`;
}
