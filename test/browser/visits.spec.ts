import {MINUTE_MS} from '@dayhaul/core';
import {expect, test} from './support';
import {markVisit, startDay} from './support/driverSteps';
import {answerDialog} from './support/forms';

const AWAY = {lat: 52.6, lng: 13.405};

const visitsOf = (server, driver) =>
  server.rows(
    `select site_id, source, floor(extract(epoch from left_at - arrived_at) / 60)::int as minutes
     from visits where driver_id = $1 order by arrived_at`,
    [driver.id],
  );

async function drive(phone, ...places) {
  for (const place of places) {
    await phone.sendFix(place);
    await phone.moveClock(10 * MINUTE_MS);
  }
}

test('check 7: two fixes inside a site and two outside make one visit', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await startDay(phone, company.vehicle);
  await page.getByRole('tab', {name: 'Visits'}).click();
  await expect(page.getByText('No sites today')).toBeVisible();
  await phone.inspect('visits-empty');
  const site = await company.addSite({radiusM: 100});
  await company.addSite({
    name: 'Zentrallager Brandenburgische Tiefkühlkost, Gate 14',
    lat: 52.51,
    lng: 13.43,
  });
  await expect(page.getByText('0 of 2 visited')).toBeVisible();

  const card = page.getByRole('group', {name: site.name});
  await drive(phone, site, site, {...AWAY, accuracyM: 5000});
  await expect(card).toContainText('On site');
  await drive(phone, AWAY, AWAY);
  await expect(card).toContainText(/\d\d:\d\d – \d\d:\d\d/);
  await phone.sendFix(AWAY);
  await expect(card).toContainText('52.5200, 13.4050 · 8.9 km away');
  await phone.inspect('visits');
  await expect
    .poll(() => visitsOf(server, company.driver))
    .toEqual([{site_id: site.id, source: 'geofence', minutes: 30}]);

  await markVisit(phone, 'Arrived at', {name: 'Zentrallager'});
  await page.getByRole('tab', {name: 'Timeline'}).click();
  await expect(page.getByText(/Tapped 10.\d\skm away/)).toBeVisible();
});

test('with location denied, records have no place and visits are manual until it is allowed', async ({
  company,
  openPhone,
  server,
}) => {
  const site = await company.addSite();
  const distant = await company.addSite({name: 'Quay', lat: 52.3});
  const phone = await openPhone({
    as: company.driver,
    permissions: {location: 'denied'},
  });
  const {page} = phone;
  await Promise.all([
    startDay(phone, company.vehicle),
    answerDialog(page, 'Continue'),
  ]);
  await expect(page.getByText('Location is off')).toBeVisible();
  await phone.inspect('home-location-denied');
  await markVisit(phone, 'Arrived at', site);
  await markVisit(phone, 'Left', site);
  await markVisit(phone, 'Arrived at', distant);
  await markVisit(phone, 'Arrived at', site);
  await expect(page.getByRole('group', {name: 'Quay'})).toContainText(
    'Visited',
  );
  await phone.inspect('visits-manual');
  expect(await phone.read('watchingLocation')).toBe(false);

  await phone.setPermission('location', 'granted');
  await expect(page.getByText('Location is off')).toHaveCount(0);
  await drive(phone, AWAY, AWAY);
  const closed = {
    site_id: site.id,
    source: 'manual',
    minutes: expect.any(Number),
  };
  await expect
    .poll(() => visitsOf(server, company.driver))
    .toEqual([closed, {...closed, site_id: distant.id}, closed]);
  expect(
    await server.rows(
      'select lat, lng from journey_events where driver_id = $1',
      [company.driver.id],
    ),
  ).toEqual([{lat: null, lng: null}]);
});
