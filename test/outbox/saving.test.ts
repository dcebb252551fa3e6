import {RuleBroken} from '@dayhaul/core';
import {beforeEach, expect, test, vi} from 'vitest';
import {StorageFailed} from '../../src/storage/disk';
import {ANA} from '../fakes/ids';
import {soundDisk} from '../fakes/phone';
import {
  checklist,
  DRIVE,
  END_DAY,
  message,
  otherWork,
  PAUSE,
  START_DAY,
} from '../fakes/taps';
import {failing, GARBAGE, Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

const bytesOf = rows => Buffer.byteLength([...rows].flat().join(''));

test('nothing shows and nothing is sent until the write and its flush are confirmed', async () => {
  rig.disk = (_, perform) => rig.clock.sleep(1_000).then(perform);
  const saved = vi.fn();
  rig.outbox.record(START_DAY).then(saved);

  await rig.clock.advance(1_999);
  expect(saved).not.toHaveBeenCalled();
  expect(rig.outbox.view()).toMatchObject({journeys: [], status: {waiting: 0}});
  expect(rig.calls).toEqual([]);

  await rig.clock.advance(1);
  expect(saved).toHaveBeenCalled();
  expect(rig.status.waiting).toBe(1);
});

test('a record survives a kill the instant after it shows as saved', async () => {
  rig.phone.onShow = () => rig.phone.status.waiting && rig.phone.kill();
  const [{id}] = await rig.outbox.record(START_DAY);
  expect(rig.phone.session).toBeNull();

  rig.phone.onShow = () => {};
  await rig.restart();
  expect(rig.shownIds).toEqual([id]);
  await rig.reconnect();
  expect(rig.storedIds).toEqual([id]);
});

test('a full disk is reported, half saves nothing, and takes the same form later', async () => {
  const before = await rig.record(START_DAY, DRIVE);
  // Caches may go, to make room.
  const ownRows = () =>
    [...rig.phone.storage.rows].filter(([key]) => !key.includes('/cache/'));
  const rows = ownRows();
  const twoRecords = {...otherWork('Customs'), id: rig.phone.newId()};

  rig.disk = failing('write');
  await expect(rig.record(twoRecords)).rejects.toThrow(StorageFailed);
  expect(ownRows()).toEqual(rows);
  expect(rig.shownIds).toEqual(before);
  expect(rig.status.waiting).toBe(2);

  rig.disk = soundDisk;
  const after = await rig.record(twoRecords);
  await rig.reconnect();
  expect(after).toEqual([expect.any(String), twoRecords.id]);
  expect(rig.storedIds).toEqual([...before, ...after]);
});

test('sending goes on while the disk is full, and the resends double nothing', async () => {
  const ids = await rig.startDay(6);
  rig.disk = failing('write', 'remove');
  await rig.reconnect();
  expect(rig.status.waiting).toBe(0);

  rig.disk = soundDisk;
  await rig.restart();
  expect(rig.storedIds).toEqual(ids);
  expect(rig.phone.storage.keysWith('/o/')).toEqual([]);
});

test('a form saves once, however often it is submitted, across a restart too', async () => {
  await rig.startDay();
  const form = {...checklist(rig.journeyId), id: rig.phone.newId()};
  await Promise.all([rig.outbox.record(form), rig.outbox.record(form)]);
  await rig.restart();

  expect(await rig.record(form)).toEqual([form.id]);
  expect(rig.status.waiting).toBe(2);
});

test('taps made at once are judged one after another', async () => {
  const taps = [START_DAY, PAUSE, PAUSE].map(tap => rig.outbox.record(tap));
  expect((await Promise.all(taps)).map(items => items.length)).toEqual([
    1, 1, 0,
  ]);
});

test('a tap that breaks a rule or a limit writes nothing', async () => {
  const rows = new Map(rig.phone.storage.rows);
  await expect(rig.record(END_DAY)).rejects.toThrow(RuleBroken);
  await expect(rig.record(message(ANA, 'x'.repeat(2_001)))).rejects.toThrow(
    'at most 2,000 characters',
  );
  expect(rig.phone.storage.rows).toEqual(rows);
});

test.each([10, 2_000])(
  'with %i waiting, a 400-byte record is one write of at most 1 KB',
  async backlog => {
    await rig.startDay(backlog);
    rig.diskCalls = [];
    const [record] = await rig.outbox.record(otherWork('x'.repeat(80)));

    expect(JSON.stringify(record).length).toBeGreaterThanOrEqual(400);
    const writes = rig.diskCalls.filter(call => call.rows);
    expect(writes).toHaveLength(1);
    expect(bytesOf(Object.entries(writes[0].rows))).toBeLessThanOrEqual(1_000);
  },
);

test('a queue past 2 MB, then past 6 MB, loads and drains whole', async () => {
  const ids = [];
  for (const megabytes of [2, 6]) {
    while (bytesOf(rig.phone.storage.rows) < megabytes * 2 ** 20) {
      const long = message(ANA, 'ü'.repeat(2_000));
      ids.push(...(await rig.record(...Array(100).fill(long))));
    }
    await rig.restart();
    expect(rig.status.waiting).toBe(ids.length);
  }
  const sizes = Array.from(rig.phone.storage.rows, row => bytesOf([row]));
  expect(Math.max(...sizes)).toBeLessThan(5_000);

  await rig.reconnect();
  expect(rig.storedIds).toEqual(ids);
});

test('a garbage row stays on disk and is counted, and the others load and send', async () => {
  const [first, bad, last] = await rig.startDay(3);
  const key = rig.damage('/r/', bad);
  await rig.restart();
  expect(rig.shownIds).toEqual([first, last]);
  expect(rig.status.unreadable).toBe(1);

  await rig.reconnect();
  await rig.restart();
  expect(rig.storedIds).toEqual([first, last]);
  expect(rig.status).toMatchObject({waiting: 1, sendable: 0, unreadable: 1});
  expect(rig.phone.storage.rows.get(key)).toBe(GARBAGE);
});

test('a damaged entry or counter costs no record and no place in the order', async () => {
  const ids = await rig.startDay(3);
  rig.damage('/o/', ids[1]);
  rig.damage('/counter');
  await rig.restart();
  ids.push(...(await rig.record(PAUSE)));
  await rig.restart();

  await rig.reconnect();
  expect(rig.storedIds).toEqual(ids);
});

test('a stray key does not stop the others from loading', async () => {
  const ids = await rig.startDay(2);
  rig.phone.storage.rows.set(`u/${ANA}/r/stray`, GARBAGE);
  await rig.restart();

  expect(rig.shownIds).toEqual(ids);
  expect(rig.status.unreadable).toBe(1);
});

test('a form whose saved row is damaged is saved again', async () => {
  const form = {...message(ANA, 'Flat tyre'), id: rig.phone.newId()};
  await rig.record(form);
  rig.damage('/r/', form.id);

  await rig.record(form);
  await rig.reconnect();
  expect(rig.server.itemsOf(ANA)).toMatchObject([
    {payload: {body: 'Flat tyre'}},
  ]);
});
