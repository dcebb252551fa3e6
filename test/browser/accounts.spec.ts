import {MINUTE_MS} from '@dayhaul/core';
import {newLogin} from '../../server/test/support';
import {expect, test} from './support';
import {expectState, swipe} from './support/driverSteps';
import {
  answerDialog,
  field,
  fillIn,
  logOut,
  press,
  signIn,
} from './support/forms';

test('check 1: a new company adds a vehicle and invites a driver, who scans its code and starts the day', async ({
  mail,
  openPhone,
  server,
}) => {
  test.slow();
  const founder = newLogin();
  const driver = newLogin();

  const office = await openPhone();
  await press(office.page, /^Create a company/);
  await fillIn(office.page, {
    'Company name': 'Irmãos <b> & "Filhos" 🚚',
    'Your name': 'ليلى حداد',
    'E-mail': founder.email,
    'New password': founder.password,
    Timezone: 'Curitiba',
  });
  await office.inspect('sign-up');
  await press(office.page, /^America\/Sao_Paulo/);

  mail.refuseNextTo(founder.email);
  await press(office.page, 'Send code');
  await expect(office.page.getByRole('alert')).toContainText(
    'The e-mail could not be sent',
  );
  await press(office.page, 'Send code');
  const discarded = await mail.codeFor(founder.email);
  await expect(field(office.page, 'Code')).toBeVisible();
  await press(office.page, 'Back');
  await press(office.page, 'Send code');
  await fillIn(office.page, {Code: discarded});
  await press(office.page, 'Create company');
  await expect(office.page.getByRole('alert')).toContainText('newest e-mail');
  const code = await mail.codeFor(founder.email);
  await fillIn(office.page, {Code: `${code.slice(0, 3)} ${code.slice(3)}`});
  await office.inspect('sign-up-code');
  await press(office.page, 'Create company');

  await office.page.getByRole('tab', {name: 'Setup'}).click();
  await office.inspect('setup-empty');
  await press(office.page, /^Vehicles/);
  await office.inspect('vehicles-empty');
  await press(office.page, 'Add vehicle');
  await fillIn(office.page, {Plate: 'RIO-2A18', Odometer: '84.200'});
  await press(office.page, 'Save');
  await press(office.page, 'Share for printing');
  await expect.poll(() => office.sharedImages()).toHaveLength(1);
  const [label] = await office.sharedImages();
  await office.inspect('vehicle-code');
  await press(office.page, 'Back');
  await press(office.page, 'Back');

  await press(office.page, /^People/);
  await press(office.page, 'Invite someone');
  await fillIn(office.page, {
    'Full name': "Seán O'Neill",
    'E-mail': driver.email,
  });
  await office.inspect('invite-form');
  await press(office.page, 'Send invite');

  const cab = await openPhone();
  await press(cab.page, /^Accept an invite/);
  await fillIn(cab.page, {
    Code: await mail.codeFor(driver.email),
    'E-mail': driver.email,
    'New password': driver.password,
  });
  expect(mail.to(driver.email)[0].text).toContain('Irmãos <b> & "Filhos" 🚚');
  await cab.inspect('accept-invite');
  await press(cab.page, 'Join company');
  await expect(cab.page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expect(
    office.page.getByRole('button', {name: /^Seán O'Neill .* Driver$/}),
  ).toBeVisible();

  await swipe(cab, 'Start day');
  await cab.scanImage(label.png);
  await expectState(cab, 'working');
  await expect(cab.page.getByText('RIO-2A18', {exact: true})).toBeVisible();
  await expect
    .poll(() =>
      server.rows(
        `select bind_method, unverified from journeys join users on users.id = driver_id where email = $1`,
        [driver.email],
      ),
    )
    .toEqual([{bind_method: 'qr', unverified: false}]);
});

test('sign-in names what is wrong, keeps what was typed and offers a retry', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  const {email, password} = company.driver;
  await expect(field(page, 'E-mail')).toBeVisible();
  await phone.inspect('sign-in');

  await signIn(page, {email: 'ana', password: ''});
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an e-mail address, like ana@example.com',
    'Enter your password',
  ]);

  await signIn(page, {
    email: ` ${email.toUpperCase()} `,
    password: 'a wrong one',
  });
  await expect(page.getByRole('alert')).toContainText('the password is wrong');

  await phone.goOffline();
  await fillIn(page, {Password: password});
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await phone.inspect('sign-in-offline');

  await phone.goOnline();
  const profile = ({pathname}: URL) => pathname === '/me';
  await page.route(profile, route => route.abort());
  await press(page, 'Retry');
  await press(page, 'Back to sign-in');
  await page.unroute(profile);
  await signIn(page, {email, password});
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a passkey added in Settings signs in without a password', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({as: company.supervisor});
  const {page} = phone;
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('WebAuthn.enable');
  await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });

  await page.getByRole('tab', {name: 'Settings'}).click();
  await press(page, /^Add a passkey/);
  await expect(page.getByText('Passkey added')).toBeVisible();
  await phone.inspect('settings-supervisor');
  await logOut(page);

  await press(page, 'Use a passkey');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await expect(page.getByText(company.supervisor.email)).toBeVisible();
});

