import {HOUR_MS, MINUTE_MS, toInstant} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {selectTotalsOf} from '../../src/redux/journeySelectors';
import {selectOpenJourney} from '../../src/redux/selectors';
import {never} from '../fakes/clock';
import {ANA} from '../fakes/ids';
import {replaceContents} from '../fakes/replaceContents';
import {END_ACTIVITY, END_DAY, message, otherWork, PAUSE} from '../fakes/taps';
import {offline} from '../fakes/wire';
import {Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

/** Sends the taps an hour apart. The storage then goes back to before them, and the signal is gone. */
async function sendAndForget(...taps) {
  const backup = new Map(rig.phone.storage.rows);
  await rig.reconnect();
  for (const tap of taps) {
    await rig.record(tap);
    await rig.clock.advance(HOUR_MS);
  }
  rig.phone.kill();
  replaceContents(rig.phone.storage.rows, backup);
  rig.setNetwork(offline);
  await rig.restart();
}

test.each([
  ['as it was, is stored once', 'Late', ['Late']],
  ['with another text, is not lost', 'Flat tyre', ['Late', 'Flat tyre']],
])('a draft that a rollback brings back, sent %s', async (_, body, stored) => {
  const id = rig.phone.newId();
  await sendAndForget({...message(ANA, 'Late'), id});
  await rig.record({...message(ANA, body), id});
  await rig.reconnect();

  expect(rig.server.itemsOf(ANA).map(({payload}) => payload.body)).toEqual(
    stored,
  );
  expect(rig.status.waiting).toBe(0);
});

test('work saved again from such a draft ends the break that the phone had lost', async () => {
  await rig.startDay();
  const form = {...otherWork('Customs'), id: rig.phone.newId()};
  await sendAndForget(form, PAUSE);
  await rig.record(form);
  await rig.clock.advance(HOUR_MS);
  await rig.record(END_ACTIVITY, END_DAY);
  await rig.reconnect();

  expect(rig.shownIds.toSorted()).toEqual(rig.storedIds.toSorted());
  expect(
    selectTotalsOf(rig.phone.state, ANA)(['2026-03-02'], rig.clock.now()),
  ).toMatchObject([{workedMin: 120, breakMin: 60}]);
});

test('a record made offline after a rollback is numbered above all that the phone has lost', async () => {
  await rig.startDay();
  await sendAndForget(PAUSE, END_ACTIVITY);
  await rig.record(PAUSE);
  await rig.reconnect();

  const [lastLost, made] = rig.server.itemsOf(ANA).slice(-2);
  expect(made.seq).toBeGreaterThan(lastLost.seq);
  expect(selectOpenJourney(rig.phone.state).state).toBe('pause');
});

test('a refill shows as waiting while the disk is still busy with its entries', async () => {
  const restore = rig.server.backUp();
  await rig.startDay(3);
  await rig.reconnect();
  restore();

  rig.disk = ({keys}, perform) =>
    keys[0]?.includes('/o/') ? never() : perform();
  await rig.reconnect(call =>
    call.route === 'http' ? rig.server.answer(call) : offline(call),
  );
  expect(rig.status.waiting).toBe(3);
});

test('a record made with the clock ahead is reported as waiting since it was really made', async () => {
  const madeAt = rig.clock.now();
  rig.clock.jump(3 * HOUR_MS);
  await rig.startDay();
  rig.clock.jump(-3 * HOUR_MS);
  await rig.clock.advance(20 * MINUTE_MS);

  await rig.reconnect(offline);
  expect(rig.requests.find(({id}) => id === 'POST /check').body).toMatchObject({
    waitingSince: toInstant(madeAt),
  });
});

test('a record made with the clock ahead is reported truly behind one of an earlier boot too', async () => {
  rig.clock.jump(3 * HOUR_MS);
  rig.clock.reboot();
  await rig.restart();
  await rig.startDay();
  rig.clock.reboot();
  await rig.restart();
  await rig.clock.advance(10 * MINUTE_MS);
  const madeAt = rig.clock.trueNow();
  await rig.record(PAUSE);
  rig.clock.jump(-3 * HOUR_MS);
  await rig.clock.advance(20 * MINUTE_MS);

  await rig.reconnect(offline);
  expect(rig.requests.find(({id}) => id === 'POST /check').body).toMatchObject({
    waitingSince: toInstant(madeAt),
  });
});

test('a phone that lost all its storage can end a break that it stamped with the clock ahead', async () => {
  rig.phone.kill();
  rig.clock.reboot();
  rig.clock.jump(3 * HOUR_MS);
  await rig.restart();
  await rig.startDay();
  await rig.record(PAUSE);
  await rig.reconnect();

  rig.phone.kill();
  rig.phone.storage.rows.clear();
  rig.clock.jump(-3 * HOUR_MS);
  await rig.clock.advance(20 * MINUTE_MS);
  await rig.signIn();
  await rig.record(END_ACTIVITY);
  expect(selectOpenJourney(rig.phone.state).state).toBe('working');
});
