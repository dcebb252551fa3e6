import {HOUR_MS, toInstant} from '@dayhaul/core';
import {expect, postTaps, test} from './support';
import {expectState, startActivity, swipe} from './support/driverSteps';
import {answerDialog, fillIn, press, tile} from './support/forms';
import {garbleEvents} from './support/garbleEvents';

test.describe('a day left open', () => {
  const friday = time => Date.parse(`2026-03-06T${time}+01:00`);
  const endOf = (server, driver) =>
    server.rows(
      'select ended_at, worked_min from journeys where driver_id = $1',
      [driver.id],
    );
  const start = ({vehicle}) => ({
    type: 'start_day',
    time: friday('12:00'),
    bind: {method: 'qr', vehicleId: vehicle.id},
  });

  test('through a night in the cab can go on, or end when the rest began', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [
      start(company),
      {type: 'start_activity', activity: 'rest', time: friday('22:15:20')},
    ]);
    const phone = await openPhone({
      as: company.driver,
      time: friday('22:15') + 11 * HOUR_MS,
    });
    const {page} = phone;
    await expect(page.getByText('Did your day end earlier?')).toBeVisible();
    await expect(tile(page, 'End Fri 6 Mar at 22:15')).toBeVisible();
    await expect(page.getByText(/with 2\sh 15\smin overtime/)).toBeVisible();
    await phone.inspect('home-forgotten');
    await press(page, 'Keep counting on Fri 6 Mar');
    await expect(page.getByRole('button', {name: 'End rest'})).toBeVisible();

    await swipe(phone, 'End day');
    await answerDialog(page, 'I finished earlier');
    await press(page, 'End day at this time');
    await expectState(phone, 'off');
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('22:15:20')), worked_min: 615}]);
  });

  test('shows the hours that an earlier end will give, without a refused pause', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [start(company)]);
    const phone = await openPhone({as: company.driver, time: friday('13:00')});
    const {page} = phone;
    await expectState(phone, 'working');
    await garbleEvents(page, ['pause']);
    await startActivity(phone, 'pause');
    await expect(
      page.getByText(/^“Pause” since .+ not accepted/),
    ).toBeVisible();
    await phone.inspect('home-pause-refused');
    await phone.moveClock(2 * HOUR_MS);

    await press(page, 'I finished earlier');
    await fillIn(page, {Time: '14:30'});
    await expect(
      page.getByRole('group', {name: /^Worked/}),
    ).toHaveAccessibleName(/: 2\sh 30\smin$/);
    await press(page, 'End day at this time');
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('14:30')), worked_min: 150}]);
  });

  test('by a refused End day says so on Home, and closes at the time that it really ended', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [start(company)]);
    const phone = await openPhone({as: company.driver, time: friday('16:00')});
    const {page} = phone;
    await expectState(phone, 'working');
    await garbleEvents(page, ['end_day']);
    await press(page, 'I finished earlier');
    await fillIn(page, {Time: '15:30'});
    await press(page, 'End day at this time');
    await expect(page.getByText('End day was not accepted')).toBeVisible();
    await phone.moveClock(HOUR_MS);
    await phone.inspect('home-end-refused');

    await page.unroute('**/outbox');
    await press(page, 'End Fri 6 Mar at 15:30');
    await expect(page.getByText('End day was not accepted')).toBeHidden();
    await expect(tile(page, /^Worked: 3\sh 30\smin$/)).toBeVisible();
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('15:30')), worked_min: 210}]);
  });

  test('over the weekend is asked about first, and ends with its trip at the time typed', async ({
    company,
    openPhone,
    server,
  }) => {
    await postTaps(company.driver, [
      start(company),
      {
        type: 'start_activity',
        activity: 'driving',
        startOdometer: 120_300,
        time: friday('13:00'),
      },
    ]);
    const phone = await openPhone({
      as: company.driver,
      time: friday('06:00') + 72 * HOUR_MS,
    });
    const {page} = phone;
    const question = page.getByRole('dialog', {
      name: 'Did your day end earlier?',
    });
    await expectState(phone, 'driving');
    await press(page, 'Actions');
    await press(question, 'Close');
    await expect(question).toHaveCount(0);
    await press(page, 'End trip');
    await press(question, 'End Fri 6 Mar');
    await fillIn(page, {Time: '11.30', 'Odometer at the end': '120 600'});
    await press(page, 'End day at this time');
    await expect(
      page.getByText('That time is before your day started'),
    ).toBeVisible();
    await fillIn(page, {Time: '12:30'});
    await phone.inspect('forgotten-form');
    await press(page, 'End day at this time');
    await expect(page.getByRole('alertdialog')).toContainText(
      'You recorded work until 13:00. This time gives 30 min in place of 60 min',
    );
    await answerDialog(page, 'Change the time');
    await fillIn(page, {Time: '5:30 pm'});
    await expect(
      page.getByRole('group', {name: /^Worked.*5\sh 30\smin/}),
    ).toBeVisible();
    await press(page, 'End day at this time');

    await expectState(phone, 'off');
    await expect
      .poll(() => endOf(server, company.driver))
      .toEqual([{ended_at: toInstant(friday('17:30')), worked_min: 330}]);
    expect(
      await server.rows(
        'select ended_at, end_odometer from trips where driver_id = $1',
        [company.driver.id],
      ),
    ).toEqual([{ended_at: toInstant(friday('17:30')), end_odometer: 120_600}]);
  });
});
