import {expect, test} from 'vitest';
import {addUser, createCompany} from '../../../server/test/support';
import {END_DAY, LOGOUT, message, START_DAY} from '../../fakes/taps';
import {until} from './app';
import {app, depot, driver, startEachSignedIn} from './signedIn';

startEachSignedIn();

/** The token expires with these taps unsent, and then the company deactivates the driver. */
async function leaveCompanyWith(...taps) {
  const ids = await app.recordOffline(...taps);
  await depot.expireTokensOf(driver);
  app.reconnect();
  await until(() => app.phase === 'signed_out');
  await depot.supervisor.ok('PATCH', `/users/${driver.id}`, {active: false});
  return ids;
}

async function joinAnotherCompany() {
  const supervisor = await createCompany(depot.server);
  return addUser(depot.server, supervisor, {email: driver.email});
}

const signIn = ({email, password}) =>
  app.sessions.signInWith('login', {email, password});

async function handIn() {
  expect(app.session.userId).toBe(driver.id);
  await until(() => app.state.profile.deactivated);
  await app.drained();
}

async function handInAndLogOut() {
  await handIn();
  const [logout] = await app.session.record(LOGOUT);
  await until(() => app.phase === 'signed_out');
  return logout.id;
}

test('a driver deactivated after their token expired signs in to hand in their records, and for nothing else', async () => {
  const ids = await leaveCompanyWith(START_DAY, END_DAY);
  await signIn(driver);
  await expect(app.session.http.get('/timeline')).rejects.toMatchObject({
    status: 403,
  });
  ids.push(await handInAndLogOut());
  expect(await depot.ledgerOf(driver)).toEqual(ids);

  await app.restart();
  await expect(signIn(driver)).rejects.toMatchObject({status: 403});
});

test('they can do so with a forgotten password', async () => {
  const ids = await leaveCompanyWith(START_DAY, END_DAY);
  const {email} = driver;
  await app.sessions.mailResetCode(email);
  await app.sessions.signInWith('reset-password', {
    email,
    code: depot.server.mailbox.codeFor(email),
    password: 'a brand new password',
  });
  ids.push(await handInAndLogOut());
  expect(await depot.ledgerOf(driver)).toEqual(ids);
});

test.each(['old', 'new'])(
  'once the address has joined another company, its %s password hands the records to the first, and the next sign-in opens the second',
  async password => {
    const ids = await leaveCompanyWith(START_DAY, END_DAY);
    const newcomer = await joinAnotherCompany();
    await signIn(password === 'old' ? driver : newcomer);
    ids.push(await handInAndLogOut());
    expect(await depot.ledgerOf(driver)).toEqual(ids);

    await expect(signIn(driver)).rejects.toMatchObject({status: 401});
    await signIn(newcomer);
    expect(app.session.userId).toBe(newcomer.id);
    expect(await depot.ledgerOf(newcomer)).toEqual([]);
  },
);

test('a record that the first company refuses does not bar the way to the second', async () => {
  await leaveCompanyWith(message(driver.id, 'Goodbye'));
  const newcomer = await joinAnotherCompany();
  await signIn(newcomer);
  await handIn();
  await app.session.record(LOGOUT);
  await app.session.outbox.signOutLeavingRest();
  await until(() => app.phase === 'signed_out');

  await signIn(newcomer);
  expect(app.session.userId).toBe(newcomer.id);
});
