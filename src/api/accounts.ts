import type {
  CityTimezone,
  forgotPasswordSchema,
  loginSchema,
  passkeyAnswerSchema,
  PasskeyChallenge,
  PhoneFacts,
  setPasswordSchema,
  signUpSchema,
  TimezonesReply,
  TokenReply,
  verifySchema,
} from '@dayhaul/core';
import type {AxiosInstance} from 'axios';
import type {z} from 'zod';
import type {Passkeys} from '../device';

export type SignUp = z.infer<typeof signUpSchema>;

/** The phone, not the server, could not make or find a passkey. */
export class PasskeyFailed extends Error {}

type PasskeyAnswer = z.infer<typeof passkeyAnswerSchema>;

/** What each route under /auth takes in exchange for a token. */
export interface Proofs {
  login: z.infer<typeof loginSchema>;
  passkey: PasskeyAnswer;
  verify: z.infer<typeof verifySchema>;
  'accept-invite': z.infer<typeof setPasswordSchema>;
  'reset-password': z.infer<typeof setPasswordSchema>;
}

export async function fetchToken<Route extends keyof Proofs>(
  http: AxiosInstance,
  route: Route,
  proof: Proofs[Route],
  phone: PhoneFacts,
): Promise<string> {
  const {data} = await http.post<TokenReply>(`/auth/${route}`, {
    ...proof,
    ...phone,
  });
  return data.token;
}

export async function findCities(
  http: AxiosInstance,
  search: string,
  signal: AbortSignal,
): Promise<CityTimezone[]> {
  const {data} = await http.get<TimezonesReply>('/auth/timezones', {
    params: {search},
    signal,
  });
  return data.cities;
}

export async function mailSignUpCode(
  http: AxiosInstance,
  signUp: SignUp,
): Promise<void> {
  await http.post('/auth/signup', signUp);
}

export async function mailResetCode(
  http: AxiosInstance,
  request: z.infer<typeof forgotPasswordSchema>,
): Promise<void> {
  await http.post('/auth/forgot-password', request);
}

/** Null when the user cancels. */
export function proveWithPasskey(
  http: AxiosInstance,
  passkeys: Passkeys,
): Promise<PasskeyAnswer | null> {
  return answerChallenge(http, '/auth/passkey/options', passkeys.get);
}

/** False when the user cancels. */
export async function addPasskey(
  http: AxiosInstance,
  passkeys: Passkeys,
): Promise<boolean> {
  const answer = await answerChallenge(
    http,
    '/passkeys/options',
    passkeys.create,
  );
  if (answer) {
    await http.post('/passkeys', answer);
  }
  return answer !== null;
}

async function answerChallenge(
  http: AxiosInstance,
  url: string,
  ceremony: Passkeys['get'],
): Promise<PasskeyAnswer | null> {
  const {challengeId, options} = (await http.post<PasskeyChallenge>(url, {}))
    .data;
  const credential = await ceremony(options).catch((cause: unknown) => {
    throw new PasskeyFailed('The passkey ceremony failed', {cause});
  });
  return credential && {challengeId, credential};
}
