import {HOUR_MS} from '@dayhaul/core';
import {expect, onTestFinished, test} from 'vitest';
import {createAuthenticator} from './authenticator';
import {createTeam, serverForFile} from './harness';
import {createClient, createCompany, startServer} from './support';

const ORIGIN = 'https://dayhaul.example.com';
const FINGERPRINT = Array(32).fill('AB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
const REFUSED = {status: 401, body: {code: 'passkey_refused'}};

const server = await serverForFile({
  passkeys: {
    rpId: 'dayhaul.example.com',
    appleAppIds: ['ABCDE12345.com.dayhaul.app'],
    androidPackage: 'com.dayhaul.app',
    androidFingerprints: [FINGERPRINT],
  },
});

async function addPasskey(
  user,
  authenticator = createAuthenticator(),
  origin = ORIGIN,
) {
  const {challengeId, options} = await user.ok('POST', '/passkeys/options');
  await user.ok('POST', '/passkeys', {
    challengeId,
    credential: authenticator.create(options, origin),
  });
  return authenticator;
}

async function assertion(authenticator, origin = ORIGIN) {
  const {challengeId, options} = await server.ok(
    'POST',
    '/auth/passkey/options',
  );
  return {challengeId, credential: authenticator.get(options, origin)};
}

const signIn = async answer =>
  server.call('POST', '/auth/passkey', await answer);

test.each([ORIGIN, ANDROID_ORIGIN])(
  'a passkey signs its owner in from %s',
  async origin => {
    const user = await createCompany(server);
    const {body} = await signIn(assertion(await addPasskey(user), origin));
    expect(
      (await createClient(server.url, body.token).ok('GET', '/me')).profile.id,
    ).toBe(user.id);
  },
);

test('a replayed assertion is refused, under its own challenge or a new one', async () => {
  const passkey = await addPasskey(await createCompany(server));
  const used = await assertion(passkey);
  expect((await signIn(used)).status).toBe(200);
  expect(await signIn(used)).toMatchObject(REFUSED);
  const {challengeId} = await assertion(passkey);
  expect(await signIn({...used, challengeId})).toMatchObject(REFUSED);
});

test('another origin can neither add nor use a passkey', async () => {
  const user = await createCompany(server);
  const elsewhere = 'https://dayhaul.example.org';
  await expect(
    addPasskey(user, createAuthenticator(), elsewhere),
  ).rejects.toThrow('passkey_refused');
  expect(
    await signIn(assertion(await addPasskey(user), elsewhere)),
  ).toMatchObject(REFUSED);
});

test('a late or a garbled assertion is refused', async () => {
  const passkey = await addPasskey(await createCompany(server));
  const {challengeId, credential} = await assertion(passkey);
  expect(
    await signIn({challengeId, credential: {id: credential.id}}),
  ).toMatchObject(REFUSED);
  const late = await assertion(passkey);
  server.passTime(HOUR_MS);
  expect(await signIn(late)).toMatchObject(REFUSED);
});

test("a passkey with another's credential id neither blocks nor opens that account", async () => {
  const {boss, driver} = await createTeam(server);
  const drivers = await addPasskey(driver);
  const bosses = await addPasskey(
    boss,
    createAuthenticator(drivers.credentialId),
  );
  const [real, borrowed] = [await assertion(bosses), await assertion(drivers)];
  borrowed.credential.response.userHandle = real.credential.response.userHandle;

  expect(await signIn(borrowed)).toMatchObject(REFUSED);
  expect((await signIn(real)).body.token).toContain(boss.id);
});

test('a deactivated driver hands in their records with a passkey, their old one or that of their next company', async () => {
  const {boss, driver} = await createTeam(server);
  const old = await addPasskey(driver);
  await boss.ok('PATCH', `/users/${driver.id}`, {active: false});
  const next = await addPasskey(
    await createCompany(server, {email: driver.email}),
  );
  for (const passkey of [old, next]) {
    const {body} = await signIn({
      ...(await assertion(passkey)),
      waitingUserIds: [driver.id],
    });
    expect(body.token).toContain(driver.id);
  }
  expect((await signIn(assertion(old))).body.code).toBe('account_inactive');
});

test('deactivation and a password reset both stop a passkey', async () => {
  const {boss, driver} = await createTeam(server);
  const [bosses, drivers] = [await addPasskey(boss), await addPasskey(driver)];
  await boss.ok('PATCH', `/users/${driver.id}`, {active: false});
  expect((await signIn(assertion(drivers))).body.code).toBe('account_inactive');

  await server.ok('POST', '/auth/forgot-password', boss);
  await server.ok('POST', '/auth/reset-password', {
    ...boss,
    code: server.mailbox.codeFor(boss.email),
  });
  expect(await signIn(assertion(bosses))).toMatchObject(REFUSED);
});

test('the association files name the apps', async () => {
  expect(
    await server.ok('GET', '/.well-known/apple-app-site-association'),
  ).toEqual({
    webcredentials: {apps: ['ABCDE12345.com.dayhaul.app']},
  });
  const [{relation, target}] = await server.ok(
    'GET',
    '/.well-known/assetlinks.json',
  );
  expect(relation).toContain('delegate_permission/common.get_login_creds');
  expect(target).toMatchObject({
    package_name: 'com.dayhaul.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('with no domain set, passkeys are off and no app is named', async () => {
  const plain = await startServer({databaseUrl: server.databaseUrl});
  onTestFinished(() => plain.stop());
  expect((await plain.call('POST', '/auth/passkey/options')).body.code).toBe(
    'passkeys_off',
  );
  expect(await plain.ok('GET', '/.well-known/assetlinks.json')).toEqual([]);
});
