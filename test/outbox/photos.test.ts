import {beforeEach, expect, test} from 'vitest';
import {never} from '../fakes/clock';
import {PAUSE} from '../fakes/taps';
import {jpegOf, offline, portalPage} from '../fakes/wire';
import {Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
  await rig.startDay();
});

const photosGet = network => call =>
  (call.route === 'photo' ? network : rig.server.answer)(call);

test('photos follow their record, and count with it as one item', async () => {
  const {id, photoIds} = await rig.recordPhotos(2);
  expect(rig.status.waiting).toBe(2);

  await rig.reconnect();
  expect(rig.calls.slice(1).map(call => call.id)).toEqual([id, ...photoIds]);
  expect([...rig.server.photos.values()]).toEqual(photoIds.map(jpegOf));
  expect(rig.status.waiting).toBe(0);
});

test('a silent photo delays no later record, and is given up on after 15 s', async () => {
  await rig.recordPhotos();
  await rig.reconnect(photosGet(never));
  const [later] = await rig.record(PAUSE);
  expect(rig.storedIds).toContain(later);

  await rig.clock.advance(14_999);
  expect(rig.status.sending).toBe(true);
  await rig.clock.advance(1);
  expect(rig.status.nextTryAt).toBe(rig.clock.now() + 5_000);
  expect(rig.states).toEqual(['photos']);
});

test('why a photo waits still shows after a later record has gone', async () => {
  await rig.recordPhotos();
  await rig.reconnect(photosGet(async () => portalPage()));
  rig.setNetwork(call =>
    call.route === 'photo'
      ? Promise.resolve(portalPage())
      : rig.slow(100)(call),
  );
  await rig.record(PAUSE);
  await rig.clock.advance(100);
  expect(rig.status).toMatchObject({
    waiting: 1,
    holdUp: {code: 'foreign_answer'},
  });
});

test('after a restart only the photos go, not their record again', async () => {
  const {photoIds} = await rig.recordPhotos();
  await rig.reconnect(photosGet(offline));

  rig.setNetwork();
  await rig.restart();
  expect(rig.calls.map(call => call.id)).toEqual(photoIds);
  expect(rig.status.waiting).toBe(0);
});

test('a retry skips the photos that have gone', async () => {
  const {photoIds} = await rig.recordPhotos(2);
  await rig.reconnect(call =>
    (call.id === photoIds[1] ? offline : rig.server.answer)(call),
  );
  await rig.reconnect();
  expect(rig.calls.map(call => call.id)).toEqual([photoIds[1]]);
});

test('a refused photo fails its item once the others have gone, and can be resent', async () => {
  const {id, photoIds} = await rig.recordPhotos(2);
  await rig.reconnect(rig.refusing(photoIds[0]));
  expect([...rig.server.photos.keys()]).toEqual([photoIds[1]]);
  expect(rig.outbox.entry(id)).toMatchObject({
    state: 'failed',
    lastError: {code: 'photo_refused', kept: true},
  });

  rig.setNetwork();
  rig.outbox.resend([id]);
  await rig.clock.advance();
  expect(rig.server.photos.size).toBe(2);
  expect(rig.status.waiting).toBe(0);
});

test('a photo whose file is gone fails its item, and handing it over tells the office', async () => {
  const {id, photoIds} = await rig.recordPhotos();
  rig.phone.photoFiles.clear();
  await rig.reconnect();
  expect(rig.outbox.entry(id).lastError.code).toBe('photo_missing');

  await rig.outbox.leaveWithSupervisor(id);
  await rig.clock.advance();
  expect([...rig.server.lostPhotos]).toEqual([[photoIds[0], id]]);
  expect(rig.status.waiting).toBe(0);
  expect(rig.storedIds).toContain(id);
});
