import {DEFAULT_WORK_RULE} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {createTeam, serverForFile, SITE, TEMPLATE, VEHICLE} from './harness';

const server = await serverForFile();

/** Saves as a form does that was opened with `base`. */
const formOf = (boss, path: string, base: object) => (edit: object) =>
  boss.call('PUT', path, {...base, ...edit, base});

test('two forms that change different work rules both take effect, also when saved at once', async () => {
  const {boss} = await createTeam(server);
  const save = formOf(boss, '/work-rule', DEFAULT_WORK_RULE);
  await save({dailyStandardMin: 540});
  await Promise.all([save({mealMin: 45}), save({overtimeAlert: false})]);

  expect(await boss.ok('GET', '/me')).toMatchObject({
    workRule: {dailyStandardMin: 540, mealMin: 45, overtimeAlert: false},
    standardChanges: [{dailyStandardMin: 540}],
  });
});

test('a field that both changed is refused with the newer value, and a repeated save is not', async () => {
  const {boss} = await createTeam(server);
  const save = formOf(boss, '/work-rule', DEFAULT_WORK_RULE);
  await save({dailyStandardMin: 540});
  expect((await save({dailyStandardMin: 540})).status).toBe(200);

  expect(await save({dailyStandardMin: 420, mealMin: 45})).toMatchObject({
    status: 409,
    body: {
      code: 'changed_meanwhile',
      fields: {dailyStandardMin: expect.stringContaining('540')},
    },
  });
  expect((await boss.ok('GET', '/me')).workRule).toEqual({
    ...DEFAULT_WORK_RULE,
    dailyStandardMin: 540,
  });
});

test('a site keeps the assignments that each of two forms added, and loses those that each removed', async () => {
  const {boss, driver, add} = await createTeam(server);
  const on = (...days: number[]) =>
    days.map(day => ({driverId: driver.id, date: `2999-01-0${day}`}));
  const opened = {...SITE, assignments: on(1, 2, 3)};
  const save = formOf(
    boss,
    `/sites/${(await add('sites', opened)).id}`,
    opened,
  );

  await save({assignments: on(2, 3, 4)});
  await save({assignments: on(1, 3, 5)});
  expect((await save({name: 'South Dock'})).body).toMatchObject({
    name: 'South Dock',
    assignments: on(3, 4, 5),
  });
});

test.each([
  ['vehicles', {...VEHICLE, plate: 'A 1'}, {startOdometer: 7}, {plate: 'B 2'}],
  ['vehicles', {...VEHICLE, plate: 'A 1'}, {plate: 'B 2'}, {startOdometer: 7}],
  [
    'templates',
    TEMPLATE,
    {items: [{...TEMPLATE.items[0], label: 'Horn works'}]},
    {name: 'Round'},
  ],
  ['sites', SITE, {radiusM: 300}, {name: 'South Dock'}],
])(
  'a stale form neither undoes an edit among the %s nor brings a deleted one back (%#)',
  async (things, opened, newer, stale) => {
    const {boss, add} = await createTeam(server);
    const {id} = await add(things, opened);
    const save = formOf(boss, `/${things}/${id}`, opened);
    const stored = async () =>
      (await boss.ok('GET', '/me'))[things].find(thing => thing.id === id);

    await save(newer);
    await save(stale);
    expect(await stored()).toMatchObject({...newer, ...stale});

    await boss.ok('DELETE', `/${things}/${id}`);
    expect((await save(stale)).body.code).toBe('deleted_meanwhile');
    expect(await stored()).toBeUndefined();
  },
);
