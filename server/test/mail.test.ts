import {generate} from 'selfsigned';
import {expect, onTestFinished, test} from 'vitest';
import {startMailServer} from '../../test/browser/support/mailServer';
import {smtpMailer} from '../src';
import {AWKWARD_TEXT, serverForFile} from './harness';
import {createCompany, signUpForm} from './support';

const LOGIN = {username: 'post@example.com', password: 'p@ss/w:rd #1%'};
const {private: key, cert} = await generate(
  [{name: 'commonName', value: 'localhost'}],
  {algorithm: 'sha256'},
);
const TRUSTED = `tls.ca=${encodeURIComponent(cert)}`;

let mailer;
const server = await serverForFile({mailer: {send: mail => mailer.send(mail)}});

/** Has the server mail through an SMTP server that wants a login, and would take one unencrypted. */
async function mailThrough(
  query,
  {password = LOGIN.password, ...smtpOptions} = {},
) {
  const logins = [];
  const mailbox = await startMailServer({
    key,
    cert,
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth(auth, {secure}, done) {
      logins.push({username: auth.username, secure});
      done(auth.password === LOGIN.password ? null : new Error('Wrong login'), {
        user: auth.username,
      });
    },
    ...smtpOptions,
  });
  onTestFinished(mailbox.stop);
  const login = [LOGIN.username, password].map(encodeURIComponent).join(':');
  const scheme = smtpOptions.secure ? 'smtps' : 'smtp';
  mailer = smtpMailer(
    `${scheme}://${login}@${new URL(mailbox.url).host}?${query}`,
    'Dayhaul <no-reply@example.com>',
  );
  return {mailbox, logins};
}

test.each([
  ['STARTTLS', {}],
  ['TLS', {secure: true}],
])(
  'a code arrives through %s and a login, at a domain with an umlaut',
  async (_, options) => {
    const {mailbox, logins} = await mailThrough(TRUSTED, options);
    const email = `ana${options.secure ? '.tls' : ''}@spedition-müller.example`;
    const boss = await createCompany(
      {url: server.url, mailbox},
      {email, companyName: AWKWARD_TEXT},
    );

    expect((await boss.ok('GET', '/me')).profile.email).toBe(email);
    expect(mailbox.to(email)[0].text).toContain(AWKWARD_TEXT);
    expect(logins).toEqual([{username: LOGIN.username, secure: true}]);
  },
);

test('a relay with no TLS is used when the address says so', async () => {
  const {logins} = await mailThrough('requireTLS=false', {
    disabledCommands: ['STARTTLS'],
  });
  await server.ok('POST', '/auth/signup', signUpForm());
  expect(logins).toEqual([{username: LOGIN.username, secure: false}]);
});

test.each([
  ['offers no STARTTLS', TRUSTED, {disabledCommands: ['STARTTLS']}, 0],
  [
    'offers none to an address that demands it',
    'requireTLS=true',
    {disabledCommands: ['STARTTLS']},
    0,
  ],
  ['has an unknown certificate', '', {}, 0],
  ['refuses the login', TRUSTED, {password: 'not it'}, 1],
])(
  'when the mail server %s, the user is told and the password stays secret',
  async (_, query, options, tries) => {
    const {logins} = await mailThrough(query, options);
    expect(
      await server.call('POST', '/auth/signup', signUpForm()),
    ).toMatchObject({status: 503, body: {code: 'mail_failed'}});
    expect(logins.map(login => login.secure)).toEqual(Array(tries).fill(true));
  },
);
