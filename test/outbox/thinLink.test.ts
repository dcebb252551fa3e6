import {randomBytes} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {never} from '../fakes/clock';
import {checklist, END_DAY, LOGOUT, PAUSE} from '../fakes/taps';
import {json, offline, UNAVAILABLE} from '../fakes/wire';
import {Rig} from './rig';

const PHOTO_BYTES = 500_000;

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
  await rig.startDay();
});

async function recordLargePhotos(count = 1) {
  const recorded = await rig.recordPhotos(count);
  recorded.photoIds.forEach(id =>
    rig.phone.photoFiles.set(id, randomBytes(PHOTO_BYTES)),
  );
  return recorded;
}

const arrived = (photoId: string) =>
  !!rig.server.photos.get(photoId)?.equals(rig.phone.photoFiles.get(photoId));

const bytesSent = () =>
  rig.calls.reduce((sum, call) => sum + (call.bytes?.length ?? 0), 0);

const atKbit = (rate: number) => call =>
  rig.slow(600 + ((call.bytes?.length ?? 0) * 8) / rate)(call);

const cutAfter = (bytes: number) => call =>
  (bytesSent() > bytes ? offline : rig.server.answer)(call);

test('a photo goes on where it stopped, after a restart too, and shows how far it is', async () => {
  const {id, photoIds} = await recordLargePhotos();
  await rig.reconnect(cutAfter(200_000));
  expect(rig.outbox.entry(id).photosSent).toBe(0.4);

  rig.setNetwork(offline);
  await rig.restart();
  expect(rig.outbox.entry(id).photosSent).toBe(0.4);
  await rig.reconnect();
  expect(bytesSent()).toBe(300_000);
  expect(arrived(photoIds[0])).toBe(true);
});

test('an accepted part resets the backoff, and an answer that takes nothing does not', async () => {
  const {photoIds} = await recordLargePhotos();
  const nothing = json(200, {id: photoIds[0], status: 'partial', received: 0});
  await rig.reconnect(async call =>
    call.route === 'photo' ? nothing : rig.server.answer(call),
  );
  await rig.clock.advance(5_000 + 30_000 + 2 * MINUTE_MS);
  expect(rig.status.nextTryAt).toBe(rig.clock.now() + 10 * MINUTE_MS);

  await rig.reconnect(cutAfter(100_000));
  expect(rig.status.nextTryAt).toBe(rig.clock.now() + 5_000);
});

test('at 10 kbit/s a photo arrives with no byte sent twice, and logout ends', async () => {
  const {photoIds} = await recordLargePhotos();
  const photo = rig.phone.photoFiles.get(photoIds[0]);
  await rig.record(END_DAY, LOGOUT);
  // The parts have grown to their largest when the plan is throttled.
  await rig.reconnect(call =>
    atKbit(bytesSent() < 100_000 ? 10_000 : 10)(call),
  );
  await rig.clock.advance(7 * MINUTE_MS);
  expect(bytesSent()).toBe(PHOTO_BYTES);
  expect(photo.equals(rig.server.photos.get(photoIds[0]))).toBe(true);
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
});

test('parts shrink until they fit between two cuts', async () => {
  const {photoIds} = await recordLargePhotos();
  await rig.reconnect(call =>
    (call.bytes?.length > 3_000 ? offline : atKbit(10))(call),
  );
  await rig.clock.advance(3 * HOUR_MS);
  expect(arrived(photoIds[0])).toBe(true);
});

test.each([
  ['gets no answer', never],
  ['always fails on the server', async () => UNAVAILABLE],
])('a photo that %s holds up no other', async (_name, trouble) => {
  const [stuck, sibling] = (await recordLargePhotos(2)).photoIds;
  const [later] = (await recordLargePhotos()).photoIds;
  await rig.reconnect(call =>
    call.id === stuck ? trouble() : rig.server.answer(call),
  );
  await rig.clock.advance(15_000);
  expect([stuck, sibling, later].map(arrived)).toEqual([false, true, true]);
  expect(rig.states).toEqual(['photos']);
});

test('a file that cannot be read holds up no other, and in the end asks the driver', async () => {
  const {id, photoIds} = await recordLargePhotos(2);
  rig.disk = (call, perform) =>
    call.keys.includes(photoIds[0])
      ? Promise.reject(new Error('EIO'))
      : perform();
  await rig.record(END_DAY, LOGOUT);
  await rig.reconnect();
  expect(photoIds.map(arrived)).toEqual([false, true]);
  expect(rig.status.holdUp).toEqual({code: 'storage_trouble'});

  await rig.clock.advance(3 * MINUTE_MS);
  expect(rig.states).toEqual(['failed']);
  await rig.outbox.leaveWithSupervisor(id);
  await rig.clock.advance();
  expect([...rig.server.lostPhotos.keys()]).toEqual([photoIds[0]]);
  expect(rig.phone.lastSessionEnd).toBe('signed_out');
});

test.each([
  ['once is sent again', PHOTO_BYTES, []],
  ['every time fails after its second go', Infinity, ['failed']],
])('a photo damaged on the way %s', async (_name, damagedBytes, states) => {
  await recordLargePhotos();
  await rig.reconnect(call =>
    rig.server.answer(
      call.bytes && bytesSent() < damagedBytes
        ? {...call, bytes: Buffer.alloc(call.bytes.length)}
        : call,
    ),
  );
  await rig.clock.advance(HOUR_MS);
  expect(bytesSent()).toBe(2 * PHOTO_BYTES);
  expect(rig.states).toEqual(states);
});

test('records go before photos, and both before a refresh', async () => {
  await recordLargePhotos();
  await rig.record(...Array(40).fill(checklist(rig.journeyId)));
  await rig.reconnect(rig.slow(100));
  rig.requests = [];
  rig.phone.session.refresh();
  await rig.clock.advance(10_000);

  const times = route =>
    rig.calls.filter(call => call.route === route).map(({at}) => at);
  expect(times('photo')[0]).toBeGreaterThan(times('post').at(-1));
  expect(rig.requests.find(({id}) => id === 'GET /me').at).toBeGreaterThan(
    times('photo').at(-1),
  );
});

test('a record that is stuck starves neither photos nor the refresh', async () => {
  const {photoIds} = await recordLargePhotos();
  const [stuck] = await rig.record(PAUSE);
  await rig.reconnect(call => (call.id === stuck ? never() : atKbit(32)(call)));
  rig.requests = [];
  rig.phone.session.refresh();
  await rig.clock.advance(15_000);
  expect(rig.requests.map(({id}) => id)).toContain('GET /me');
  await rig.clock.advance(5 * MINUTE_MS);
  expect(arrived(photoIds[0])).toBe(true);
});

test('a part that hung through a gap is given up as soon as the signal is back', async () => {
  const {photoIds} = await recordLargePhotos();
  await rig.reconnect(call =>
    bytesSent() > 100_000 ? never() : rig.server.answer(call),
  );
  rig.phone.system.emit('network', false);
  await rig.clock.advance(40_000);
  rig.setNetwork();
  rig.phone.system.emit('network', true);
  await rig.clock.advance();
  expect(arrived(photoIds[0])).toBe(true);
});
