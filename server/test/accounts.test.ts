import {DAY_MS, DEFAULT_WORK_RULE, HOUR_MS, SESSION_ENDED} from '@dayhaul/core';
import {describe, expect, test, vi} from 'vitest';
import {forgetExpired} from '../src/accounts/forgetExpired';
import {
  AWKWARD_TEXT,
  connect,
  serverForFile,
  statusesOf,
  times,
} from './harness';
import {
  createClient,
  createCompany,
  newLogin,
  signInAgain,
  signUpForm,
} from './support';

const logged = [];
const server = await serverForFile({
  log: {level: 'debug', stream: {write: line => logged.push(line)}},
});
const {mailbox} = server;
const boss = await createCompany(server);

const CHOSEN = 'the chosen password';

const meOf = ({token}) => createClient(server.url, token).ok('GET', '/me');
const otherThan = (code, index = 0) =>
  String((Number(code) + index + 1) % 1e6).padStart(6, '0');

test('a sign-up becomes a company once its code is typed, however untidily', async () => {
  const form = signUpForm({
    email: ' Ana@Example.com ',
    companyName: AWKWARD_TEXT,
  });
  await server.ok('POST', '/auth/signup', form);
  expect((await server.call('POST', '/auth/login', form)).status).toBe(401);
  expect(mailbox.mails.at(-1).text).toContain(AWKWARD_TEXT);

  const code = mailbox.codeFor('ana@example.com').replace(/^.../, '$& ');
  const session = await server.ok('POST', '/auth/verify', {
    email: 'ANA@example.com',
    code,
  });
  const me = await meOf(session);
  expect(me).toMatchObject({
    profile: {role: 'supervisor', email: 'ana@example.com', active: true},
    company: {name: AWKWARD_TEXT, timezone: 'Europe/Berlin'},
    workRule: DEFAULT_WORK_RULE,
    openDay: [],
  });
  expect(session.token.startsWith(`${me.profile.id}.`)).toBe(true);
});

test('a bad form names each field at fault', async () => {
  const form = signUpForm({email: 'ana', password: 'short', timezone: 'Mars'});
  const {status, body} = await server.call('POST', '/auth/signup', form);
  expect(status).toBe(400);
  expect(Object.keys(body.fields).sort()).toEqual([
    'email',
    'password',
    'timezone',
  ]);
});

test('a code confirms only the sign-up that it was mailed for', async () => {
  const mine = signUpForm({companyName: 'Mine'});
  const {email} = mine;
  const theirs = signUpForm({companyName: 'Theirs', email});
  await server.ok('POST', '/auth/signup', mine);
  const code = mailbox.codeFor(email);
  await server.ok('POST', '/auth/signup', theirs);

  const session = await server.ok('POST', '/auth/verify', {email, code});
  expect((await meOf(session)).company.name).toBe('Mine');
  expect((await server.call('POST', '/auth/login', theirs)).status).toBe(401);
  const second = await server.call('POST', '/auth/verify', {
    email,
    code: mailbox.codeFor(email),
  });
  expect(second.body.code).toBe('email_taken');
  expect(
    await server.rows("select from companies where name = 'Theirs'"),
  ).toEqual([]);
});

describe.each([
  {
    path: '/auth/verify',
    ask: email =>
      server.call(
        'POST',
        '/auth/signup',
        signUpForm({email, password: CHOSEN}),
      ),
  },
  {
    path: '/auth/accept-invite',
    lasts: 8 * DAY_MS,
    ask: email =>
      boss.call('POST', '/invites', {email, fullName: 'Ana', role: 'driver'}),
  },
  {
    path: '/auth/reset-password',
    forAccounts: true,
    ask: email => server.call('POST', '/auth/forgot-password', {email}),
  },
])(
  'the code for $path',
  ({path, ask, lasts = HOUR_MS, forAccounts = false}) => {
    const address = async hasAccount =>
      (hasAccount ? await createCompany(server) : newLogin()).email;
    async function mailed() {
      const email = await address(forAccounts);
      await ask(email);
      const guess = code =>
        server.call('POST', path, {...newLogin(), email, code});
      return {email, code: mailbox.codeFor(email), guess};
    }

    test('works once, even when sent twice at once', async () => {
      const {code, guess} = await mailed();
      expect(
        statusesOf(await Promise.all(times(3, () => guess(code)))),
      ).toEqual([200, 400, 400]);
      expect((await guess(code)).body.fields).toHaveProperty('code');
    });

    test('can be sent again when its answer was lost, with the password that it set', async () => {
      const {email, code} = await mailed();
      const send = () =>
        server.ok('POST', path, {email, code, password: CHOSEN});
      const [lost, repeated] = [await send(), await send()];
      expect(await meOf(repeated)).toEqual(await meOf(lost));
    });

    test('expires', async () => {
      const {code, guess} = await mailed();
      server.passTime(lasts);
      expect((await guess(code)).body.code).toBe('wrong_code');
    });

    test.each([
      [4, 200],
      [5, 400],
    ])('after %i wrong tries is answered with %i', async (wrong, status) => {
      const {code, guess} = await mailed();
      await Promise.all(times(wrong, index => guess(otherThan(code, index))));
      expect((await guess(code)).status).toBe(status);
    });

    test('is compared with only five of forty guesses that arrive together', async () => {
      const {email, code, guess} = await mailed();
      await Promise.all(times(40, index => guess(otherThan(code, index))));
      expect(
        await server.rows(
          'select tries from codes where email = $1 and not used',
          [email],
        ),
      ).toEqual([{tries: 5}]);
      expect((await guess(code)).status).toBe(400);
    });

    test('is withheld where none is due, behind the same answer', async () => {
      const due = await ask(await address(forAccounts));
      const email = await address(!forAccounts);
      const undue = await ask(email);
      expect([undue.status, Object.keys(undue.body)]).toEqual([
        200,
        Object.keys(due.body),
      ]);
      expect(mailbox.mails.at(-1)).toMatchObject({
        to: email,
        text: expect.not.stringMatching(/\d{6}/),
      });
    });

    test('can be asked for again when its mail fails', async () => {
      const email = await address(forAccounts);
      vi.spyOn(mailbox, 'send').mockRejectedValueOnce(new Error('no SMTP'));
      expect(await ask(email)).toMatchObject({
        status: 503,
        body: {code: 'mail_failed'},
      });
      expect(
        await server.rows('select from codes where email = $1 and not used', [
          email,
        ]),
      ).toEqual([]);
      expect((await ask(email)).status).toBe(200);
    });
  },
);

