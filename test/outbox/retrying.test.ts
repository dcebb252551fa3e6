import {DAY_MS, HOUR_MS} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {never} from '../fakes/clock';
import {soundDisk} from '../fakes/phone';
import {ANA} from '../fakes/ids';
import {END_ACTIVITY, PAUSE} from '../fakes/taps';
import {offline, UNAVAILABLE} from '../fakes/wire';
import {failing, Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

const secondsOfCalls = () => rig.calls.map(({at}) => at / 1_000);
const untilNextTry = () => rig.status.nextTryAt - rig.clock.now();

test('tries wait 5 s, 30 s, 2 min and then 10 min each', async () => {
  await rig.startDay();
  await rig.clock.advance(2_000_000);
  expect(secondsOfCalls()).toEqual([0, 5, 35, 155, 755, 1_355, 1_955]);
});

test('the status tells what waits, why, and when the next try is', async () => {
  await rig.startDay(3);
  await rig.clock.advance(5_000);
  expect(rig.status).toMatchObject({
    waiting: 3,
    sending: false,
    holdUp: {code: 'no_answer'},
  });
  expect(untilNextTry()).toBe(30_000);

  rig.setNetwork(never);
  await rig.clock.advance(31_000);
  expect(rig.status).toMatchObject({
    sending: true,
    holdUp: {code: 'no_answer'},
  });
});

test('a try that follows a failed one at once still shows why that one failed', async () => {
  rig.setNetwork(never);
  await rig.startDay(2);
  await rig.clock.advance(15_000);
  expect(rig.status).toMatchObject({
    sending: true,
    holdUp: {code: 'no_answer'},
  });
});

test.each([
  ['"Send now"', () => rig.outbox.sendNow()],
  ['a new record', () => rig.record(PAUSE)],
])('%s tries at once, without climbing the ladder', async (_, trigger) => {
  await rig.startDay();
  await rig.clock.advance(2_000);
  await trigger();
  await rig.clock.advance(40_000);
  expect(secondsOfCalls()).toEqual([0, 2, 5, 35]);
});

test('any acknowledgement resets the ladder', async () => {
  const [first] = await rig.startDay(2);
  await rig.clock.advance(HOUR_MS);
  await rig.reconnect(call =>
    (call.id === first ? rig.server.answer : offline)(call),
  );
  expect(untilNextTry()).toBe(5_000);
});

test.each([
  ['is due', 5_000, 2],
  ['is not due', 4_999, 1],
  ['was planned before the clock went back', -HOUR_MS, 2],
])(
  'with timers stalled, a location fix meets a try that %s',
  async (_, ms, calls) => {
    await rig.startDay();
    rig.clock.jump(ms);
    rig.outbox.sendIfDue();
    await rig.clock.advance();
    expect(rig.calls).toHaveLength(calls);
  },
);

test('after three days without a server every item is pending, and all go in order', async () => {
  const ids = await rig.startDay(20);
  rig.setNetwork(async () => UNAVAILABLE);
  await rig.clock.advance(3 * DAY_MS);
  expect(rig.states).toEqual(Array(20).fill('pending'));

  rig.setNetwork();
  await rig.clock.advance(untilNextTry());
  expect(rig.storedIds).toEqual(ids);
});

test('a record that cannot be read just now is tried again, and none overtakes it', async () => {
  const ids = await rig.startDay(3);
  rig.disk = failing('read');
  await rig.reconnect();
  expect(rig.status).toMatchObject({
    sendable: 3,
    holdUp: {code: 'storage_trouble'},
  });

  rig.disk = soundDisk;
  await rig.clock.advance(5_000);
  expect(rig.storedIds).toEqual(ids);
});

test.each([
  ['before', 40],
  ['after', 60],
])(
  'a kill in the middle of a call, %s the commit, leaves one record',
  async (_, ms) => {
    const ids = await rig.startDay();
    await rig.reconnect(rig.slow(100));
    await rig.clock.advance(ms);

    await rig.restart();
    await rig.clock.advance(100);
    expect(rig.calls).toHaveLength(2);
    expect(rig.storedIds).toEqual(ids);
    expect(rig.status.waiting).toBe(0);
  },
);

test('records go in the order made when the clock is set back an hour between them', async () => {
  const ids = await rig.startDay();
  for (const tap of [PAUSE, END_ACTIVITY]) {
    rig.clock.jump(-HOUR_MS);
    ids.push(...(await rig.record(tap)));
  }
  await rig.restart();
  await rig.reconnect();
  // The phone adds a record of its own when it notices the new setting.
  const clockSet = rig.server.itemsOf(ANA).at(-1);
  expect(clockSet.payload.type).toBe('clock_set');
  expect(rig.storedIds).toEqual([...ids, clockSet.id]);
  expect(rig.shownIds).toEqual([...ids, clockSet.id]);
});

test('the last success outlives a restart', async () => {
  await rig.startDay(3);
  await rig.reconnect();
  const sentAt = rig.clock.now();
  await rig.clock.advance(HOUR_MS);
  await rig.restart();
  expect(rig.status.lastSuccessAt).toBe(sentAt);
});
