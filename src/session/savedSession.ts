import {subjectOf} from '@dayhaul/core';
import {z} from 'zod';
import type {Device} from '../device';
import {decode, encodeRow, versionedRow} from '../storage/rows';

const SESSION_KEY = 'session';
const sessionRow = versionedRow.extend({userId: z.string()});

type Vaults = Pick<Device, 'secrets' | 'storage' | 'log'>;

/** The keychain would not give up the token. The records are not affected. */
export class KeychainFailed extends Error {}

/** An iPhone's keychain outlives the app, so a token counts only beside this install's row. */
export async function readSavedToken({
  secrets,
  storage,
}: Vaults): Promise<string | null> {
  const rows = await storage.getMany([SESSION_KEY]);
  const userId = decode(rows[SESSION_KEY], sessionRow)?.userId;
  if (!userId) {
    return null;
  }
  const token = await secrets.readToken().catch((cause: unknown) => {
    throw new KeychainFailed('The keychain could not be read', {cause});
  });
  return token && subjectOf(token) === userId ? token : null;
}

export async function saveToken(
  {secrets, storage, log}: Vaults,
  token: string,
): Promise<void> {
  await secrets.writeToken(token);
  await storage.setMany({[SESSION_KEY]: encodeRow({userId: subjectOf(token)})});
  // After a power cut there may be no signal to sign in with. The first record flushes again.
  await storage.flush().catch(error => log.warn('flush failed', error));
}

/** Either half's going ends the session, so it says whether one did. */
export async function forgetToken({
  secrets,
  storage,
  log,
}: Vaults): Promise<boolean> {
  const results = await Promise.allSettled([
    storage.removeMany([SESSION_KEY]),
    secrets.clearToken(),
  ]);
  const failed = results.filter(result => result.status === 'rejected');
  failed.forEach(({reason}) => log.warn('token not forgotten', reason));
  return failed.length < results.length;
}
