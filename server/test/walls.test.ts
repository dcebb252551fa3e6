import {randomUUID} from 'node:crypto';
import {DEFAULT_WORK_RULE, SESSION_ENDED} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {
  connect,
  createTeam,
  eventually,
  idsOf,
  serverForFile,
  SITE,
  TEMPLATE,
  VEHICLE,
} from './harness';
import {
  addUser,
  createClient,
  createCompany,
  envelope,
  newLogin,
} from './support';

const PRIVATE = 'PRIVATE';
const registered = new Set();
const server = await serverForFile({
  passkeys: {rpId: 'dayhaul.example.com'},
  prepare: app =>
    app.addHook('onRoute', ({method, url}) => {
      registered.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
    }),
});

const {boss, driver, phone, vehicle, add, reviews} = await createTeam(server);
const driverId = driver.id;
const site = await add('sites', SITE);
const template = await add('templates', TEMPLATE);
const invitee = {
  email: newLogin().email,
  fullName: 'Zoe Berg',
  role: 'supervisor',
};
const invite = await boss.ok('POST', '/invites', {
  ...invitee,
  fullName: PRIVATE,
});
const photoId = randomUUID();
const day = phone.day('2026-03-02T06:00:00Z');
await driver.ok('PUT', `/photos/${photoId}`, Buffer.from(PRIVATE));
const withPhoto = phone.message(PRIVATE, {photoId});
await phone.deliver(
  day.start(),
  day.event('other', 5, {note: PRIVATE}),
  withPhoto,
);

const callers = {
  nobody: server,
  guesser: {
    ...createClient(server.url, `${boss.id}.guess`),
    token: `${boss.id}.guess`,
  },
  colleague: await addUser(server, boss),
  rival: await createCompany(server),
  dismissed: await addUser(server, boss, {role: 'supervisor'}),
};
await boss.ok('PATCH', `/users/${callers.dismissed.id}`, {active: false});

const message = envelope(phone.message('Let me in'));
const mark = {driverId, position: 9};

/** The status that each caller gets on reaching for the driver's and the company's things. */
const open = status => ({
  nobody: status,
  colleague: status,
  rival: status,
  dismissed: status,
});
const members = (colleague, rival = colleague, dismissed = 403) => ({
  nobody: 401,
  colleague,
  rival,
  dismissed,
});
const supervisors = rival => members(403, rival);

const ROUTES = {
  'GET /health': open(200),
  'GET /.well-known/apple-app-site-association': open(200),
  'GET /.well-known/assetlinks.json': open(200),
  'GET /auth/timezones': open(400),
  'POST /auth/signup': open(400),
  'POST /auth/verify': open(400),
  'POST /auth/login': open(400),
  'POST /auth/forgot-password': open(400),
  'POST /auth/reset-password': open(400),
  'POST /auth/accept-invite': open(400),
  'POST /auth/passkey/options': open(200),
  'POST /auth/passkey': open(400),
  'POST /passkeys/options': members(200),
  'POST /passkeys': members(400),
  'GET /me': members(200),
  'POST /outbox': {...members(403), body: message},
  'PUT /photos/:id': {
    ...members(200, 200, 200),
    id: photoId,
    body: Buffer.from('theirs'),
  },
  'POST /photos/:id/lost': {
    ...members(200, 200, 200),
    id: randomUUID(),
    body: {recordId: withPhoto.id},
  },
  'POST /check': members(400, 400, 400),
  'POST /check/logout': open(400),
  'POST /check/ids': {
    ...members(200, 200, 200),
    body: {held: [], wanted: [day.journeyId, withPhoto.id]},
  },
  'GET /phones': {...members(403), query: `driverId=${driverId}`},
  'DELETE /phones/:id': {
    ...supervisors(404),
    id: (await driver.ok('GET', '/phones')).phones[0].id,
  },
  'GET /photos/:id': {
    ...members(404),
    id: photoId,
    query: `ownerId=${driverId}`,
  },
  'GET /timeline': {
    ...members(403),
    query: `date=2026-03-02&driverId=${driverId}`,
  },
  'GET /summary': {...members(403), query: `range=week&driverId=${driverId}`},
  'GET /messages': {...members(403), query: `driverId=${driverId}`},
  'POST /messages/read': {...members(403), body: mark},
  'GET /odometers': supervisors(200),
  'GET /people': supervisors(200),
  'PATCH /users/:id': {
    ...supervisors(404),
    id: driverId,
    body: {active: false, fullName: 'Theirs'},
  },
  'PATCH /company': {...supervisors(200), body: {name: 'Theirs'}},
  'POST /invites': {...supervisors(200), body: invitee},
  'PUT /invites/:id': {...supervisors(404), id: invite.id, body: invitee},
  'DELETE /invites/:id': {...supervisors(404), id: invite.id},
  'DELETE /vehicles/:id': {...supervisors(404), id: vehicle.id},
  'DELETE /templates/:id': {...supervisors(404), id: template.id},
  'DELETE /sites/:id': {...supervisors(404), id: site.id},
  'PUT /vehicles/:id': {
    ...supervisors(200),
    id: vehicle.id,
    body: {...VEHICLE, startOdometer: 1},
  },
  'PUT /templates/:id': {
    ...supervisors(200),
    id: template.id,
    body: {...TEMPLATE, name: 'Theirs'},
  },
  'PUT /sites/:id': {
    ...supervisors(200),
    id: site.id,
    body: {...SITE, name: 'Theirs'},
  },
  'PUT /work-rule': {
    ...supervisors(200),
    body: {...DEFAULT_WORK_RULE, dailyStandardMin: 1},
  },
  'GET /board': supervisors(200),
  'GET /reviews': supervisors(200),
  'POST /reviews/seen': {
    ...supervisors(200),
    body: {ids: idsOf(await reviews())},
  },
};
const EVENTS = {'message:send': message, 'message:read': mark};

