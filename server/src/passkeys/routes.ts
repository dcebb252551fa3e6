import {idField, passkeyAnswerSchema, type TokenReply} from '@dayhaul/core';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {signIn} from '../accounts/signIn';
import {allow} from '../http/access';
import {ApiError} from '../http/errors';
import type {Services} from '../services';
import {CHALLENGE_MS, issueChallenge, takeChallenge} from './challenges';
import {
  associationRoutes,
  relyingParty,
  type PasskeySettings,
  type RelyingParty,
} from './relyingParty';

type Answer = z.infer<typeof passkeyAnswerSchema>;

/** A discoverable passkey names its user by the handle that it was made with. */
const ownerSchema = z
  .object({response: z.object({userHandle: z.string()})})
  .transform(({response}) =>
    Buffer.from(response.userHandle, 'base64url').toString(),
  )
  .pipe(idField);

const notAdded = (): ApiError =>
  new ApiError(
    400,
    'passkey_refused',
    'The passkey could not be added. Try again.',
  );

const notAccepted = (): ApiError =>
  new ApiError(
    401,
    'passkey_refused',
    'This passkey was not accepted. Try again, or use your password.',
  );

export function passkeyRoutes(
  app: FastifyInstance,
  services: Services,
  settings: PasskeySettings,
): void {
  associationRoutes(app, settings);

  app.post('/passkeys/options', allow('member'), async ({caller}) => {
    const options = await generateRegistrationOptions({
      rpName: 'Dayhaul',
      rpID: relyingParty(settings).expectedRPID,
      userID: new TextEncoder().encode(caller.id),
      userName: caller.email,
      userDisplayName: caller.fullName,
      timeout: CHALLENGE_MS,
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
      excludeCredentials: await services.db
        .selectFrom('passkeys')
        .select('id')
        .where('userId', '=', caller.id)
        .execute(),
    });
    return issueChallenge(services, caller.id, options);
  });

  app.post('/passkeys', allow('member'), ({caller, body}) =>
    addPasskey(
      services,
      relyingParty(settings),
      caller.id,
      passkeyAnswerSchema.parse(body),
    ),
  );

  app.post('/auth/passkey/options', allow('anyone'), async () => {
    const options = await generateAuthenticationOptions({
      rpID: relyingParty(settings).expectedRPID,
      timeout: CHALLENGE_MS,
      userVerification: 'required',
    });
    return issueChallenge(services, null, options);
  });

  app.post('/auth/passkey', allow('anyone'), ({body}) =>
    signInWithPasskey(
      services,
      relyingParty(settings),
      passkeyAnswerSchema.parse(body),
    ),
  );
}

async function addPasskey(
  services: Services,
  party: RelyingParty,
  userId: string,
  answer: Answer,
): Promise<{id: string}> {
  const result = await verifyRegistrationResponse({
    ...party,
    response: answer.credential as unknown as RegistrationResponseJSON,
    expectedChallenge: await takeChallenge(
      services,
      userId,
      answer.challengeId,
      notAdded,
    ),
  }).catch(err => logRefusal(services, err));
  if (!result?.verified) {
    throw notAdded();
  }
  const {publicKey, counter} = result.registrationInfo.credential;
  const {id} = answer.credential;
  await services.db
    .insertInto('passkeys')
    .values({userId, id, publicKey: Buffer.from(publicKey), counter})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return {id};
}

async function signInWithPasskey(
  services: Services,
  party: RelyingParty,
  {challengeId, credential, ...phone}: Answer,
): Promise<TokenReply> {
  const expectedChallenge = await takeChallenge(
    services,
    null,
    challengeId,
    notAccepted,
  );
  const userId = ownerSchema.safeParse(credential).data;
  if (!userId) {
    throw notAccepted();
  }
  const {id} = credential;
  return services.db.transaction().execute(async tx => {
    const {publicKey, counter, email} = await tx
      .selectFrom('passkeys')
      .innerJoin('users', 'users.id', 'userId')
      .select(['publicKey', 'counter', 'email'])
      .where(eb => eb.and({userId, 'passkeys.id': id}))
      .forUpdate('passkeys')
      .executeTakeFirstOrThrow(notAccepted);
    const result = await verifyAuthenticationResponse({
      ...party,
      response: credential as unknown as AuthenticationResponseJSON,
      expectedChallenge,
      credential: {id, publicKey: new Uint8Array(publicKey), counter},
    }).catch(err => logRefusal(services, err));
    if (!result?.verified) {
      throw notAccepted();
    }
    await tx
      .updateTable('passkeys')
      .set({counter: result.authenticationInfo.newCounter})
      .where(eb => eb.and({userId, id}))
      .execute();
    return signIn(tx, userId, {...phone, email}, services.now());
  });
}

/** The library's reason names an unexpected origin, which an operator needs to see. */
function logRefusal({log}: Services, {message}: Error): null {
  log.warn({reason: message.slice(0, 500)}, 'a passkey was refused');
  return null;
}
