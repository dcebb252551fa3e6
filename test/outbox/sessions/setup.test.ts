import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {
  createTeam,
  eventually,
  serverForFile,
  SITE,
  TEMPLATE,
} from '../../../server/test/harness';
import {addUser, backUp, createPhone} from '../../../server/test/support';
import {selectBoard} from '../../../src/api/board';
import {createHttp} from '../../../src/api/http';
import {selectNames} from '../../../src/redux/names';
import {selectStartReading} from '../../../src/redux/vehicleSelectors';
import {HeadlessApp, until} from './app';

const answers = [];
const server = await serverForFile({
  prepare: app =>
    app
      .addHook('preSerialization', async (request, _reply, body) => {
        request.answer = body;
      })
      .addHook('onResponse', async (request, {statusCode}) => {
        const {caller, routeOptions, answer} = request;
        answers.push({
          to: caller?.id,
          url: routeOptions.url,
          statusCode,
          answer,
        });
      }),
});

const answersTo = (user, route: string) =>
  answers.filter(({to, url}) => to === user.id && url === route);
const namesIn = things => things.map(thing => thing.name ?? thing.plate);

async function phoneOf(user) {
  const app = await HeadlessApp.install(server.url);
  await app.signIn(user);
  await until(() => app.session.socket.connectionId());
  return app;
}

/** Has a colleague drive the truck up to a reading. */
async function driveTo(endOdometer: number, {boss, truck}) {
  const colleague = createPhone(await addUser(server, boss));
  const day = colleague.day(Date.now());
  const trip = {id: randomUUID(), startOdometer: 120_300};
  await colleague.deliver(
    day.start(truck),
    day.event('driving', 0, {trip}),
    day.record('trip_end', 0, {tripId: trip.id, endOdometer}),
  );
}

test('a read gives the answer that it holds when nothing has changed, and otherwise the new one', async () => {
  const {driver, add} = await createTeam(server);
  const http = createHttp(server.url, {token: driver.token});
  const {data} = await http.get('/me');
  expect(await http.get('/me')).toMatchObject({status: 304, data});

  await add('sites', SITE);
  expect((await http.get('/me')).data.sites).toMatchObject([SITE]);
});

test("a colleague's trip sends nothing again, until the driver binds that truck and gets its reading", async () => {
  const team = await createTeam(server);
  const {driver, truck, vehicle} = team;
  await team.add('vehicles', {plate: 'HH-X 1'});
  const app = await phoneOf(driver);
  await eventually(() => answersTo(driver, '/messages').length).toBeGreaterThan(
    0,
  );
  await driveTo(120_700, team);

  answers.length = 0;
  app.signal.set('none');
  app.system.emit('network', false);
  app.reconnect();
  await until(() => answersTo(driver, '/me').length > 0);
  await eventually(
    () => answersTo(driver, '/messages').at(-1)?.statusCode,
  ).toBe(304);
  const vehiclesSent = () =>
    new Set(
      answersTo(driver, '/me').flatMap(({answer}) => namesIn(answer.vehicles)),
    );
  expect(vehiclesSent()).toEqual(new Set());

  await app.session.record({type: 'start_day', bind: truck});
  await eventually(() => selectStartReading(app.state)).toBe(120_700);
  expect(vehiclesSent()).toEqual(new Set([vehicle.plate]));
});

test('a truck bound offline with an old reading asks for one, until the signal brings it', async () => {
  const team = await createTeam(server);
  await server.rows(
    "update vehicles set odometer_at = now() - interval '3 days' where id = $1",
    [team.vehicle.id],
  );
  const app = await phoneOf(team.driver);
  await driveTo(120_700, team);

  await app.recordOffline({type: 'start_day', bind: team.truck});
  expect(selectStartReading(app.state)).toBeNull();
  app.system.emit('network', false);
  app.reconnect();
  await eventually(() => selectStartReading(app.state)).toBe(120_700);
});

