import {readFile} from 'node:fs/promises';
import {replayJourneys} from '@dayhaul/core';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {
  createClient,
  createPhone,
  createScratchDatabase,
  signInAgain,
  startServer,
} from './support';

const NOW = '2026-03-03T08:00:00Z';

const dump = await readFile(
  new URL('../../test/fixtures/database-1.0.0.sql', import.meta.url),
  'utf8',
);

async function serveDump(changes = '') {
  const database = await createScratchDatabase();
  onTestFinished(() => database.drop());
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(dump + changes).finally(() => client.end());
  const server = await startServer({
    databaseUrl: database.url,
    now: () => Date.parse(NOW),
  });
  onTestFinished(() => server.stop());
  return server;
}

test('a database of release 1.0.0 opens with its accounts and history, and its open day goes on', async () => {
  const server = await serveDump();
  const boss = await signInAgain(server, {
    email: 'sam@example.com',
    password: 'fixture password',
  });
  const driver = createClient(server.url, dump.match(/token: (\S+)/)[1]);

  const {totals, entries} = await driver.ok('GET', '/timeline?date=2026-03-02');
  expect(totals).toEqual({workedMin: 540, breakMin: 60, overtimeMin: 90});
  const photo = await boss.ok(
    'GET',
    `/photos/${entries.find(entry => entry.checklist).checklist.answers[0].value}`,
  );
  expect(photo.toString('hex')).toBe('ffd8ffd9');
  expect(await driver.ok('GET', '/messages')).toMatchObject({
    messages: [{body: 'Gate is locked 🚚'}, {body: 'Ring twice'}],
    unread: 1,
  });
  expect((await boss.ok('GET', '/reviews')).reviews).toMatchObject([
    {outcome: 'refused'},
    {flags: ['unverified_plate']},
  ]);
  const me = await driver.ok('GET', '/me');
  expect(me).toMatchObject({
    vehicles: [{startOdometer: 120_450}],
    sites: [{name: 'North Dock'}],
    templates: [{name: 'Walk-round'}],
  });

  const {installId, seq, payload} = me.openDay.at(-1);
  const phone = createPhone(driver);
  const tripEnd = phone
    .day(NOW, payload.journeyId)
    .record('trip_end', 0, {tripId: payload.trip.id, endOdometer: 600});
  expect(
    (await phone.send(tripEnd, {installId, seq: seq + 3, sentAt: NOW})).body
      .flags,
  ).toEqual([]);
  expect((await boss.ok('GET', '/board')).drivers).toMatchObject([
    {state: 'working', plate: 'XX-999', unread: 1},
  ]);
});

test('plates and addresses that release 1.0.0 stored are found as they are typed now', async () => {
  const server = await serveDump(`
    update public.users set email = 'ana@xn--mller-kva.example' where role = 'driver';
    insert into public.vehicles
    select id, gen_random_uuid(), plate, key, plate, 0, now() from public.companies, (values
      ('ΚΑΕ-1234', 'ΚΑΕ1234'), ('M-ÜX 202', 'MÜX202'), ('M-UX 202', 'MUX202'),
      ('i\u0307 1', 'I\u03071'), ('I\u0307 1', '\u01301')
    ) as old (plate, key)`);
  const driver = await signInAgain(server, {
    email: 'ana@müller.example',
    password: 'fixture password',
  });
  expect((await driver.ok('GET', '/me')).vehicles).toHaveLength(6);

  const phone = createPhone(driver);
  const flagsFor = async plate =>
    (
      await phone.deliver(
        phone.day(NOW).start({method: 'manual', plate, reason: 'missing'}),
      )
    )[0];
  expect(await flagsFor('kae1234')).not.toContain('unverified_plate');
  expect(await flagsFor('M-ÜX 202')).not.toContain('unverified_plate');
  expect(await flagsFor('mux202')).toContain('unverified_plate');
});

test('the upgrade rebuilds the journeys of release 1.0.0, and the ended one keeps its minutes', async () => {
  const server = await serveDump(`
    update public.ledger set arrival_flags = '{unverified_plate,clock_skew}'
    where 'unverified_plate' = any(arrival_flags)`);
  const records = await server.rows(
    'select item from ledger where journey_id is not null',
  );
  const [truck] = await server.rows('select id from vehicles');
  const journeys = await server.rows(
    'select * from journeys order by started_at',
  );

  expect(journeys).toMatchObject([
    {worked_min: 540, overtime_min: 90, vehicle_id: truck.id},
    {ended_at: null, vehicle_id: null, manual_plate: 'XX-999'},
  ]);
  expect(journeys.map(({progress}) => progress)).toEqual(
    replayJourneys(records.map(({item}) => item)).map(
      ({steps}) => steps.at(-1).progress,
    ),
  );
  expect(
    await server.rows('select cause, date from reviews order by id'),
  ).toEqual([
    {cause: 'unverified_plate', date: '2026-03-03'},
    {cause: null, date: null},
    {cause: 'clock_skew', date: '2026-03-03'},
  ]);
});
