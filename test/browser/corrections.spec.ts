import {dateIn, DAY_MS, HOUR_MS, startOfDate} from '@dayhaul/core';
import {expect, postTaps, test} from './support';
import {
  answerChecklist,
  endTrip,
  expectState,
  fillChecklist,
  startActivity,
  startDay,
  swipe,
} from './support/driverSteps';
import {answerDialog, field, press} from './support/forms';

const TIMEZONE = 'Europe/Berlin';

const checklist = (name, moment) => ({
  name,
  moment,
  items: [{key: 'pallets', label: 'Pallets', kind: 'number', required: true}],
});
const row = (page, name) => page.getByRole('group', {name, exact: true});
const shown = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

test('a wrong clock and a wrong tap, with no signal, cost no minute', async ({
  company,
  openPhone,
  server,
}) => {
  const phone = await openPhone({as: company.driver});
  const {page} = phone;
  await expectState(phone, 'off');
  await phone.goOffline();
  await phone.missetClock(DAY_MS);
  await startDay(phone, company.vehicle);
  await startActivity(phone, 'waiting');
  await phone.missetClock(-2 * DAY_MS);
  await phone.moveClock(2 * HOUR_MS);
  await expect(page.getByRole('timer')).toHaveText(/^02:0/);

  await startActivity(phone, 'rest');
  await expectState(phone, 'rest');
  await phone.inspect('home-undo');
  await press(page, 'Undo');
  await expectState(phone, 'waiting');
  await expect(page.getByRole('timer')).toHaveText(/^02:0/);
  await swipe(phone, 'End day');
  await answerDialog(page, 'End both');
  await expect(page.getByText('7 records still to send')).toBeVisible();

  await press(page, /^Sync:/);
  await expect(row(page, 'Rest started')).toContainText('2 records');
  await expect(row(page, 'Back to work')).toHaveCount(0);
  await phone.goOnline();
  await expect
    .poll(() =>
      server.rows(
        `select worked_min / 10 as tens, abs(extract(epoch from now() - started_at)) < 3600 as today
         from journeys where driver_id = $1`,
        [company.driver.id],
      ),
    )
    .toEqual([{tens: 12, today: true}]);
});

test('a wrong truck and a mistyped reading are put right, and a checklist left open stays due', async ({
  company,
  openPhone,
  server,
}) => {
  await company.addTemplate(checklist('Walk-round', 'start_day'));
  await company.addTemplate(checklist('Cargo', 'end_trip'));
  const neighbour = await company.addVehicle({plate: 'WWWWWWWWWWWWWWWWWWWW'});
  // At noon, so that both journeys start on one date.
  const noon =
    startOfDate(TIMEZONE, dateIn(TIMEZONE, Date.now())) + 36 * HOUR_MS;
  const phone = await openPhone({as: company.driver, time: noon});
  const {page} = phone;
  await startDay(phone, neighbour);
  await expect(page.getByRole('heading', {name: 'Walk-round'})).toBeVisible();
  await expect(shown(page, neighbour.plate).last()).toBeVisible();
  await press(page, 'Change vehicle');
  await phone.scanText(company.vehicle.qrPayload);
  await expect(page.getByText('Changed to ABC-1D23')).toBeVisible();
  await fillChecklist(phone, {Pallets: '0'});

  await press(page, 'Start driving');
  await endTrip(phone, 121_450);
  await answerChecklist(phone, {Pallets: '33'});
  await press(page, 'Back');
  await press(page, 'Undo trip end');
  await endTrip(phone, 120_450);
  await press(page, 'Back');
  await press(page, 'Start driving');
  await endTrip(phone, 120_500);
  await fillChecklist(phone, {Pallets: '12'});

  await swipe(phone, 'End day');
  await expect(page.getByRole('alertdialog')).toContainText('Cargo');
  await answerDialog(page, 'Open checklist');
  await expect(field(page, 'Pallets')).toHaveValue('33');
  await press(page, 'Back');
  await swipe(phone, 'End day');
  await answerDialog(page, 'End day anyway');
  await page.getByRole('tab', {name: 'Timeline'}).click();
  await page.getByRole('radio', {name: 'Checklist'}).click();
  await expect(
    row(page, 'Checklist').filter({hasText: 'Not filled in'}),
  ).toContainText('Cargo');
  await page.getByRole('radio', {name: 'Trip ended'}).click();
  await expect(page.getByText(/to 121,450/)).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect
    .poll(() =>
      server.rows(
        'select start_odometer as start, end_odometer as end from trips where driver_id = $1 order by 1',
        [company.driver.id],
      ),
    )
    .toEqual([
      {start: 120_300, end: 120_450},
      {start: 120_450, end: 120_500},
    ]);
});

test('the office sees a day left open as such, with its recorded hours', async ({
  company,
  openPhone,
}) => {
  const time = Date.now() - 107 * HOUR_MS;
  await postTaps(company.driver, [
    {
      type: 'start_day',
      time,
      bind: {method: 'qr', vehicleId: company.vehicle.id},
    },
    {type: 'start_activity', activity: 'loading', time: time + 8 * HOUR_MS},
  ]);
  const {page} = await openPhone({as: company.supervisor});
  await press(page, 'Timeline of Ana Silva');
  await expect(page.getByText(/was left open/)).toBeVisible();
  await expect(row(page, 'Worked: 8 h')).toBeVisible();

  await press(page, 'Back');
  await page.getByRole('tab', {name: 'Setup'}).click();
  await press(page, /^People/);
  await press(page, /^Ana Silva/);
  await press(page, 'Deactivate');
  await expect(page.getByRole('alertdialog')).toContainText(
    'Their day is still open',
  );
});
