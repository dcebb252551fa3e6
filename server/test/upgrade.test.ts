import {hash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {replayJourneys} from '@dayhaul/core';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {jpegOf, largeJpegOf} from '../../test/fakes/wire';
import {
  createClient,
  createPhone,
  createScratchDatabase,
  signInAgain,
  startServer,
} from './support';

const NOW = '2026-03-03T08:00:00Z';

const SECOND_RELEASE = {
  release: '1.1.0',
  totals: {workedMin: 570, breakMin: 60, overtimeMin: 90, adjustedMin: 30},
  photoOf: jpegOf,
  messages: [
    {body: 'Gate is locked 🚚'},
    {body: 'You were waiting', adjustment: {minutes: 30}},
    {body: 'A dent'},
  ],
  unreadInOffice: 2,
  reviews: [
    {outcome: 'refused'},
    {flags: ['unverified_plate']},
    {flags: ['clock_changed']},
    {flags: ['clock_skew']},
    {flags: ['photo_lost']},
  ],
};

const RELEASES = [
  {
    release: '1.0.0',
    totals: {workedMin: 540, breakMin: 60, overtimeMin: 90},
    photoOf: () => Buffer.from('ffd8ffd9', 'hex'),
    messages: [{body: 'Gate is locked 🚚'}, {body: 'Ring twice'}],
    unreadInOffice: 1,
    reviews: [{outcome: 'refused'}, {flags: ['unverified_plate']}],
  },
  SECOND_RELEASE,
  ...['1.2.0', '1.3.0'].map(release => ({
    ...SECOND_RELEASE,
    release,
    reviews: [
      {date: '2026-02-25', flags: ['clock_changed']},
      ...SECOND_RELEASE.reviews,
    ],
  })),
];

async function serveDump(release: string, changes = '') {
  const dump = await readFile(
    new URL(`../../test/fixtures/database-${release}.sql`, import.meta.url),
    'utf8',
  );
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
  return {server, token: dump.match(/token: (\S+)/)[1]};
}

test.each(RELEASES)(
  'a database of release $release opens with its accounts and history, and its open day goes on',
  async expected => {
    const {server, token} = await serveDump(expected.release);
    const boss = await signInAgain(server, {
      email: 'sam@example.com',
      password: 'fixture password',
    });
    const driver = createClient(server.url, token);

    const {totals, entries} = await driver.ok(
      'GET',
      '/timeline?date=2026-03-02',
    );
    expect(totals).toEqual(expected.totals);
    const [{value: photoId}] = entries.find(entry => entry.checklist).checklist
      .answers;
    expect(await boss.ok('GET', `/photos/${photoId}`)).toEqual(
      expected.photoOf(photoId),
    );
    expect(await driver.ok('GET', '/messages')).toMatchObject({
      messages: expected.messages,
      unread: 1,
    });
    expect((await boss.ok('GET', '/reviews')).reviews).toMatchObject(
      expected.reviews,
    );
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
      {state: 'working', plate: 'XX-999', unread: expected.unreadInOffice},
    ]);
  },
);

test.each(RELEASES)(
  'a rebuild of release $release keeps every item, event and checklist, and the minutes of each ended journey',
  async ({release}) => {
    const {server} = await serveDump(
      release,
      `
    create schema before;
    create table before.ledger as table public.ledger;
    create table before.journey_events as table public.journey_events;
    create table before.checklist_responses as table public.checklist_responses;
    create table before.journeys as table public.journeys`,
    );
    await server.rows(`
    update journeys set worked_min = 0;
    insert into pending_rebuilds select id from users`);
    await (await startServer({databaseUrl: server.databaseUrl})).stop();

    const readFrom = (schema: string) =>
      Promise.all([
        server.rows(
          `select item from ${schema}.ledger order by user_id, position`,
        ),
        server.rows(`table ${schema}.journey_events order by id`),
        server.rows(`table ${schema}.checklist_responses order by id`),
        server.rows(`
      select id, started_at, ended_at, worked_min, overtime_min
      from ${schema}.journeys where ended_at is not null order by id`),
      ]);
    expect(await readFrom('public')).toEqual(await readFrom('before'));
  },
);

test('a lost photo of release 1.1.0 stays lost, and a half-sent one goes on', async () => {
  const {server, token} = await serveDump('1.1.0');
  const driver = createClient(server.url, token);
  const [lost] = await server.rows(
    'select photo_id as id from record_photos where lost',
  );
  expect((await driver.call('GET', `/photos/${lost.id}`)).status).toBe(410);

  const [{id, held}] = await server.rows(
    'select photo_id as id, length(bytes) as held from photo_parts',
  );
  const bytes = largeJpegOf(id);
  await fetch(`${server.url}/photos/${id}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'image/jpeg',
      'content-range': `bytes ${held}-${bytes.length - 1}/${bytes.length}`,
      'repr-digest': `sha-256=:${hash('sha256', bytes, 'base64')}:`,
    },
    body: bytes.subarray(held),
  });
  expect(await driver.ok('GET', `/photos/${id}`)).toEqual(bytes);
});

test.each([
  ['012-vehicle-changes', '1.2.0'],
  ['014-repeated-ends', '1.3.0'],
])(
  '%s moves a journey that an earlier server left on the date of a wrong clock',
  async (migration, release) => {
    const {server, token} = await serveDump(
      release,
      `
    delete from public.kysely_migration where name = '${migration}';
    update public.journeys set started_at = started_at + interval '1 day',
      reached_at = reached_at + interval '1 day', ended_at = ended_at + interval '1 day'
    where started_at = '2026-02-25T06:00Z'`,
    );
    const driver = createClient(server.url, token);
    const {totals} = await driver.ok('GET', '/timeline?date=2026-02-25');
    expect(totals).toMatchObject({workedMin: 600, overtimeMin: 120});
  },
);

test.each(['null', '"long"'])(
  'a day keeps its hours though release 1.1.0 stored %s as its length',
  async value => {
    const {server, token} = await serveDump(
      '1.1.0',
      `
      update public.ledger set item = jsonb_set(item::jsonb, '{payload,lastedMs}', '${value}')
      where item #>> '{payload,type}' = 'end_day'`,
    );
    const driver = createClient(server.url, token);
    const {totals} = await driver.ok('GET', '/timeline?date=2026-03-02');
    expect(totals).toEqual(SECOND_RELEASE.totals);
  },
);

test('plates and addresses that release 1.0.0 stored are found as they are typed now', async () => {
  const {server} = await serveDump(
    '1.0.0',
    `
    update public.users set email = 'ana@xn--mller-kva.example' where role = 'driver';
    insert into public.vehicles
    select id, gen_random_uuid(), plate, key, plate, 0, now() from public.companies, (values
      ('ΚΑΕ-1234', 'ΚΑΕ1234'), ('M-ÜX 202', 'MÜX202'), ('M-UX 202', 'MUX202'),
      ('i\u0307 1', 'I\u03071'), ('I\u0307 1', '\u01301')
    ) as old (plate, key)`,
  );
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
  const {server} = await serveDump(
    '1.0.0',
    `
    update public.ledger set arrival_flags = '{unverified_plate,clock_skew}'
    where 'unverified_plate' = any(arrival_flags)`,
  );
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
