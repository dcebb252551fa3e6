import {randomBytes} from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  toInstant,
  type DeviceLabel,
  type Profile,
  type TokenReply,
} from '@dayhaul/core';
import {compileOnce} from '../database/compileOnce';
import type {Queries} from '../database/open';
import {digest} from '../digest';
import {accountInactive, sessionEnded} from '../http/errors';
import type {Services} from '../services';

export const SESSION_IDLE_MS = 60 * DAY_MS;
/** A deactivated driver's unsent hours are still owed. */
export const HAND_IN_MS = 30 * DAY_MS;
/** Noting every use would make each read a write. */
const NOTE_USE_EVERY_MS = HOUR_MS;

export interface Caller extends Profile {
  tokenHash: string;
  lastUsedAt: string;
  deactivatedAt: string | null;
}

export async function startSession(
  db: Queries,
  userId: string,
  device: DeviceLabel | undefined,
  now: number,
): Promise<TokenReply> {
  const token = `${userId}.${randomBytes(32).toString('base64url')}`;
  await db
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId,
      deviceId: device?.id,
      deviceModel: device?.model,
      createdAt: toInstant(now),
      lastUsedAt: toInstant(now),
    })
    .execute();
  await db
    .insertInto('phones')
    .values({
      tokenHash: digest(token),
      userId,
      deviceId: device?.id,
      model: device?.model,
      heardAt: toInstant(now),
    })
    .execute();
  return {token};
}

const selectHolder = compileOnce((db, {tokenHash}: {tokenHash: string}) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'id', 'userId')
    .select(['id', 'companyId', 'role', 'fullName', 'email', 'active'])
    .select(['deactivatedAt', 'tokenHash', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash),
);

/** Finds a token's holder. Throws unless the session is still good, and keeps it alive. */
export async function identify(
  {db, now}: Services,
  token: string,
): Promise<Caller> {
  const [caller] = await selectHolder(db, {tokenHash: digest(token)});
  const since = (instant: string): number => now() - Date.parse(instant);
  if (
    !caller ||
    since(caller.lastUsedAt) > SESSION_IDLE_MS ||
    (caller.deactivatedAt && since(caller.deactivatedAt) > HAND_IN_MS)
  ) {
    throw sessionEnded();
  }
  if (since(caller.lastUsedAt) > NOTE_USE_EVERY_MS) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: toInstant(now())})
      .where('tokenHash', '=', caller.tokenHash)
      .execute();
  }
  return caller;
}

export async function identifyActive(
  services: Services,
  token: string,
): Promise<Caller> {
  const caller = await identify(services, token);
  if (!caller.active) {
    throw accountInactive();
  }
  await services.limits.callsPerUser.spend(caller.id);
  return caller;
}