test('a wrong password and an unknown address get one answer', async () => {
  const wrong = await server.call('POST', '/auth/login', {
    email: boss.email,
    password: 'not it',
  });
  const unknown = await server.call('POST', '/auth/login', newLogin());
  expect(wrong).toMatchObject({status: 401, body: {code: 'wrong_credentials'}});
  expect(unknown).toMatchObject({status: 401, body: wrong.body});
});

test('a password works whichever way the keyboard composes its accents', async () => {
  const {id, email, password} = await createCompany(server, {
    password: 'caminhão-azul',
  });
  expect(
    await signInAgain(server, {email, password: password.normalize('NFD')}),
  ).toMatchObject({id});
});

test("the phone's id and model are kept with the session", async () => {
  const {email, password} = boss;
  await server.ok('POST', '/auth/login', {
    email,
    password,
    device: {id: 'f00d', model: 'Moto G'},
  });
  expect(
    await server.rows(
      "select user_id, device_model from sessions where device_id = 'f00d'",
    ),
  ).toEqual([{user_id: boss.id, device_model: 'Moto G'}]);
});

test('a session lasts while it is used, and ends after 60 idle days', async () => {
  const user = await createCompany(server);
  for (const [days, status] of [
    [59, 200],
    [59, 200],
    [61, 401],
  ]) {
    server.passTime(days * DAY_MS);
    expect((await user.call('GET', '/me')).status).toBe(status);
  }
});

test('a password reset ends every session and closes its socket', async () => {
  const first = await createCompany(server);
  const second = await signInAgain(server, first);
  const socket = await connect(server, second);
  const login = {...newLogin(), email: first.email};
  await server.ok('POST', '/auth/forgot-password', login);
  await server.ok('POST', '/auth/reset-password', {
    ...login,
    code: mailbox.codeFor(login.email),
  });

  expect(await socket.closed).toBe('io server disconnect');
  for (const session of [first, second]) {
    expect(await session.call('GET', '/me')).toMatchObject({
      status: 401,
      body: {code: SESSION_ENDED},
    });
  }
  await expect(connect(server, first)).rejects.toThrow(SESSION_ENDED);
  await expect(signInAgain(server, first)).rejects.toThrow('wrong_credentials');
  expect((await signInAgain(server, login)).id).toBe(first.id);
});

test('neither the log nor the database holds a token, a password or a code', async () => {
  const user = await signInAgain(server, await createCompany(server));
  await connect(server, user);
  await server.ok('POST', '/auth/forgot-password', user);
  const [{stored}] = await server.rows(
    `select row_to_json(everything)::text as stored from (
      select * from users join sessions on user_id = id join codes using (email) where email = $1
    ) everything`,
    [user.email],
  );
  const code = new RegExp(`[" ]${mailbox.codeFor(user.email)}\\b`);

  expect(stored).toContain('$argon2id$');
  expect(logged.join()).toContain('/auth/forgot-password');
  for (const secret of [user.token.split('.')[1], user.password, code]) {
    expect(stored + logged.join()).not.toMatch(secret);
  }
});

test('expired codes are forgotten, and sessions only once they have lapsed', async () => {
  const count = async table =>
    (await server.rows(`select from ${table}`)).length;
  await server.ok('POST', '/auth/signup', signUpForm());
  const sessions = await count('sessions');
  await forgetExpired({db: server.db, now: () => Date.now() + 30 * DAY_MS});
  expect([await count('codes'), await count('sessions')]).toEqual([
    0,
    sessions,
  ]);
  await forgetExpired({db: server.db, now: () => Date.now() + 365 * DAY_MS});
  expect(await count('sessions')).toBe(0);
});