/** All that the company and its driver can see of themselves. */
const everything = () =>
  Promise.all([
    driver.ok('GET', '/me'),
    driver.ok('GET', `/photos/${photoId}`),
    ...[
      '/people?',
      '/reviews?',
      '/messages?',
      '/timeline?date=2026-03-01&',
    ].map(path => boss.ok('GET', `${path}driverId=${driverId}`)),
  ]);
const before = await everything();

test('every route and socket event has a rule here', async () => {
  await connect(server, boss);
  const [socket] = server.app.io.sockets.sockets.values();
  expect(registered).toEqual(new Set(Object.keys(ROUTES)));
  expect(socket.eventNames().filter(name => name !== 'error')).toEqual(
    Object.keys(EVENTS),
  );
});

test.each(Object.entries(ROUTES))(
  '%s shows and changes nothing of another',
  async (route, rule) => {
    const [method, path] = route.replace(':id', rule.id).split(' ');
    for (const [name, caller] of Object.entries(callers)) {
      const {status, body} = await caller.call(
        method,
        `${path}?${rule.query ?? ''}`,
        rule.body,
      );
      expect(status, name).toBe(rule[name] ?? rule.nobody);
      expect(`${body}${JSON.stringify(body)}`, name).not.toMatch(
        new RegExp(`${PRIVATE}|${driver.email}|"${driverId}"`),
      );
    }
    expect(await everything()).toEqual(before);
  },
);

test.each(Object.entries(EVENTS))(
  '%s changes nothing of another',
  async (event, body) => {
    await expect(connect(server, callers.nobody)).rejects.toThrow(
      SESSION_ENDED,
    );
    await expect(connect(server, callers.guesser)).rejects.toThrow(
      SESSION_ENDED,
    );
    await expect(connect(server, callers.dismissed)).rejects.toThrow(
      'account_inactive',
    );
    for (const caller of [callers.colleague, callers.rival]) {
      const socket = await connect(server, caller);
      expect(await socket.ask(event, body)).toMatchObject({code: 'forbidden'});
    }
    expect(await everything()).toEqual(before);
  },
);

test('events reach only those whom they concern', async () => {
  const [bosses, colleagues, rivals] = await Promise.all(
    [boss, callers.colleague, await createCompany(server)].map(user =>
      connect(server, user),
    ),
  );
  const kindsHeard = ({events}) =>
    [...new Set(events.map(event => event.name))].sort();
  await phone.deliver(
    phone.message('Hello'),
    phone.day('2026-03-03T06:00:00Z').start(),
  );
  await boss.ok('POST', '/messages/read', mark);
  await add('sites', SITE);

  await eventually(() => kindsHeard(bosses)).toEqual([
    'company:changed',
    'driver:state',
    'message:new',
    'message:read',
    'review:changed',
  ]);
  // An answer on a socket comes after whatever had been sent on it.
  await Promise.all(
    [colleagues, rivals].map(socket => socket.ask('message:read', {})),
  );
  expect([kindsHeard(colleagues), kindsHeard(rivals)]).toEqual([
    ['company:changed'],
    [],
  ]);
});
