import {expect, test} from 'vitest';
import {END_DAY, message, otherWork, START_DAY} from '../../fakes/taps';
import {until} from './app';
import {dayOf} from './depot';
import {app, depot, driver, startEachSignedIn} from './signedIn';

startEachSignedIn();

const postsOf = ids => depot.posted.filter(id => ids.includes(id));

test.each([
  ['a reconnect', 'http_only', () => app.system.emit('network', true)],
  [
    'a return to the foreground',
    'http_only',
    () => app.system.emit('foreground', true),
  ],
  ["the socket's connecting", 'good', () => app.session.socket.connectNow()],
])('%s sends at once', async (_, quality, trigger) => {
  const ids = await app.recordOffline(START_DAY, message(driver.id, 'Hello'));
  app.signal.set(quality);
  trigger();
  await app.drained();
  expect(await depot.ledgerOf(driver)).toEqual(ids);
  expect(postsOf(ids)).toEqual(quality === 'good' ? [ids[0]] : ids);
});

test('when a reconnect, the foreground and the timer fire together, one sender runs', async () => {
  const ids = await app.recordOffline(...dayOf(12));
  app.signal.set('http_only');
  app.system.emit('network', true);
  app.system.emit('foreground', true);
  await app.clock.advance(5_000);

  await app.drained();
  expect(postsOf(ids)).toHaveLength(12);
  expect(await depot.ledgerOf(driver)).toEqual(ids);
});

test.each([
  ['"offline" while calls would work', false],
  ['"online" while none do', true],
])(
  'when the phone reports %s, items go at the next timed try',
  async (_, online) => {
    app.system.emit('network', online);
    const ids = await app.recordOffline(...dayOf(3));
    expect(app.status.sendable).toBe(3);

    app.signal.set('http_only');
    await app.clock.advance(5_000);
    await app.drained();
    expect(await depot.ledgerOf(driver)).toEqual(ids);
  },
);

test.each([
  ['the resend is acknowledged with the stored record', {}],
  ['the original stands against a changed payload', {note: 'Changed'}],
])('when the server commits and the answer is lost, %s', async (_, change) => {
  const [startId] = await app.recordOffline(START_DAY);
  app.reconnect();
  await app.drained();
  const [id] = await app.recordOffline(otherWork('Original'));
  app.signal.set('loses_answers');
  app.session.outbox.sendNow();
  await until(() => !app.status.sending);
  expect(await depot.ledgerOf(driver)).toEqual([startId, id]);
  expect(app.status.waiting).toBe(1);

  depot.tampering.set(id, change);
  app.reconnect();
  await until(() => app.status.waiting === 0);
  expect(
    await depot.server.rows('select note from journey_events where id = $1', [
      id,
    ]),
  ).toEqual([{note: 'Original'}]);
});

test("when a day's start is refused, the rest is stored and flagged, and is whole after a resend", async () => {
  const [start, ...rest] = await app.recordOffline(...dayOf(3), END_DAY);
  const readDay = () =>
    depot.server.rows(
      `select l.id, replay_flags <> '{}' as flagged from ledger l
       where user_id = $1 order by seq`,
      [driver.id],
    );
  depot.tampering.set(start, {bind: null});
  app.reconnect();
  await app.drained();
  expect(app.session.outbox.entries()).toMatchObject([
    {id: start, state: 'failed', lastError: {kept: true}},
  ]);
  expect(await readDay()).toEqual(rest.map(id => ({id, flagged: true})));

  depot.tampering.clear();
  app.session.outbox.resend([start]);
  await app.drained();
  expect(await readDay()).toEqual(
    [start, ...rest].map(id => ({id, flagged: false})),
  );
});
