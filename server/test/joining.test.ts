import {randomUUID} from 'node:crypto';
import {DAY_MS, subjectOf} from '@dayhaul/core';
import {describe, expect, test} from 'vitest';
import {connect, eventually, serverForFile} from './harness';
import {createClient, createCompany, newLogin, signUpForm} from './support';

const server = await serverForFile();
const {mailbox} = server;

const meOf = ({token}) => createClient(server.url, token).ok('GET', '/me');
const newestMail = () => mailbox.mails.at(-1).text;

describe('a sign-up form', () => {
  async function attempt(form) {
    await server.ok('POST', '/auth/signup', form);
    const {email, formId} = form;
    return {email, formId, code: mailbox.codeFor(email)};
  }
  const verify = async proof =>
    (await server.call('POST', '/auth/verify', proof)).body;

  test.each([
    {
      companyName: 'Corrected',
      timezone: 'America/Chicago',
      password: 'another one',
    },
    {email: newLogin().email},
  ])(
    'sent again with %j can be confirmed only as corrected',
    async correction => {
      const form = signUpForm({formId: randomUUID()});
      const corrected = {...form, ...correction};
      const [first, second] = [await attempt(form), await attempt(corrected)];

      expect((await verify(first)).code).toBe('wrong_code');
      expect((await verify({...first, formId: null})).code).toBe('wrong_code');
      expect((await meOf(await verify(second))).company).toMatchObject({
        name: corrected.companyName,
        timezone: corrected.timezone,
      });
      await server.ok('POST', '/auth/login', corrected);
    },
  );

  test("neither takes the code of a stranger's attempt, nor loses its own to it", async () => {
    const mine = await attempt(
      signUpForm({formId: randomUUID(), companyName: 'Mine'}),
    );
    const theirs = await attempt(
      signUpForm({formId: randomUUID(), email: mine.email}),
    );
    expect((await verify({...mine, code: theirs.code})).code).toBe(
      'wrong_code',
    );
    expect((await meOf(await verify(mine))).company.name).toBe('Mine');
  });

  test.each([
    ['Munich', 'Europe/Berlin'],
    [' houston', 'America/Chicago'],
    ['El Paso', 'America/Denver'],
    ['portland maine', 'America/New_York'],
    ['lodz', 'Europe/Warsaw'],
    ['Düsseldorf', 'Europe/Berlin'],
    ['Germany', 'Europe/Berlin'],
    ['India', 'Asia/Kolkata'],
  ])('finds %j in %s', async (search, timezone) => {
    const {cities} = await server.ok(
      'GET',
      `/auth/timezones?${new URLSearchParams({search})}`,
    );
    expect(cities[0].timezone).toBe(timezone);
  });
});

describe('someone with an invite', () => {
  async function invited(login = newLogin(), companyName = 'Fjord Haulage') {
    const {email} = login;
    const boss = await createCompany(server, {companyName});
    const send = () =>
      boss.ok('POST', '/invites', {email, fullName: 'Ana', role: 'driver'});
    const {id} = await send();
    const redeem = async (path, code = mailbox.codeFor(email)) =>
      (await server.call('POST', `/auth/${path}`, {...login, code})).body;
    const forget = () => server.ok('POST', '/auth/forgot-password', {email});
    return {boss, id, login, send, redeem, forget};
  }

  test('who chooses "Forgot password?" joins the company with that code', async () => {
    const {boss, redeem, forget} = await invited();
    await forget();
    expect(newestMail()).toContain('join Fjord Haulage');
    const {token} = await redeem('reset-password');
    expect(await boss.ok('GET', '/people')).toMatchObject({
      users: [{id: subjectOf(token), role: 'driver'}, {id: boss.id}],
      invites: [],
    });
  });

  test('cannot join that way once the invite is withdrawn', async () => {
    const {boss, id, redeem, forget} = await invited();
    await forget();
    await boss.ok('DELETE', `/invites/${id}`);
    expect((await redeem('reset-password')).code).toBe('wrong_code');
  });

  test('is told of each invite, when there are two or they have run out', async () => {
    const {login, forget} = await invited();
    await invited(login, 'Alpine Cargo');
    await forget();
    expect(newestMail()).toMatch(
      /Alpine Cargo has invited you.*Fjord Haulage has invited you/s,
    );
    expect(() => mailbox.codeFor(login.email)).toThrow();

    server.passTime(8 * DAY_MS);
    await forget();
    expect(newestMail()).toContain('invite from Fjord Haulage has run out');
  });

  test('who starts a company instead is reminded of it', async () => {
    const {login} = await invited();
    await server.ok('POST', '/auth/signup', signUpForm(login));
    expect(newestMail()).toContain('Fjord Haulage has invited you');
  });

  test('shows on People as out of tries after five wrong ones, until a new code is sent', async () => {
    const {boss, login, send, redeem, forget} = await invited();
    const socket = await connect(server, boss);
    const wrong =
      mailbox.codeFor(login.email) === '000000' ? '111111' : '000000';
    const shown = [];
    for (let tries = 0; tries < 5; tries++) {
      await redeem('accept-invite', wrong);
      shown.push((await boss.ok('GET', '/people')).invites[0].outOfTries);
    }
    expect(shown).toEqual([false, false, false, false, true]);
    await eventually(() => socket.heard('company:changed')).toHaveLength(1);
    await forget();
    expect(newestMail()).toContain('has run out');

    expect((await send()).outOfTries).toBe(false);
    expect(await redeem('accept-invite')).toHaveProperty('token');
  });
});
