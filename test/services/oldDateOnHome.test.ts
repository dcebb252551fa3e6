import {DAY_MS, HOUR_MS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {
  selectCurrentDate,
  selectTotalsOf,
} from '../../src/redux/journeySelectors';
import {ANA} from '../fakes/ids';
import {END_DAY, PAUSE, START_DAY} from '../fakes/taps';
import {Rig} from '../outbox/rig';

test('on a new phone, Home counts the earlier journey of the date that was left open', async () => {
  const rig = await Rig.signedIn();
  rig.setNetwork();
  for (const tap of [START_DAY, END_DAY, START_DAY, PAUSE]) {
    await rig.record(tap);
    await rig.clock.advance(HOUR_MS);
  }
  rig.phone.kill();
  await rig.clock.advance(3 * DAY_MS);

  const {phone, clock} = await rig.anotherPhone();
  const date = selectCurrentDate(phone.state, ANA, clock.now());
  expect(selectTotalsOf(phone.state, ANA)([date], clock.now())).toMatchObject([
    {date: '2026-03-02', workedMin: 120},
  ]);
});
