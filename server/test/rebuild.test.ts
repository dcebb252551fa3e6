import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {openDatabase} from '../src';
import {
  createTeam,
  serverForFile,
  SITE,
  TEMPLATE,
  times,
  VEHICLE,
} from './harness';

const server = await serverForFile();

const TABLES = [
  'journeys',
  'trips',
  'visits',
  'ledger',
  'reviews',
  'vehicles',
  'messages',
];
const everything = () =>
  Promise.all(
    TABLES.map(table => server.rows(`select * from ${table} order by id`)),
  );

test('a migration’s rebuild makes every derived row again from the ledger, and touches nothing else', async () => {
  const {boss, phone, truck, vehicle, add, reviews} = await createTeam(server);
  const [site, template] = [
    await add('sites', SITE),
    await add('templates', TEMPLATE),
  ];
  const [tripId, visitId] = times(2, () => randomUUID());
  const [day, evening] = ['06', '18'].map(hour =>
    phone.day(`2026-03-02T${hour}:00:00Z`),
  );
  const visit = (minutes, step) =>
    day.record('visit', minutes, {
      visitId,
      siteId: site.id,
      step,
      source: 'manual',
    });
  const start = day.start({
    method: 'manual',
    plate: 'abc1d23',
    reason: 'damaged',
  });
  const noted = day.event('other', 1, {note: 'At the doctor'});
  const slip = day.event('working', 2);
  await phone.deliver(
    start,
    noted,
    slip,
    day.event('undo', 2, {undoes: [slip.id]}),
    day.event('note_deleted', 2, {eventId: noted.id}),
    day.record('checklist', 5, {templateId: template.id, answers: []}),
    day.event('driving', 60, {trip: {id: tripId, startOdometer: 100}}),
    visit(120, 'arrived'),
    visit(180, 'left'),
    phone.message('On my way'),
    day.record('trip_end', 400, {tripId, startOdometer: 90, endOdometer: 450}),
    day.event('end_day', 450),
    evening.start(truck),
    evening.event('end_day', 60),
  );
  await boss.ok('POST', '/reviews/seen', {ids: [(await reviews())[0].id]});
  // The typed plate must go on meaning the truck that it meant.
  await boss.ok('DELETE', `/vehicles/${vehicle.id}`);
  await add('vehicles', VEHICLE);
  const sound = await everything();
  expect(sound.every(rows => rows.length > 0)).toBe(true);

  await server.rows(`
    delete from journeys;
    delete from visits;
    update trips set end_odometer = 1;
    insert into pending_rebuilds select id from users on conflict do nothing`);
  const instances = await Promise.all(
    times(2, () => openDatabase(server.databaseUrl)),
  );
  await Promise.all(instances.map(db => db.destroy()));

  expect(await everything()).toEqual(sound);
  expect(await server.rows('select from pending_rebuilds')).toEqual([]);
});
