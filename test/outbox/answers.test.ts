import {HOUR_MS, SESSION_ENDED} from '@dayhaul/core';
import {beforeEach, describe, expect, test} from 'vitest';
import {never} from '../fakes/clock';
import {ANA, BEN} from '../fakes/ids';
import {message, START_DAY} from '../fakes/taps';
import {json, portalPage, UNAVAILABLE} from '../fakes/wire';
import {Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

describe.each([
  {route: 'post', tap: START_DAY, timeoutMs: 15_000},
  {route: 'socket', tap: message(ANA, 'Hello'), timeoutMs: 10_000},
])('by $route', ({route, tap, timeoutMs}) => {
  async function sendAndHear(answerTo) {
    rig.setNetwork(async ({id}) => answerTo(id));
    const [id] = await rig.record(tap);
    expect(rig.calls).toMatchObject([{route}]);
    return id;
  }

  test('"stored" with the id takes the item out', async () => {
    await sendAndHear(id => json(200, {id, status: 'stored'}));
    expect(rig.status).toMatchObject({
      waiting: 0,
      lastSuccessAt: rig.clock.now(),
    });
    expect(rig.phone.storage.keysWith('/o/')).toEqual([]);
    expect(rig.phone.storage.keysWith('/r/')).toHaveLength(1);
  });

  test('"refused" with the id fails the item', async () => {
    const reason = {message: 'Not yours', kept: true};
    await sendAndHear(id => json(403, {id, status: 'refused', ...reason}));
    expect(rig.outbox.entries()).toMatchObject([
      {state: 'failed', attempts: 1, lastError: {code: 'refused', ...reason}},
    ]);
  });

  test('our 401 ends the session, stops sending and keeps everything', async () => {
    const id = await sendAndHear(() => json(401, {code: SESSION_ENDED}));
    await rig.clock.advance(HOUR_MS);
    expect(rig.phone.lastSessionEnd).toBe('expired');
    expect(rig.calls).toHaveLength(1);
    expect(rig.phone.storage.keysWith(id)).toHaveLength(2);
  });

  test.each([
    ['a 503', UNAVAILABLE],
    ['a 429', json(429, {code: 'rate_limited', message: 'Wait'})],
    ['"stored" with no id', json(200, {status: 'stored'})],
    ['"stored" with another id', json(200, {id: BEN, status: 'stored'})],
    ['"refused" with another id', json(400, {id: BEN, status: 'refused'})],
    ['JSON that is no object', {status: 200, body: 'null'}],
  ])('%s leaves the item pending', async (_, reply) => {
    await sendAndHear(() => reply);
    expect(rig.outbox.entries()).toMatchObject([
      {state: 'pending', attempts: 1},
    ]);
    expect(rig.status.nextTryAt).toBe(rig.clock.now() + 5_000);
  });

  test(`silence is given up on after ${timeoutMs} ms`, async () => {
    const id = await sendAndHear(never);
    await rig.clock.advance(timeoutMs - 1);
    expect(rig.status.sending).toBe(true);
    await rig.clock.advance(1);
    expect(rig.status.sending).toBe(false);
    expect(rig.outbox.entry(id)).toMatchObject({
      state: 'pending',
      lastError: {code: 'no_answer'},
    });
  });
});

test.each([302, 400, 401, 403, 404])(
  "a proxy's own %i says nothing about the item or the session",
  async status => {
    await rig.startDay();
    await rig.reconnect(async () => portalPage(status));
    expect(rig.states).toEqual(['pending']);
    expect(rig.status.holdUp).toEqual({code: 'foreign_answer'});
  },
);

test('any 413 fails the item', async () => {
  await rig.startDay();
  await rig.reconnect(async () => portalPage(413));
  expect(rig.outbox.entries()).toMatchObject([
    {state: 'failed', lastError: {code: 'too_large'}},
  ]);
});

test('a hotel Wi-Fi that answers 200 with its login page leaves every item pending', async () => {
  const ids = await rig.startDay(5);
  await rig.reconnect(async () => portalPage(200));
  await rig.clock.advance(HOUR_MS);
  expect(rig.states).toEqual(Array(5).fill('pending'));

  await rig.reconnect();
  expect(rig.storedIds).toEqual(ids);
});
