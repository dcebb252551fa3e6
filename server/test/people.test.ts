import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {connect, createTeam, serverForFile} from './harness';
import {addUser, createCompany, newLogin, signInAgain} from './support';

const server = await serverForFile();

const inviteFor = email => ({email, fullName: 'Ana Silva', role: 'driver'});
const accept = (email, code = server.mailbox.codeFor(email)) =>
  server.call('POST', '/auth/accept-invite', {...newLogin(), email, code});
const setActive = (by, user, active) =>
  by.call('PATCH', `/users/${user.id}`, {active});

test('an invite is listed until it is accepted, and then its person is', async () => {
  const boss = await createCompany(server);
  const {email} = newLogin();
  const invite = await boss.ok('POST', '/invites', inviteFor(email));
  expect((await boss.ok('GET', '/people')).invites).toEqual([invite]);

  await accept(email);
  expect(await boss.ok('GET', '/people')).toMatchObject({
    users: [inviteFor(email), {id: boss.id}],
    invites: [],
  });
  expect(
    (await boss.call('POST', '/invites', inviteFor(email))).body.code,
  ).toBe('already_member');
});

test('editing, repeating or deleting an invite ends its earlier code', async () => {
  const boss = await createCompany(server);
  const [mistyped, email] = [newLogin().email, newLogin().email];
  const {id} = await boss.ok('POST', '/invites', inviteFor(mistyped));
  expect(
    await boss.ok('PUT', `/invites/${id}`, inviteFor(email)),
  ).toMatchObject({id, email});
  expect((await accept(mistyped)).status).toBe(400);

  const earlier = server.mailbox.codeFor(email);
  const repeated = await boss.ok('POST', '/invites', inviteFor(email));
  expect((await boss.ok('GET', '/people')).invites).toEqual([repeated]);
  expect((await accept(email, earlier)).status).toBe(400);

  await boss.ok('DELETE', `/invites/${repeated.id}`);
  expect((await accept(email)).status).toBe(400);
});

test('an open invite reserves no address', async () => {
  const [first, second] = [
    await createCompany(server),
    await createCompany(server),
  ];
  const {email} = newLogin();
  await first.ok('POST', '/invites', inviteFor(email));
  await addUser(server, second, {email});
  expect((await second.ok('GET', '/people')).users).toHaveLength(2);
  expect((await first.ok('GET', '/people')).users).toHaveLength(1);
});

test('a deactivated driver reads nothing and cannot sign in, until reactivated', async () => {
  const {boss, driver} = await createTeam(server);
  const socket = await connect(server, driver);
  await setActive(boss, driver, false);

  expect(await socket.closed).toBe('io server disconnect');
  expect(await driver.call('GET', '/me')).toMatchObject({
    status: 403,
    body: {code: 'account_inactive'},
  });
  await expect(connect(server, driver)).rejects.toThrow('account_inactive');
  await expect(signInAgain(server, driver)).rejects.toThrow('account_inactive');

  await setActive(boss, driver, true);
  expect((await driver.call('GET', '/me')).status).toBe(200);
});

test('a deactivated driver can hand in records and log out for 30 days, but not chat', async () => {
  const {boss, driver, phone, truck} = await createTeam(server);
  const otherSession = await signInAgain(server, driver);
  const day = phone.day('2026-03-02T06:00:00Z');
  await setActive(boss, driver, false);

  expect(await phone.deliver(day.start(truck))).toEqual([['account_inactive']]);
  expect(await phone.send(phone.message('Hello?'))).toMatchObject({
    status: 403,
    body: {status: 'refused', code: 'account_inactive', kept: true},
  });
  expect(await phone.deliver(phone.item('logout', {}))).toEqual([[]]);

  const upload = () =>
    otherSession.call('PUT', `/photos/${randomUUID()}`, Buffer.from('jpeg'));
  server.passTime(29 * DAY_MS);
  await setActive(boss, driver, false);
  expect((await upload()).status).toBe(200);
  server.passTime(2 * DAY_MS);
  expect((await upload()).status).toBe(401);
});

test('a misspelt name of a person or of the company can be corrected', async () => {
  const {boss, driver} = await createTeam(server);
  const rename = fullName =>
    boss.call('PATCH', `/users/${driver.id}`, {fullName});
  await rename(' Łukasz Nowak ');
  await boss.ok('PATCH', '/company', {name: 'Südlicht Freight'});
  expect(await driver.ok('GET', '/me')).toMatchObject({
    profile: {fullName: 'Łukasz Nowak'},
    company: {name: 'Südlicht Freight', timezone: 'Europe/Berlin'},
  });
  expect((await rename(' ')).body.fields).toEqual({fullName: 'Enter a name'});
  expect((await rename(undefined)).status).toBe(400);

  await setActive(boss, driver, false);
  expect((await rename('Ana')).body).toMatchObject({
    fullName: 'Ana',
    active: false,
  });
});

test('a company keeps a supervisor, even when two deactivate each other at once', async () => {
  const first = await createCompany(server);
  expect((await setActive(first, first, false)).body.code).toBe(
    'last_supervisor',
  );

  const second = await addUser(server, first, {role: 'supervisor'});
  await Promise.all([
    setActive(first, second, false),
    setActive(second, first, false),
  ]);
  expect(
    await server.rows('select from users where active and id = any($1)', [
      [first.id, second.id],
    ]),
  ).toHaveLength(1);
});
