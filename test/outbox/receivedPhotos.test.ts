import {randomBytes} from 'node:crypto';
import {DAY_MS, SERVER_HEADER} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {never} from '../fakes/clock';
import {BEN} from '../fakes/ids';
import {LOGOUT, START_DAY} from '../fakes/taps';
import {json, offline, portalPage} from '../fakes/wire';
import {failing, Rig} from './rig';

const PHOTO = randomBytes(100_000);

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
  photosCome(inRanges);
});

async function inRanges({headers}) {
  const [first, last] = headers.range.match(/\d+/g).map(Number);
  const body = PHOTO.subarray(first, last + 1);
  const range = `bytes ${first}-${first + body.length - 1}/${PHOTO.length}`;
  return {
    status: 206,
    headers: {[SERVER_HEADER]: '1', 'content-range': range},
    body,
  };
}

const isDownload = ({id}) => id.startsWith('GET /photos/');
const photosCome = answer =>
  rig.setNetwork(call => (isDownload(call) ? answer : rig.server.answer)(call));
const find = (photoId = 'gate') =>
  rig.phone.session.findPhoto(
    {photoId, ownerId: 'office'},
    new AbortController().signal,
  );
const keptWhole = () =>
  [...rig.phone.photoFiles.values()].map(bytes => bytes.equals(PHOTO));

test('a photo that was seen shows offline after a restart, but not to another user of the phone', async () => {
  await find();
  expect(keptWhole()).toEqual([true]);
  photosCome(offline);
  await rig.restart();
  expect((await find()).state).toBe('ready');

  await rig.phone.signIn(rig.server.issueToken(BEN));
  expect((await find()).state).toBe('unreachable');
});

test('a download that was cut goes on where it stopped', async () => {
  photosCome(call =>
    (call.headers.range.includes('=0-') ? inRanges : offline)(call),
  );
  expect((await find()).state).toBe('unreachable');
  rig.requests = [];
  photosCome(inRanges);
  await find();
  expect(rig.requests[0].headers.range).toMatch('=8000-');
  expect(keptWhole()).toEqual([true]);
});

test.each([
  ['onItsWay', json(404, {code: 'not_found', message: ''})],
  ['lost', json(410, {code: 'photo_lost', message: ''})],
  ['unreachable', portalPage(200)],
  ['unreachable', portalPage(404)],
])('nothing is kept of a photo that is %s (%#)', async (state, reply) => {
  photosCome(async () => reply);
  expect(await find()).toEqual({state});
  expect(keptWhole()).toEqual([]);
});

test('downloads wait for the outbox, and take two connections however many there are', async () => {
  rig.setNetwork(call => (isDownload(call) ? never() : rig.slow(1000)(call)));
  await rig.record(START_DAY);
  [...'abcdef'].forEach(photoId => find(photoId));
  await rig.clock.advance(999);
  expect(rig.requests.filter(isDownload)).toHaveLength(0);
  await rig.clock.advance(1);
  expect(rig.requests.filter(isDownload)).toHaveLength(2);
});

test('with a full disk a photo still shows', async () => {
  rig.disk = failing('write');
  const {uri} = await find();
  expect(uri === `data:image/jpeg;base64,${PHOTO.toString('base64')}`).toBe(
    true,
  );
});

test('it goes after 30 days', async () => {
  await find();
  for (const [days, kept] of [
    [29, [true]],
    [2, []],
  ]) {
    rig.clock.jump(days * DAY_MS);
    await rig.restart();
    expect(keptWhole()).toEqual(kept);
  }
});

test('it goes at logout', async () => {
  await find();
  await rig.record(LOGOUT);
  expect(keptWhole()).toEqual([]);
});

test('it goes when a record needs the room', async () => {
  await find();
  rig.disk = (call, perform) =>
    keptWhole().length > 0 ? failing('write')(call, perform) : perform();
  expect(await rig.record(START_DAY)).toEqual(rig.storedIds);
});
