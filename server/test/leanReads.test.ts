import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  connect,
  createTeam,
  eventually,
  idsOf,
  serverForFile,
  SITE,
  TEMPLATE,
  times,
} from './harness';
import {addUser} from './support';

const server = await serverForFile();
const NOTHING = {vehicles: [], templates: [], sites: []};

test.each([
  '/me',
  '/timeline',
  '/summary?range=month',
  '/messages',
  '/board',
  '/reviews',
  '/people',
  '/odometers',
])('%s is not sent again to a caller who holds it', async url => {
  const {boss} = await createTeam(server);
  const read = (more = {}) =>
    server.app.inject({
      url,
      headers: {
        authorization: `Bearer ${boss.token}`,
        'accept-encoding': 'gzip',
        ...more,
      },
    });
  const first = await read();
  const again = await read({'if-none-match': first.headers.etag});

  expect([first.statusCode, again.statusCode, again.body]).toEqual([
    200,
    304,
    '',
  ]);
  // React Native on Android would fail in unpacking the empty body.
  expect(again.headers['content-encoding']).toBeUndefined();
});

test('an answer is compressed only for a caller who accepts that', async () => {
  const {driver} = await createTeam(server);
  const encodingFor = async (headers: object) =>
    (
      await server.app.inject({
        url: '/me',
        headers: {authorization: `Bearer ${driver.token}`, ...headers},
      })
    ).headers['content-encoding'];
  expect(await encodingFor({'accept-encoding': 'gzip, br'})).toBe('gzip');
  expect(await encodingFor({})).toBeUndefined();
});

test("a driver hears of their own sites' changes, and nothing of a colleague's", async () => {
  const {boss, driver, add} = await createTeam(server);
  const colleague = await addUser(server, boss);
  const forOne = ({id}) => ({...SITE, assignments: [{driverId: id}]});
  const handedOn = await add('sites', forOne(driver));
  const {setupVersion} = await driver.ok('GET', '/me');
  const socket = await connect(server, driver);
  const changesFor = user => user.ok('GET', `/me?since=${setupVersion}`);

  const theirs = await add('sites', forOne(colleague));
  await boss.ok('DELETE', `/sites/${theirs.id}`);
  expect(await changesFor(driver)).toMatchObject({
    ...NOTHING,
    removed: NOTHING,
  });

  await boss.ok('PUT', `/sites/${handedOn.id}`, forOne(colleague));
  const template = await add('templates', TEMPLATE);
  expect(await changesFor(driver)).toMatchObject({
    ...NOTHING,
    changesOnly: true,
    templates: [template],
    removed: {sites: [{id: handedOn.id, name: SITE.name, deletedAt: null}]},
  });
  expect(idsOf((await changesFor(colleague)).sites)).toEqual([handedOn.id]);
  expect(idsOf((await changesFor(boss)).removed.sites)).toEqual([theirs.id]);

  await boss.ok('PATCH', `/users/${colleague.id}`, {active: false});
  await eventually(() => socket.heard('company:changed')).toEqual([
    {about: 'setup'},
    {about: 'setup'},
    {about: 'people'},
  ]);
});

test("another company's version and things are unknown, and too many ids are refused", async () => {
  const [ours, theirs] = [await createTeam(server), await createTeam(server)];
  const site = await theirs.add('sites', SITE);
  const {setupVersion} = await theirs.boss.ok('GET', '/me');

  expect(
    await ours.driver.ok('GET', `/me?since=${setupVersion}&include=${site.id}`),
  ).toMatchObject({
    changesOnly: false,
    vehicles: [ours.vehicle],
    sites: [],
    removed: NOTHING,
  });
  const tooMany = times(51, () => randomUUID());
  expect((await ours.driver.call('GET', `/me?include=${tooMany}`)).status).toBe(
    400,
  );
});

test('a timeline names only the sites that were visited, or that an event falls in', async () => {
  const {driver, phone, truck, add} = await createTeam(server);
  const around = await add('sites', {...SITE, name: 'Around', radiusM: 2000});
  const visited = await add('sites', {...SITE, name: 'Visited', lat: 48});
  await add('sites', {...SITE, name: 'Due east', lng: 20});
  const day = phone.day('2026-03-02T06:00:00Z');
  await phone.deliver(
    day.start(truck),
    day.event('loading', 1, {lat: around.lat + 0.0179, lng: around.lng}),
    day.record('visit', 2, {
      visitId: randomUUID(),
      siteId: visited.id,
      step: 'arrived',
      source: 'manual',
    }),
  );

  const {names, entries} = await driver.ok('GET', '/timeline?date=2026-03-02');
  expect(names.sites.map(site => site.name).sort()).toEqual([
    'Around',
    'Visited',
  ]);
  expect(entries.map(entry => entry.siteName)).toEqual([
    null,
    'Around',
    'Visited',
  ]);
});
