import {DAY_MS} from '@dayhaul/core';
import {beforeEach, expect, test} from 'vitest';
import {StorageFailed} from '../../src/storage/disk';
import {never} from '../fakes/clock';
import {ANA} from '../fakes/ids';
import {soundDisk} from '../fakes/phone';
import {DRIVE, message} from '../fakes/taps';
import {offline, portalPage} from '../fakes/wire';
import {failing, Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

async function refusedMessage() {
  const [id] = await rig.record(message(ANA, 'Hello'));
  await rig.reconnect(rig.refusing(id));
  return id;
}

test('when the second of five is refused, the others are stored in order and it stays as failed', async () => {
  const [first, second, ...rest] = await rig.startDay(5);
  await rig.reconnect(rig.refusing(second));
  expect(rig.storedIds).toEqual([first, ...rest]);

  rig.setNetwork();
  await rig.restart();
  await rig.clock.advance(DAY_MS);
  expect(rig.calls).toEqual([]);
  expect(rig.status).toMatchObject({waiting: 1, failed: 1, nextTryAt: null});
  expect(rig.outbox.entry(second).lastError.message).toContain('payload');
});

test('several resent items go one at a time, in order', async () => {
  const ids = await rig.startDay(4);
  await rig.reconnect(rig.refusing(...ids));

  rig.setNetwork(rig.slow(100));
  rig.outbox.resend(ids.toReversed());
  await rig.clock.advance(400);
  expect(rig.calls.map(({at}) => at)).toEqual([0, 100, 200, 300]);
  expect(rig.storedIds).toEqual(ids);
});

test('items resent while others are going still go in order', async () => {
  const [a, b, c, d] = await rig.startDay(4);
  await rig.reconnect(rig.refusing(a, b, c, d));

  rig.setNetwork(rig.slow(100));
  rig.outbox.resend([b, c]);
  await rig.clock.advance(10);
  rig.outbox.resend([a, d]);
  await rig.clock.advance(400);
  expect(rig.storedIds).toEqual([b, a, c, d]);
});

test('an item that the server kept can be left with the supervisor, and stays in the day', async () => {
  const ids = await rig.startDay(2);
  await rig.reconnect(rig.refusing(ids[1]));
  await rig.outbox.leaveWithSupervisor(ids[1]);
  await rig.clock.advance();

  await rig.restart();
  expect(rig.status.waiting).toBe(0);
  expect(rig.shownIds).toEqual(ids);
});

test('an item that the server lacks cannot be left with the supervisor', async () => {
  const [id] = await rig.startDay();
  await rig.outbox.leaveWithSupervisor(id);
  await rig.reconnect(async () => portalPage(413));
  await rig.outbox.leaveWithSupervisor(id);
  expect(rig.states).toEqual(['failed']);
});

test('a refused message that is handed over never passes for sent, even after a kill halfway', async () => {
  const id = await refusedMessage();
  rig.disk = ({action}, perform) =>
    perform().finally(() => action !== 'read' && rig.phone.kill());
  void rig.outbox.leaveWithSupervisor(id);
  await rig.clock.advance();

  rig.disk = soundDisk;
  await rig.restart();
  expect(rig.states).toEqual(['failed']);

  await rig.outbox.leaveWithSupervisor(id);
  await rig.clock.advance();
  await rig.restart();
  expect(rig.status.waiting).toBe(0);
  expect(await rig.outbox.readOwnMessages(ANA)).toEqual([]);
});

test('a refused message that is handed over across a restore reaches the supervisor again', async () => {
  const restore = rig.server.backUp();
  const id = await refusedMessage();
  restore();
  await rig.outbox.leaveWithSupervisor(id);
  await rig.clock.advance();
  expect(rig.server.refusalsOf(ANA)).toEqual([id]);
});

test('a refused message stays failed when its hand-over cannot be saved', async () => {
  const id = await refusedMessage();
  rig.disk = failing('write');
  await expect(rig.outbox.leaveWithSupervisor(id)).rejects.toThrow(
    StorageFailed,
  );
  expect(rig.states).toEqual(['failed']);
});

test('a restart recalls every failure, without reading all the entries behind them', async () => {
  const refused = await rig.startDay(70);
  await rig.reconnect(rig.refusing(...refused));
  rig.setNetwork(offline);
  await rig.record(DRIVE, ...Array(300).fill(message(ANA, 'Hello')));
  const before = rig.outbox.entries();

  rig.diskCalls = [];
  rig.setNetwork(never);
  await rig.restart();

  expect(rig.outbox.entries()).toMatchObject(before);
  expect(rig.status).toMatchObject({waiting: 371, failed: 70});
  const read = rig.diskCalls.flatMap(({keys}) => keys);
  expect(read.filter(key => key.includes('/o/')).length).toBeLessThan(150);
});
