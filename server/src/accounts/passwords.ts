import {hash, verify} from '@node-rs/argon2';
import {digest} from '../digest';
import {ApiError} from '../http/errors';
import type {Limits} from '../http/limits';
import type {User} from './users';

interface Attempt {
  email: string;
  ip: string;
}

/** Argon2id at the library's default cost. Keyboards compose accents differently, hence NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export const wrongPassword = (): ApiError =>
  new ApiError(
    401,
    'wrong_credentials',
    'The e-mail address or the password is wrong.',
  );

/** Only failures count, and by address, so a depot behind one IP is never locked out. */
export async function checkPassword(
  limits: Limits,
  candidates: User[],
  {password, ...attempt}: Attempt & {password: string},
): Promise<User> {
  await failures(limits, 'check', attempt);
  if (candidates.length === 0) {
    // An unknown address takes as long as a known one.
    await hashPassword(password);
  }
  for (const user of candidates) {
    if (await verify(user.passwordHash, password.normalize('NFKC'))) {
      // Guesses sent together all passed the first check.
      await failures(limits, 'check', attempt);
      return user;
    }
  }
  await failures(limits, 'spend', attempt);
  throw wrongPassword();
}

export function forgiveFailures(
  limits: Limits,
  attempt: Attempt,
): Promise<void> {
  return failures(limits, 'clear', attempt);
}

async function failures(
  limits: Limits,
  action: 'check' | 'spend' | 'clear',
  {email, ip}: Attempt,
): Promise<void> {
  await limits.wrongPasswordsPerEmailAndIp[action](digest(`${email} ${ip}`));
  await limits.wrongPasswordsPerEmail[action](digest(email));
}
