import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {
  createTeam,
  eventually,
  idsOf,
  ledgerIds,
  serverForFile,
  times,
} from './harness';
import {envelope, signInAgain} from './support';

const server = await serverForFile({poolSize: 2});

/** A transaction of the test's own, as another instance or an operator might hold one. */
async function rivalTransaction() {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  const query = client.query.bind(client);
  const waiting = async () =>
    (
      await query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      )
    ).rowCount;
  return {query, waiting};
}

test('while one driver’s turn is taken, their calls use one connection and others are served', async () => {
  const [stuck, other] = [await createTeam(server), await createTeam(server)];
  const sessions = [stuck.driver, await signInAgain(server, stuck.driver)];
  const rival = await rivalTransaction();
  await rival.query('select from users where id = $1 for no key update', [
    stuck.driver.id,
  ]);
  const items = times(12, index => stuck.phone.message(`No. ${index}`));
  const calls = items.map((item, index) =>
    sessions[index % 2].call('POST', '/outbox', envelope(item)),
  );
  await eventually(rival.waiting).toBeGreaterThan(0);

  await other.phone.deliver(other.phone.message('Not held up'));
  expect(await rival.waiting()).toBeLessThanOrEqual(1);

  await rival.query('commit');
  await Promise.all(calls);
  await stuck.phone.deliver(...items);
  expect((await ledgerIds(server, stuck.driver)).sort()).toEqual(
    idsOf(items).sort(),
  );
});

test('a trip end that waits too long for its truck leaves nothing behind, and is stored at the next try', async () => {
  const {driver, phone, truck, reviews} = await createTeam(server);
  const day = phone.day(Date.now());
  const tripId = randomUUID();
  const before = [
    day.start(truck),
    day.event('driving', 1, {trip: {id: tripId, startOdometer: 120_300}}),
  ];
  const tripEnd = day.record('trip_end', 2, {tripId, endOdometer: 120_450});
  const readings = () =>
    server.rows(
      'select end_odometer as trip, vehicles.start_odometer as truck from trips, vehicles where trips.id = $1 and vehicles.id = $2',
      [tripId, truck.vehicleId],
    );
  await phone.deliver(...before);
  const rival = await rivalTransaction();
  await rival.query('select from vehicles where id = $1 for update', [
    truck.vehicleId,
  ]);

  expect(await phone.send(tripEnd)).toMatchObject({
    status: 503,
    body: {code: 'unavailable'},
  });
  expect(await ledgerIds(server, driver)).toEqual(idsOf(before));
  expect(await readings()).toEqual([{trip: null, truck: 120_300}]);
  expect(await reviews()).toEqual([]);

  await rival.query('commit');
  await phone.deliver(tripEnd);
  expect(await readings()).toEqual([{trip: 120_450, truck: 120_450}]);
});
