import {toInstant} from '@dayhaul/core';
import type {Services} from '../services';
import {SESSION_IDLE_MS} from './sessions';

/** None of these rows works any more, and they hold personal data. */
export async function forgetExpired({db, now}: Services): Promise<void> {
  for (const table of ['codes', 'passkeyChallenges'] as const) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<', toInstant(now()))
      .execute();
  }
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', toInstant(now() - SESSION_IDLE_MS))
    .execute();
}
