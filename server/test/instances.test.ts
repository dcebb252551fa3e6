import {LIMITS} from '@dayhaul/core';
import {afterAll, expect, onTestFinished, test, vi} from 'vitest';
import {openDatabaseRelay} from './databaseRelay';
import {
  connect,
  createTeam,
  eventually,
  idsOf,
  ledgerIds,
  SITE,
  times,
} from './harness';
import {
  createClient,
  createScratchDatabase,
  envelope,
  signInAgain,
  startServer,
} from './support';

// They start together on an empty database, so both try to migrate it.
const database = await createScratchDatabase();
const [first, second] = await Promise.all(
  times(2, () => startServer({databaseUrl: database.url})),
);
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await database.drop();
});

test('chat, the board and changes to setup cross between instances', async () => {
  const {boss, driver, phone, truck, add} = await createTeam(first);
  const [bosses, drivers] = [
    await connect(second, boss),
    await connect(first, driver),
  ];
  // The second is too long for one of PostgreSQL's notifications.
  const bodies = ['Short', '🚚'.repeat(LIMITS.messageChars)];
  for (const body of bodies) {
    await drivers.ask('message:send', envelope(phone.message(body)));
  }
  await phone.deliver(phone.day(Date.now()).start(truck));
  await add('sites', SITE);

  await eventually(() =>
    bosses.heard('message:new').map(message => message.body),
  ).toEqual(bodies);
  await eventually(() => bosses.heard('driver:state').at(-1)?.state).toBe(
    'working',
  );
  await eventually(
    () => bosses.heard('company:changed').length,
  ).toBeGreaterThan(0);
});

test('a logout or a deactivation on one instance closes the sockets on the other', async () => {
  const {boss, driver, phone} = await createTeam(first);
  const sockets = [
    await connect(second, driver),
    await connect(second, await signInAgain(first, driver)),
  ];
  await phone.deliver(phone.item('logout', {}));
  expect(await sockets[0].closed).toBe('io server disconnect');
  expect(
    (await createClient(second.url, driver.token).call('GET', '/me')).status,
  ).toBe(401);

  await boss.ok('PATCH', `/users/${driver.id}`, {active: false});
  expect(await sockets[1].closed).toBe('io server disconnect');
});

test('a socket whose revocation was never announced is closed all the same', async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  const third = await startServer({databaseUrl: database.url});
  onTestFinished(async () => {
    await third.stop();
    vi.useRealTimers();
  });
  const {driver} = await createTeam(first);
  const socket = await connect(third, driver);
  await first.rows('delete from sessions where user_id = $1', [driver.id]);
  vi.advanceTimersByTime(15_000);
  expect(await socket.closed).toBe('io server disconnect');
});

test('a chain sent backwards, every item to both instances, is stored once and in order', async () => {
  const {driver, phone, truck} = await createTeam(first);
  const day = phone.day('2026-03-02T06:00:00Z');
  const items = [
    day.start(truck),
    ...times(7, index => day.event(index % 2 ? 'working' : 'pause', index)),
  ];
  const calls = items.flatMap((item, index) =>
    [first, second].map(({url}) => async () => {
      const sent = envelope(item, {after: items[index - 1]?.id});
      return (
        await createClient(url, driver.token).call('POST', '/outbox', sent)
      ).body;
    }),
  );
  await Promise.all(
    calls
      .reverse()
      .map(call =>
        eventually(call).toMatchObject({status: 'stored', flags: []}),
      ),
  );
  expect(await ledgerIds(first, driver)).toEqual(idsOf(items));
});

test('an instance that loses the database says 503, and serves again when it is back', async () => {
  const relay = await openDatabaseRelay(database.url);
  const third = await startServer({databaseUrl: relay.url});
  onTestFinished(() => third.stop());
  const {boss, driver, phone} = await createTeam(third);
  const elsewhere = await connect(first, boss);

  for (const outage of [1, 2]) {
    const item = phone.message(`Outage ${outage}`);
    const deaf = await connect(third, driver);
    relay.cut();
    for (const answer of [
      await third.call('GET', '/health'),
      await driver.call('GET', '/me'),
      await phone.send(item),
    ]) {
      expect(answer).toMatchObject({status: 503, body: {code: 'unavailable'}});
    }
    expect(await deaf.ask('message:send', envelope(item))).toMatchObject({
      code: 'unavailable',
    });
    await expect(connect(third, driver)).rejects.toThrow('unavailable');

    relay.mend();
    // It may have missed events, so it is made to reconnect and catch up.
    expect(await deaf.closed).toBe('transport close');
    const back = await connect(third, driver);
    await phone.deliver(item);
    await eventually(() => elsewhere.heard('message:new').length).toBe(outage);
    const receipt = await elsewhere.ask('message:read', {
      driverId: driver.id,
      position: outage,
    });
    await eventually(() => back.heard('message:read')).toEqual([receipt]);
  }
});
