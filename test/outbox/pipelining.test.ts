import {groupBy} from '@dayhaul/core';
import pLimit from 'p-limit';
import {beforeEach, expect, test} from 'vitest';
import {never} from '../fakes/clock';
import {PAUSE} from '../fakes/taps';
import {offline} from '../fakes/wire';
import {Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

const ROUND_TRIP_MS = 100;

/** Items that have never been tried, about to go over a slow network. */
async function freshBacklog(count, networkFor = _ids => rig.server.answer) {
  rig.setNetwork(never);
  const ids = await rig.startDay(count);
  rig.setNetwork(rig.slow(ROUND_TRIP_MS, networkFor(ids)));
  // Its connecting would prompt a second try.
  rig.phone.socketCanConnect = () => false;
  await rig.restart();
  return ids;
}

/** The calls of each moment by item number. "3>2" is item 3 with `after` naming item 2. */
function waves(ids) {
  return Array.from(groupBy(rig.calls, ({at}) => String(at)).values(), calls =>
    calls
      .map(({id, envelope}) =>
        [id, envelope.after]
          .filter(Boolean)
          .map(it => ids.indexOf(it) + 1)
          .join('>'),
      )
      .join(' '),
  );
}

/** Serves one call at a time, as a thin link or a busy server does, and notes how many wait. */
function bottleneck(msEach: () => number) {
  const inTurn = pLimit(1);
  const waiting: number[] = [];
  const network = call => {
    waiting.push(1 + inTurn.activeCount + inTurn.pendingCount);
    return inTurn(() => rig.clock.sleep(msEach())).then(() =>
      rig.server.answer(call),
    );
  };
  return {
    waiting,
    network: call =>
      (call.route === 'http' ? rig.server.answer : network)(call),
  };
}

test('the window opens from one call to 32, each naming its predecessor', async () => {
  const ids = await freshBacklog(100);
  await rig.clock.advance(5 * ROUND_TRIP_MS);

  expect(waves(ids).map(wave => wave.split(' ').length)).toEqual([
    1, 16, 32, 32, 19,
  ]);
  expect(rig.calls.slice(1).map(call => call.envelope.after)).toEqual(
    ids.slice(0, -1),
  );
  expect(rig.status.waiting).toBe(0);
});

test('the window narrows when answers slow down, and no call is given up or repeated', async () => {
  const {waiting, network} = bottleneck(() =>
    rig.storedIds.length < 50 ? 1 : 800,
  );
  const ids = await freshBacklog(150, () => network);
  await rig.clock.advance(90_000);

  expect(Math.max(...waiting)).toBeGreaterThan(30);
  expect(Math.max(...waiting.slice(-40))).toBeLessThanOrEqual(3);
  expect(rig.calls.map(call => call.id)).toEqual(ids);
  expect(rig.status.waiting).toBe(0);
});

test('quick answers among slow ones, as from an idle server beside a busy one, have nothing sent twice', async () => {
  const ids = await freshBacklog(
    40,
    all => call => rig.slow(all.indexOf(call.id) % 2 ? 20 : 6_000)(call),
  );
  await rig.clock.advance(40 * 6_000);
  expect(rig.calls.map(call => call.id)).toEqual(ids);
  expect(rig.storedIds).toEqual(ids);
});

test('over the four connections of HTTP/1.1 all go once and in order', async () => {
  const connections = pLimit(4);
  const ids = await freshBacklog(
    100,
    () => call => connections(rig.slow(150), call),
  );
  await rig.clock.advance(5_000);
  expect(rig.calls.map(call => call.id)).toEqual(ids);
  expect(rig.storedIds).toEqual(ids);
});

test('a call that the server tired of holding goes again without a backoff', async () => {
  const ids = await freshBacklog(
    8,
    all => call =>
      (call.id === all[3] ? rig.slow(6_000) : rig.server.answer)(call),
  );
  await rig.clock.advance(6_000 + ids.length * ROUND_TRIP_MS);
  expect(rig.storedIds).toEqual(ids);
});

test('calls that overtake a slow one are committed after it', async () => {
  const ids = await freshBacklog(
    8,
    all => call =>
      (call.id === all[3] ? rig.slow(1_000) : rig.server.answer)(call),
  );
  await rig.clock.advance(2_000);
  expect(rig.storedIds).toEqual(ids);
});

test('after a refusal the next item goes at once, alone', async () => {
  const ids = await freshBacklog(7, all => rig.refusing(all[3]));
  await rig.clock.advance(5 * ROUND_TRIP_MS);

  expect(waves(ids).slice(2)).toEqual(['5>3', '6>5 7>6']);
  expect(rig.states).toEqual(['failed']);
});

test('calls that fail together climb one step, and the lowest goes again alone', async () => {
  const ids = await freshBacklog(
    7,
    all => call =>
      (all.indexOf(call.id) < 3 ? rig.server.answer : offline)(call),
  );
  await rig.clock.advance(2 * ROUND_TRIP_MS);
  expect(rig.calls).toHaveLength(7);
  expect(rig.status.nextTryAt).toBe(rig.clock.now() + 5_000);

  rig.setNetwork(offline);
  await rig.clock.advance(5_000);
  expect(waves(ids)).toEqual(['4>3']);
  expect(rig.status.nextTryAt).toBe(rig.clock.now() + 30_000);
});

test('a record made while the queue drains goes last, without another trigger', async () => {
  const ids = await freshBacklog(10);
  await rig.clock.advance(ROUND_TRIP_MS);
  ids.push(...(await rig.record(PAUSE)));
  await rig.clock.advance(4 * ROUND_TRIP_MS);
  expect(rig.storedIds).toEqual(ids);
});

test('progress counts one backlog, also when its last item is refused', async () => {
  await freshBacklog(5, all => rig.refusing(all[4]));
  await rig.clock.advance(ROUND_TRIP_MS);
  expect(rig.status).toMatchObject({sentOfBacklog: 1, sendable: 4});
  await rig.clock.advance(ROUND_TRIP_MS);

  await rig.record(PAUSE);
  expect(rig.status).toMatchObject({sentOfBacklog: 0, sendable: 1});
});
