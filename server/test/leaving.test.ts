import {DAY_MS, subjectOf} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {createTeam, serverForFile} from './harness';
import {addUser, createCompany, newLogin} from './support';

const server = await serverForFile();
const {mailbox} = server;

async function dismissed() {
  const {boss, driver} = await createTeam(server);
  const setActive = active =>
    boss.call('PATCH', `/users/${driver.id}`, {active});
  await setActive(false);
  return {boss, driver, email: driver.email, setActive};
}

/** The account that opens on a phone where these users' records wait, or else the refusal. */
async function opens({email, password}, ...waiting) {
  const {body} = await server.call('POST', '/auth/login', {
    email,
    password,
    waitingUserIds: waiting.map(user => user.id),
  });
  return body.token ? subjectOf(body.token) : body.code;
}

test('a deactivated driver signs in only where their records wait, and for 30 days', async () => {
  const {boss, driver, email} = await dismissed();
  expect(await opens(driver)).toBe('account_inactive');
  expect(await opens(driver, boss)).toBe('account_inactive');
  expect(await opens({email, password: 'not it'}, driver)).toBe(
    'wrong_credentials',
  );
  expect(await opens(boss, driver)).toBe(boss.id);

  server.passTime(29 * DAY_MS);
  expect(await opens(driver, driver)).toBe(driver.id);
  server.passTime(2 * DAY_MS);
  expect(await opens(driver, driver)).toBe('account_inactive');
});

test('their address can join or found another company, which the old password never opens', async () => {
  const other = await createCompany(server);
  for (const moveOn of [
    email => addUser(server, other, {email}),
    email => createCompany(server, {email}),
  ]) {
    const {boss, driver, email} = await dismissed();
    const newcomer = await moveOn(email);
    expect(await opens(newcomer)).toBe(newcomer.id);
    expect(await opens(driver, newcomer)).toBe('wrong_credentials');
    expect((await boss.ok('GET', '/people')).users).toContainEqual(
      expect.objectContaining({id: driver.id, email, active: false}),
    );
  }
});

test('joining on the phone where their records wait hands those in first', async () => {
  const {driver, email} = await dismissed();
  const other = await createCompany(server);
  await other.ok('POST', '/invites', {email, fullName: 'Ana', role: 'driver'});
  const login = {...newLogin(), email};
  const {token} = await server.ok('POST', '/auth/accept-invite', {
    ...login,
    code: mailbox.codeFor(email),
    waitingUserIds: [driver.id],
  });
  expect(subjectOf(token)).toBe(driver.id);
  expect(await opens(login)).toBe(
    (await other.ok('GET', '/people')).users[0].id,
  );
});

test('their company is told to reactivate them, which it can while the address is free', async () => {
  const {boss, email, setActive} = await dismissed();
  expect(
    (
      await boss.call('POST', '/invites', {
        email,
        fullName: 'Ana',
        role: 'driver',
      })
    ).body.message,
  ).toContain('Reactivate them');

  const other = await createCompany(server);
  const newcomer = await addUser(server, other, {email});
  expect(await setActive(true)).toMatchObject({
    status: 409,
    body: {code: 'email_taken'},
  });
  await other.ok('PATCH', `/users/${newcomer.id}`, {active: false});
  expect((await setActive(true)).body.active).toBe(true);
});

test('asking for a reset with nothing to hand in mails the reason, and no code', async () => {
  const {email} = await dismissed();
  await server.ok('POST', '/auth/forgot-password', {email});
  expect(mailbox.mails.at(-1).text).toContain('has been deactivated');
  expect(() => mailbox.codeFor(email)).toThrow();
});
