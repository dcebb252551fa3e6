import {randomUUID} from 'node:crypto';
import {DEFAULT_WORK_RULE, readQrPayload} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {
  AWKWARD_TEXT,
  connect,
  createTeam,
  eventually,
  serverForFile,
  SITE,
  TEMPLATE,
  VEHICLE,
} from './harness';
import {addUser} from './support';

const server = await serverForFile();

test.each([
  ['vehicles', {plate: 'HH-X 1', startOdometer: 0}, {startOdometer: 12}],
  ['templates', TEMPLATE, {name: AWKWARD_TEXT}],
  ['sites', SITE, {name: AWKWARD_TEXT, radiusM: 2000}],
])(
  '%s are created, edited and deleted, and a connected driver hears each time',
  async (things, first, edit) => {
    const {boss, driver} = await createTeam(server);
    const socket = await connect(server, driver);
    const id = randomUUID();
    const listed = async () =>
      (await driver.ok('GET', '/me'))[things].filter(thing => thing.id === id);

    await boss.ok('PUT', `/${things}/${id}`, first);
    const edited = await boss.ok('PUT', `/${things}/${id}`, {
      ...first,
      ...edit,
    });
    expect(edited).toMatchObject({id, ...first, ...edit});
    expect(await listed()).toEqual([edited]);
    await boss.ok('DELETE', `/${things}/${id}`);
    expect(await listed()).toEqual([]);
    await eventually(
      () => socket.heard('company:changed').length,
    ).toBeGreaterThanOrEqual(3);
  },
);

test.each([
  ['vehicles', {...VEHICLE, plate: 'abc-1d23'}, 'plate'],
  ['vehicles', {plate: 'X', startOdometer: 1.5}, 'startOdometer'],
  [
    'templates',
    {...TEMPLATE, items: [{...TEMPLATE.items[0], label: ' '}]},
    'items.0.label',
  ],
  ['sites', {...SITE, radiusM: 49}, 'radiusM'],
  ['sites', {...SITE, assignments: [{driverId: randomUUID()}]}, 'assignments'],
])(
  'a mistake among the %s names its field (%#)',
  async (things, body, field) => {
    const {boss} = await createTeam(server);
    const answer = await boss.call('PUT', `/${things}/${randomUUID()}`, body);
    expect(Object.keys(answer.body.fields)).toEqual([field]);
  },
);

test('an edit without a reading leaves the newest one standing', async () => {
  const {boss, vehicle} = await createTeam(server);
  const path = `/vehicles/${vehicle.id}`;
  const newest = await boss.ok('PUT', path, {...VEHICLE, startOdometer: 777});
  expect(await boss.ok('PUT', path, {plate: 'NEW-2'})).toEqual({
    ...newest,
    plate: 'NEW-2',
  });
});

test('a printed QR code outlives an edit, and a deleted plate can be used again', async () => {
  const {boss, vehicle, add} = await createTeam(server);
  const {company} = await boss.ok('GET', '/me');
  expect(readQrPayload(company.id, vehicle.qrPayload)).toMatchObject({
    vehicleId: vehicle.id,
    plate: VEHICLE.plate,
  });

  const replated = {...VEHICLE, plate: 'NEW-1'};
  expect(await boss.ok('PUT', `/vehicles/${vehicle.id}`, replated)).toEqual({
    ...vehicle,
    plate: 'NEW-1',
  });
  await boss.ok('DELETE', `/vehicles/${vehicle.id}`);
  expect(await add('vehicles', replated)).toMatchObject(replated);
});

test('a driver receives only their own sites and assignments, future ones included', async () => {
  const {boss, driver, add} = await createTeam(server);
  const colleagues = {driverId: (await addUser(server, boss)).id};
  const own = {driverId: driver.id, date: '2999-01-01'};
  await add('sites', {...SITE, name: 'A'});
  await add('sites', {...SITE, name: 'B', assignments: [own, colleagues]});
  await add('sites', {...SITE, name: 'C', assignments: [colleagues]});

  expect((await driver.ok('GET', '/me')).sites).toMatchObject([
    {forEveryone: true, assignments: []},
    {forEveryone: false, assignments: [own]},
  ]);
  expect((await boss.ok('GET', '/me')).sites[1].assignments).toEqual([
    own,
    colleagues,
  ]);
});

test('only a new daily standard is noted among the changes', async () => {
  const {boss, driver} = await createTeam(server);
  const workRule = {...DEFAULT_WORK_RULE, dailyStandardMin: 420, mealMin: 45};
  await boss.ok('PUT', '/work-rule', {...DEFAULT_WORK_RULE, mealMin: 45});
  await boss.ok('PUT', '/work-rule', workRule);
  expect(await driver.ok('GET', '/me')).toMatchObject({
    workRule,
    standardChanges: [{dailyStandardMin: 420}],
  });
});