test('a forgotten password is reset with the newest mailed code, which signs other phones out', async ({
  company,
  mail,
  openPhone,
}) => {
  const {email} = company.driver;
  const password = 'a brand new password';
  const other = await openPhone({as: company.driver});
  await expect(other.page.getByRole('tab', {name: 'Home'})).toBeVisible();

  const phone = await openPhone();
  const {page} = phone;
  await fillIn(page, {'E-mail': email});
  await press(page, 'Forgot password?');
  await phone.inspect('forgot-password');
  await press(page, 'Send code');
  await expect(page.getByText('Send a new code in')).toBeVisible();
  const replaced = await mail.codeFor(email);
  await phone.moveClock(MINUTE_MS);
  await press(page, 'Send a new code');
  await expect(page.getByText('A new e-mail is on its way')).toBeVisible();

  await fillIn(page, {Code: replaced, 'New password': password});
  await press(page, 'Set password');
  await expect(page.getByRole('alert')).toContainText('This code is wrong');
  await phone.inspect('reset-password');
  await fillIn(page, {Code: await mail.codeFor(email)});
  await press(page, 'Set password');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();

  await expect(other.page.getByText('Your session has ended')).toBeVisible();
  await signIn(other.page, {email, password});
  await expect(other.page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a supervisor corrects a name, and is asked before adding a look-alike plate', async ({
  company,
  openPhone,
}) => {
  const office = await openPhone({as: company.supervisor});
  const {page} = office;
  const me = () => company.driver.ok('GET', '/me');
  await page.getByRole('tab', {name: 'Setup'}).click();
  await press(page, /^People/);
  await press(page, /^Ana Silva/);
  await press(page, 'Edit name');
  await fillIn(page, {'Full name': 'Anna da Silva'});
  await office.inspect('rename');
  await press(page, 'Save');
  await expect(
    page.getByRole('button', {name: /^Anna da Silva/}),
  ).toBeVisible();
  expect((await me()).profile.fullName).toBe('Anna da Silva');
  await press(page, 'Back');

  await press(page, /^Vehicles/);
  await press(page, 'Add vehicle');
  await fillIn(page, {Plate: 'ABC1D23', Odometer: '0'});
  await press(page, 'Save');
  await expect(page.getByRole('alertdialog')).toContainText('ABC-1D23');
  await office.inspect('plate-alike');
  await answerDialog(page, 'Cancel');
  await press(page, 'Save');
  expect((await me()).vehicles).toHaveLength(1);
  await answerDialog(page, 'Save anyway');
  await expect(
    page.getByRole('img', {name: 'QR code for ABC1D23'}),
  ).toBeVisible();
});
