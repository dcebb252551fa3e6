import {beforeEach, expect, test} from 'vitest';
import {ANA} from '../fakes/ids';
import {DRIVE, END_TRIP, message, START_DAY} from '../fakes/taps';
import {UNAVAILABLE} from '../fakes/wire';
import {Rig} from './rig';

let rig: Rig;
beforeEach(async () => {
  rig = await Rig.signedIn();
});

const LATE = message(ANA, 'Running late');
const routes = () => rig.calls.map(({route}) => route);

test('a message keeps its place in the queue and goes by the socket', async () => {
  const ids = await rig.record(START_DAY, DRIVE, LATE, END_TRIP);
  await rig.reconnect();
  expect(ids.map(id => rig.calls.find(call => call.id === id).route)).toEqual([
    'post',
    'post',
    'socket',
    'post',
  ]);
  expect(rig.storedIds).toEqual(ids);
});

test('a network that blocks WebSockets does not hold up the trip end', async () => {
  rig.phone.session.socket.disconnect();
  const ids = await rig.record(START_DAY, DRIVE, LATE, END_TRIP);
  await rig.reconnect();
  expect(routes()).not.toContain('socket');
  expect(rig.storedIds).toEqual(ids);
});

test('after a dropped acknowledgement the message goes by HTTP, and is stored once', async () => {
  const {socket} = rig.phone.session;
  socket.dropsAcknowledgements = true;
  rig.setNetwork();
  const ids = await rig.record(LATE);
  await rig.clock.advance(10_000);
  expect(rig.states).toEqual(['pending']);

  await rig.clock.advance(5_000);
  expect(rig.states).toEqual([]);
  expect(rig.storedIds).toEqual(ids);

  socket.connect();
  await rig.record(LATE);
  expect(routes()).toEqual(['socket', 'post', 'socket']);
});

test('a socket that closes mid-call leaves the message pending until it reconnects', async () => {
  const {socket} = rig.phone.session;
  rig.setNetwork(rig.slow(100));
  const ids = await rig.record(LATE);
  socket.disconnect();
  await rig.clock.advance(100);
  expect(rig.states).toEqual(['pending']);

  socket.connect();
  await rig.clock.advance(100);
  expect(routes()).toEqual(['socket', 'socket']);
  expect(rig.states).toEqual([]);
  expect(rig.storedIds).toEqual(ids);
});

test('a socket that answers only with errors does not hold up the queue', async () => {
  rig.setNetwork(async call =>
    call.route === 'socket' ? UNAVAILABLE : rig.server.answer(call),
  );
  const ids = await rig.record(LATE, START_DAY);
  await rig.clock.advance(5_000);
  expect(rig.storedIds).toEqual(ids);
});
