import {randomUUID} from 'node:crypto';
import {createPhone} from '../../server/test/support';
import {expect, test} from './support';
import {
  endTrip,
  expectState,
  markVisit,
  startActivity,
  startDay,
  swipe,
} from './support/driverSteps';
import {answerDialog, field, fillIn, press} from './support/forms';

async function colleagueDrives(company, vehicle, endOdometer: number) {
  const colleague = createPhone(await company.addUser());
  const day = colleague.day(Date.now());
  const trip = {id: randomUUID(), startOdometer: vehicle.startOdometer};
  await colleague.deliver(
    day.start({method: 'qr', vehicleId: vehicle.id}),
    day.event('driving', 0, {trip}),
    day.record('trip_end', 0, {tripId: trip.id, endOdometer}),
  );
}

test('a second driver, with the app open, takes a truck over at its newest reading', async ({
  company,
  openPhone,
  server,
}) => {
  const vehicle = await company.addVehicle({
    plate: 'K-X 7',
    startOdometer: 5000,
  });
  const phone = await openPhone({as: company.driver});
  await expectState(phone, 'off');
  await colleagueDrives(company, vehicle, 5400);

  await startDay(phone, vehicle);
  await expect(phone.page.getByText('5,400 km')).toBeVisible();
  await startActivity(phone, 'driving');
  await endTrip(phone, 5500);
  await expect
    .poll(() =>
      server.rows(
        'select start_odometer, end_odometer from trips where driver_id = $1',
        [company.driver.id],
      ),
    )
    .toEqual([{start_odometer: 5400, end_odometer: 5500}]);
  expect((await company.supervisor.ok('GET', '/reviews')).reviews).toEqual([]);
});

test("a deleted truck's code tells the driver, and binds the truck that has its plate again", async ({
  company,
  openPhone,
  server,
}) => {
  const {supervisor, driver, vehicle} = company;
  await supervisor.ok('DELETE', `/vehicles/${vehicle.id}`);
  const phone = await openPhone({as: driver});
  const {page} = phone;
  await swipe(phone, 'Start day');
  await phone.scanText(vehicle.qrPayload);
  await expect(page.getByText('ABC-1D23 has been removed')).toBeVisible();
  await phone.inspect('bind-removed');

  await answerDialog(page, 'Scan another');
  const again = await company.addVehicle();
  // Until the phone has heard of it, and takes the code for a new read.
  await expect(async () => {
    await phone.scanText(vehicle.qrPayload);
    await expect(page.getByText('old code for ABC-1D23')).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
  await phone.inspect('bind-old-code');
  await answerDialog(page, 'Use this vehicle');
  await expect
    .poll(() =>
      server.rows('select vehicle_id from journeys where driver_id = $1', [
        driver.id,
      ]),
    )
    .toEqual([{vehicle_id: again.id}]);

  await supervisor.ok('DELETE', `/vehicles/${again.id}`);
  await expect(page.getByText('Removed', {exact: true})).toBeVisible();
  await phone.inspect('home-removed-vehicle');
});

test('a site that is deleted while the driver stands there keeps its name, also offline after a restart', async ({
  company,
  openPhone,
}) => {
  const [site, other] = [
    await company.addSite(),
    await company.addSite({name: 'Quay', lat: 50}),
  ];
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await startDay(phone, company.vehicle);
  await markVisit(phone, 'Arrived at', site);
  await company.supervisor.ok('DELETE', `/sites/${site.id}`);
  await company.supervisor.ok('DELETE', `/sites/${other.id}`);
  await expect(page.getByRole('group', {name: 'Quay'})).toBeHidden();
  await expect(
    page.getByRole('button', {name: 'Left North depot'}),
  ).toBeVisible();
  await phone.inspect('visits-deleted-site');

  await phone.goOffline();
  await phone.restart();
  await page.getByRole('tab', {name: 'Timeline'}).click();
  await expect(page.getByText('North depot').first()).toBeVisible();
});

test('a stale form keeps newer work, and replaces it only when saved again', async ({
  company,
  openPhone,
}) => {
  const {supervisor} = company;
  const site = await company.addSite();
  const office = await openPhone({as: supervisor});
  const {page} = office;
  const rule = async () => (await supervisor.ok('GET', '/me')).workRule;
  await page.getByRole('tab', {name: 'Setup'}).click();

  await press(page, /^Work rules/);
  await fillIn(page, {'Longest drive, in minutes': '270'});
  await company.setWorkRule({
    dailyStandardMin: 540,
    maxContinuousDriveMin: 300,
  });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('changed this to 300');
  await office.inspect('work-rules-clash');
  await press(page, 'Save');
  await expect
    .poll(rule)
    .toMatchObject({dailyStandardMin: 540, maxContinuousDriveMin: 270});

  await press(page, /^Sites/);
  await press(page, /^North depot/);
  await fillIn(page, {Radius: '300'});
  await supervisor.ok('DELETE', `/sites/${site.id}`);
  await press(page, 'Save');
  await expect(page.getByText('someone else has deleted this')).toBeVisible();
  await office.inspect('site-deleted-meanwhile');
  expect((await supervisor.ok('GET', '/me')).sites).toEqual([]);
});

test("Setup's lists show who really goes to a site and the current readings, and a search starts at the top", async ({
  company,
  openPhone,
}) => {
  const {supervisor, driver, vehicle} = company;
  const gone = await company.addUser();
  await company.addSite({
    name: 'Past',
    assignments: [{driverId: driver.id, date: '2020-01-01'}],
  });
  await company.addSite({name: 'Left', assignments: [{driverId: gone.id}]});
  await supervisor.ok('PATCH', `/users/${gone.id}`, {active: false});
  for (let number = 10; number < 40; number++) {
    await company.addVehicle({plate: `B-DH ${number}`});
  }
  const office = await openPhone({as: supervisor});
  const {page} = office;
  const row = (name: RegExp) => page.getByRole('button', {name});
  await page.getByRole('tab', {name: 'Setup'}).click();
  await press(page, /^Sites/);
  await expect(row(/On nobody's list$/)).toHaveCount(2);
  await office.inspect('sites-for-nobody');
  await press(page, 'Back');

  await colleagueDrives(company, vehicle, 120_700);
  await press(page, /^Vehicles/);
  await press(page, 'ABC-1D23 120,700 km');
  await press(page, 'Share for printing');
  await expect.poll(() => office.sharedImages()).toHaveLength(1);
  const [{png}] = await office.sharedImages();
  const pixelsWide = png.readUInt32BE(16);
  expect(pixelsWide).toBeGreaterThanOrEqual(1200);
  await press(page, 'Back');

  await row(/^ABC/).hover();
  await page.mouse.wheel(0, 1200);
  await expect(row(/^ABC/)).not.toBeInViewport();
  await field(page, 'Search').fill('B-DH');
  await expect(row(/^B-DH 10/)).toBeInViewport();
});