test('deleted and reassigned things leave the lists and keep their names, offline after a restart', async () => {
  const {boss, driver, vehicle, add} = await createTeam(server);
  const deleted = await add('sites', SITE);
  const handedOn = await add('sites', {...SITE, name: 'South Dock'});
  const template = await add('templates', TEMPLATE);
  const app = await phoneOf(driver);

  await boss.ok('DELETE', `/sites/${deleted.id}`);
  await boss.ok('DELETE', `/templates/${template.id}`);
  await boss.ok('DELETE', `/vehicles/${vehicle.id}`);
  await boss.ok('PUT', `/sites/${handedOn.id}`, {
    ...handedOn,
    assignments: [{driverId: (await addUser(server, boss)).id}],
  });
  const {setupVersion} = await boss.ok('GET', '/me');
  await until(() =>
    [...app.storage.rows.values()].join().includes(setupVersion),
  );

  app.signal.set('none');
  await app.restart();
  expect(app.state.profile.me).toMatchObject({
    vehicles: [],
    templates: [],
    sites: [],
  });
  expect(selectNames(app.state)).toMatchObject({
    vehicles: [{plate: vehicle.plate, deletedAt: expect.any(String)}],
    templates: [{name: TEMPLATE.name}],
    sites: [{name: SITE.name}, {name: 'South Dock'}],
  });
});

test('a new phone learns the name of a deleted site that the open day visited', async () => {
  const {boss, driver, phone, truck, add} = await createTeam(server);
  const site = await add('sites', SITE);
  const day = phone.day(Date.now());
  const visit = {visitId: randomUUID(), step: 'arrived', source: 'manual'};
  await phone.deliver(
    day.start(truck),
    day.record('visit', 0, {...visit, siteId: site.id}),
  );
  await boss.ok('DELETE', `/sites/${site.id}`);

  const app = await phoneOf(driver);
  await eventually(() => namesIn(selectNames(app.state).sites)).toEqual([
    SITE.name,
  ]);
  expect(app.state.profile.me.sites).toEqual([]);
});

test('a profile that 1.0.0 cached is replaced whole, and its names are kept', async () => {
  const {driver, vehicle} = await createTeam(server);
  const text = await readFile(
    new URL('../../fixtures/phone-1.0.0.json', import.meta.url),
    'utf8',
  );
  const {rows} = JSON.parse(
    text.replaceAll(JSON.parse(text).userId, driver.id),
  );
  const key = `u/${driver.id}/m/cache/profile`;
  const app = await HeadlessApp.install(server.url);
  await app.storage.setMany({[key]: rows[key]});

  await app.signIn(driver);
  expect(app.state.profile.me.vehicles).toEqual([vehicle]);
  expect(namesIn(selectNames(app.state).vehicles)).toContain('B-DH 204');
});

test('after a restore and as many edits as it lost, the phone holds what the server does', async () => {
  const {driver, add} = await createTeam(server);
  await add('sites', {...SITE, name: 'Backed up'});
  const restore = await backUp(server);
  await add('sites', {...SITE, name: 'Lost'});
  const app = await phoneOf(driver);
  await app.stop();

  await restore();
  // As a real restore does, so that the same numbers come again.
  await server.rows(
    "select setval('setup_changes_position_seq', max(position)) from setup_changes",
  );
  await add('sites', {...SITE, name: 'Made afterwards'});

  await app.start();
  await eventually(() => namesIn(app.state.profile.me.sites)).toEqual([
    'Backed up',
    'Made afterwards',
  ]);
});

test('a flagged record reaches the board without fetching it again', async () => {
  const {boss, phone} = await createTeam(server);
  const app = await phoneOf(boss);
  await until(() => selectBoard(app.state).isSuccess);
  const heard = new Promise(resolve =>
    app.session.socket.on('review:changed', resolve),
  );
  const {requestId} = selectBoard(app.state);

  await phone.deliver(phone.day(Date.now()).start());
  await heard;
  expect(selectBoard(app.state)).toMatchObject({
    requestId,
    data: [{needsReview: 1}],
  });
});
