import {
  MINUTE_MS,
  toInstant,
  type PasskeyChallenge,
  type PasskeyOptions,
} from '@dayhaul/core';
import type {Services} from '../services';

export const CHALLENGE_MS = 5 * MINUTE_MS;

/** `userId` is null for a sign-in, where nobody is known yet. */
export async function issueChallenge(
  {db, now}: Services,
  userId: string | null,
  options: PasskeyOptions,
): Promise<PasskeyChallenge> {
  const {id} = await db
    .insertInto('passkeyChallenges')
    .values({
      userId,
      challenge: options.challenge,
      expiresAt: toInstant(now() + CHALLENGE_MS),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {challengeId: id, options};
}

/** The first answer uses a challenge up, right or wrong, so none can be replayed. */
export async function takeChallenge(
  {db, now}: Services,
  userId: string | null,
  challengeId: string,
  refusal: () => Error,
): Promise<string> {
  const {challenge} = await db
    .deleteFrom('passkeyChallenges')
    .where('id', '=', challengeId)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', toInstant(now()))
    .returning('challenge')
    .executeTakeFirstOrThrow(refusal);
  return challenge;
}
