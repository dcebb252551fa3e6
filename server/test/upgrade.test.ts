import {readFile} from 'node:fs/promises';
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

async function serveDump(dump: string) {
  const database = await createScratchDatabase();
  onTestFinished(() => database.drop());
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  const server = await startServer({
    databaseUrl: database.url,
    now: () => Date.parse(NOW),
  });
  onTestFinished(() => server.stop());
  return server;
}

test('a database of release 1.0.0 opens with its accounts and history, and its open day goes on', async () => {
  const dump = await readFile(
    new URL('../../test/fixtures/database-1.0.0.sql', import.meta.url),
    'utf8',
  );
  const server = await serveDump(dump);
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
