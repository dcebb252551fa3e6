import {DAY_MS, HOUR_MS, MINUTE_MS, toInstant} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {selectOpenJourney} from '../../src/redux/selectors';
import {soundDisk} from '../fakes/device';
import {ANA} from '../fakes/ids';
import {replaceContents} from '../fakes/replaceContents';
import {
  END_ACTIVITY,
  END_DAY,
  LOGOUT,
  message,
  PAUSE,
  START_DAY,
} from '../fakes/taps';
import {offline, portalJson, portalPage} from '../fakes/wire';
import {failing, Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

/** The size of the bodies of each call that a check makes. */
async function checkCalls(prompts = 1) {
  const sizes = [];
  rig.setNetwork(async call => {
    const reply = await rig.server.answer(call);
    if (call.id.startsWith('POST /check')) {
      sizes.push(JSON.stringify(call.body).length + reply.body.length);
    }
    return reply;
  });
  for (let n = 0; n < prompts; n++) {
    rig.outbox.sendNow();
  }
  await rig.clock.advance();
  return sizes;
}

const waitingAtEachCheck = () =>
  rig.requests
    .filter(({id}) => id === 'POST /check')
    .map(({body}) => body.waiting);

test('with 90 days of history, and older days pruned, a check that finds nothing is one call under 1 KB', async () => {
  for (let day = 0; day < 95; day++) {
    rig.clock.elapsed += DAY_MS - HOUR_MS;
    await rig.startDay(3);
    await rig.recordPhotos();
    await rig.record(message(ANA, 'Loaded'));
    rig.clock.elapsed += HOUR_MS;
    await rig.record(END_DAY);
  }
  await rig.reconnect();
  expect(rig.phone.storage.keysWith('/r/').length).toBeLessThan(
    rig.storedIds.length,
  );

  const sizes = await checkCalls();
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(1000);
});

test('checks that fall due together are one', async () => {
  expect(await checkCalls(3)).toHaveLength(1);
});

test('a backlog is checked as it starts and as it ends, however often the signal returns meanwhile', async () => {
  await rig.startDay(20);
  await rig.reconnect(rig.slow(1_000));
  for (let second = 0; second < 3; second++) {
    await rig.clock.advance(1_500);
    rig.outbox.sendNow();
  }
  await rig.clock.advance(MINUTE_MS);
  expect(waitingAtEachCheck()).toEqual([20, 0]);
});

test('a backlog whose check got no answer is checked as soon as the signal returns', async () => {
  await rig.startDay(20);
  const slow = rig.slow(1_000);
  await rig.reconnect(call =>
    (call.id === 'POST /check' ? offline : slow)(call),
  );
  await rig.reconnect(slow);
  expect(waitingAtEachCheck()).toContain(20);
});

test("another phone's messages are compared once, and not again after a restart", async () => {
  await rig.record(message(ANA, 'From the truck'));
  const other = await rig.anotherPhone();
  await other.record(message(ANA, 'From home'));
  await other.reconnect();
  await rig.reconnect();

  rig.setNetwork(offline);
  await rig.restart();
  expect(await checkCalls()).toHaveLength(1);
});

test("another phone's messages are compared once, also beside a day whose only message was refused", async () => {
  const [id] = await rig.record(message(ANA, 'From the truck'));
  const other = await rig.anotherPhone();
  rig.clock.jump(DAY_MS);
  await other.record(message(ANA, 'From home'));
  await other.reconnect();
  await rig.reconnect(rig.refusing(id));
  expect(await checkCalls()).toHaveLength(1);
});

test("it takes another phone's day, and tries again if the disk was full", async () => {
  const other = await rig.anotherPhone();
  const theirs = await other.startDay(3);
  await other.reconnect();

  rig.disk = failing('write');
  await rig.reconnect();
  expect(rig.status.checking).toBe(false);
  rig.disk = soundDisk;
  await rig.reconnect();
  expect(rig.shownIds).toEqual(theirs);
  expect(rig.phone.storage.keysWith('/r/')).toHaveLength(3);
});

test('a photo comes back from the phone that took it, after another has refilled its record', async () => {
  const other = await rig.anotherPhone();
  const restore = rig.server.backUp();
  await rig.startDay();
  const {id, photoIds} = await rig.recordPhotos();
  await rig.reconnect();
  await other.reconnect();

  restore();
  await other.reconnect();
  expect(rig.storedIds).toContain(id);
  expect(other.status.waiting).toBe(0);
  await rig.reconnect();
  expect([...rig.server.photos.keys()]).toEqual(photoIds);
  expect(rig.server.lostPhotos.size).toBe(0);
});

test.each(['with its record', 'alone'])(
  'a photo that is refilled %s, and that a proxy turns away, fails and can be resent',
  async how => {
    await rig.startDay();
    const {id, photoIds} = await rig.recordPhotos();
    const butPhotos = answer => call =>
      call.route === 'photo' ? answer(call) : rig.server.answer(call);
    if (how === 'alone') {
      await rig.reconnect(butPhotos(offline));
    }
    const restore = rig.server.backUp();
    await rig.reconnect();

    restore();
    await rig.reconnect(butPhotos(async () => portalPage(413)));
    expect(rig.outbox.entries()).toMatchObject([{id, state: 'failed'}]);
    expect(rig.server.lostPhotos.size).toBe(0);

    rig.setNetwork(rig.server.answer);
    rig.outbox.resend([id]);
    await rig.clock.advance();
    expect([...rig.server.photos.keys()]).toEqual(photoIds);
  },
);

test('a new record does not overtake a lost one by way of an older entry', async () => {
  const ids = await rig.startDay();
  const [entryKey] = rig.phone.storage.keysWith('/o/');
  await rig.reconnect();
  const restore = rig.server.backUp();
  ids.push(...(await rig.record(message(ANA, 'Lost'))));
  rig.setNetwork(offline);
  ids.push(...(await rig.record(PAUSE, END_ACTIVITY)));

  // As when removing the first entry and noting the failed try were both lost.
  for (const key of [entryKey, ...rig.phone.storage.keysWith('/o/')]) {
    rig.phone.storage.rows.set(key, '{"v":1}');
  }
  await restore();
  rig.setNetwork();
  await rig.restart();
  await rig.clock.advance(MINUTE_MS);
  expect(rig.storedIds).toEqual(ids);
});

test.each([0, 1])(
  "a tap takes effect after another phone's, even with a clock behind that one's (%i)",
  async first => {
    const phones = [rig, await rig.anotherPhone()];
    const [earlier, later] = first ? phones.reverse() : phones;
    await earlier.record(START_DAY, PAUSE);
    await earlier.reconnect();
    await later.reconnect();

    rig.clock.reboot();
    rig.clock.jump(-HOUR_MS);
    await later.record(END_ACTIVITY);
    expect(selectOpenJourney(later.phone.state).state).toBe('working');
  },
);

test('a logout waits for a check that our server has answered, and says why', async () => {
  await rig.record(START_DAY, END_DAY, LOGOUT);
  const at = toInstant(rig.clock.now());
  const passed = {at, lastSeq: null, lackingPhotos: [], difference: null};
  await rig.reconnect(async call =>
    call.id === 'POST /check'
      ? portalJson(200, passed)
      : rig.server.answer(call),
  );
  expect(rig.status).toMatchObject({
    waiting: 0,
    holdUp: {code: 'foreign_answer'},
  });

  rig.setNetwork();
  await rig.clock.advance(HOUR_MS);
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
});

/** Leaves only the server to say which numbers have been used. */
function loseKeychainUptimeAndClock(): void {
  rig.phone.secrets.reservedSeqs.clear();
  rig.clock.reboot();
  rig.clock.jump(-DAY_MS);
}

test("after a rollback with the clock set back, numbers stay above the server's", async () => {
  await rig.startDay();
  await rig.reconnect();
  const counter = `u/${ANA}/counter`;
  const before = rig.phone.storage.rows.get(counter);
  await rig.clock.advance(HOUR_MS);
  await rig.restart();
  await rig.record(message(ANA, 'First'));

  rig.phone.storage.rows.set(counter, before);
  loseKeychainUptimeAndClock();
  await rig.restart();
  await rig.record(message(ANA, 'Second'));
  const [first, second] = rig.server
    .itemsOf(ANA)
    .filter(({kind}) => kind === 'message');
  expect(second.seq).toBeGreaterThan(first.seq);
});

test('numbers stay above the records that a check gave back, also after a restart without signal', async () => {
  const made = await rig.startDay();
  await rig.reconnect();
  const backup = new Map(rig.phone.storage.rows);
  await rig.clock.advance(HOUR_MS);
  await rig.restart();
  made.push(...(await rig.record(PAUSE)));

  rig.phone.kill();
  replaceContents(rig.phone.storage.rows, backup);
  loseKeychainUptimeAndClock();
  await rig.restart();
  rig.setNetwork(offline);
  await rig.restart();
  made.push(...(await rig.record(END_ACTIVITY)));
  expect(rig.shownIds).toEqual(made);
});
