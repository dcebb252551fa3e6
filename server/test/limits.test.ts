import {randomUUID} from 'node:crypto';
import {LIMITS} from '@dayhaul/core';
import {expect, onTestFinished, test} from 'vitest';
import {createTeam, serverForFile, statusesOf, times} from './harness';
import {
  createClient,
  createCompany,
  createPhone,
  newLogin,
  signInAgain,
  startServer,
} from './support';

const server = await serverForFile();

async function instanceWith(options) {
  const instance = await startServer({
    databaseUrl: server.databaseUrl,
    poolSize: 2,
    ...options,
  });
  onTestFinished(() => instance.stop());
  return instance;
}

async function loginVia({app}, forwardedFor, {email, password}) {
  const headers = {'x-forwarded-for': forwardedFor};
  return (
    await app.inject({
      method: 'POST',
      url: '/auth/login',
      headers,
      body: {email, password},
    })
  ).statusCode;
}

test('ten wrong passwords pause one account on every instance, and not the depot', async () => {
  const {boss, driver} = await createTeam(server);
  const guess = {email: driver.email, password: 'not it'};
  const answers = await Promise.all(
    times(12, () => server.call('POST', '/auth/login', guess)),
  );
  expect(statusesOf(answers)).toEqual([...Array(10).fill(401), 429, 429]);

  const paused = await (
    await instanceWith({})
  ).call('POST', '/auth/login', driver);
  expect(paused.body.message).toMatch(
    /^Too many tries. Try again in \d+ minutes.$/,
  );
  expect(Number(paused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await loginVia(server, '192.0.2.1', driver)).toBe(429);
  expect(
    await Promise.all(times(15, () => signInAgain(server, boss))),
  ).toHaveLength(15);

  await server.ok('POST', '/auth/forgot-password', driver);
  await server.ok('POST', '/auth/reset-password', {
    ...driver,
    code: server.mailbox.codeFor(driver.email),
  });
  expect((await signInAgain(server, driver)).id).toBe(driver.id);
});

test('behind a trusted proxy one guesser does not lock the owner out, and many are stopped', async () => {
  const proxied = await instanceWith({
    trustedProxies: ['loopback'],
    rates: {wrongPasswordsPerEmailAndIp: 1, wrongPasswordsPerEmail: 2},
  });
  const user = await createCompany(server);
  const guess = {...user, password: 'not it'};
  for (const [host, login, status] of [
    [1, guess, 401],
    [1, guess, 429],
    [2, user, 200],
    [3, guess, 401],
    [4, guess, 429],
  ]) {
    expect(await loginVia(proxied, `192.0.2.${host}`, login)).toBe(status);
  }
});

test('an address gets at most ten mails of a kind in an hour', async () => {
  const {email} = newLogin();
  const answers = await Promise.all(
    times(11, () => server.call('POST', '/auth/forgot-password', {email})),
  );
  expect(statusesOf(answers).at(-1)).toBe(429);
  expect(server.mailbox.mails.filter(mail => mail.to === email)).toHaveLength(
    10,
  );
});

test('new codes do not buy guesses without end', async () => {
  const strict = await instanceWith({rates: {codeGuessesPerEmail: 1}});
  const user = await createCompany(server);
  for (const status of [200, 429]) {
    await strict.ok('POST', '/auth/forgot-password', user);
    const code = strict.mailbox.codeFor(user.email);
    expect(
      (await strict.call('POST', '/auth/reset-password', {...user, code}))
        .status,
    ).toBe(status);
  }
});

test('a user past a rate is told to wait, which refuses no item and slows nobody else', async () => {
  const strict = await instanceWith({
    rates: {callsPerUser: 1, itemsPerUser: 1, photosPerUser: 1},
  });
  const {boss, driver} = await createTeam(server);
  for (const {token} of [driver, boss]) {
    const client = createClient(strict.url, token);
    const phone = createPhone({...driver, ...client});
    for (const call of [
      () => client.call('GET', '/me'),
      () => phone.send(phone.message('Hi')),
      () => client.call('PUT', `/photos/${randomUUID()}`, Buffer.from('jpeg')),
    ]) {
      expect((await call()).status).toBe(200);
      expect((await call()).body).toEqual({
        code: 'rate_limited',
        message: expect.any(String),
      });
    }
  }
});

test('past the limit on kept copies, an item is still refused but not called kept', async () => {
  const strict = await instanceWith({rates: {keptRefusalsPerUser: 1}});
  const {phone} = await createTeam(strict);
  for (const kept of [true, false]) {
    expect((await phone.send(phone.message(''))).body).toMatchObject({
      status: 'refused',
      kept,
    });
  }
});

test.each([
  ['/auth/login', '{"email":', 400, 'invalid'],
  ['/auth/login', `"${'x'.repeat(LIMITS.itemBytes)}"`, 413, 'too_large'],
  ['/nowhere', '{}', 404, 'not_found'],
  ['/photos/%zz', '{}', 400, 'invalid'],
])(
  'a bad call to %s gets a code and a message (%#)',
  async (url, body, status, code) => {
    const answer = await server.app.inject({method: 'POST', url, body});
    expect([answer.statusCode, answer.json()]).toEqual([
      status,
      {code, message: expect.any(String)},
    ]);
  },
);
