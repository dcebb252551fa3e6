import {randomUUID} from 'node:crypto';
import {LIMITS, toInstant} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {connect, createTeam, serverForFile} from './harness';
import {envelope} from './support';

const server = await serverForFile();
const LATER = {list: [1, 'two', null, {snake_case: true}]};

/** Gives each object in an item a field that this release does not know. */
function withField(value, field) {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(inner => withField(inner, field));
  }
  const entries = Object.entries(value).map(([name, inner]) => [
    name,
    withField(inner, field),
  ]);
  return {...Object.fromEntries(entries), ...field};
}

function itemOfEachKind({phone, truck}) {
  const day = phone.day(Date.now());
  const id = randomUUID();
  const answers = Object.entries({
    yes_no: true,
    number: 1,
    text: 'Dry',
    photo: id,
  }).map(([kind, value]) => ({key: kind, label: kind, kind, value}));
  return [
    {...day.start(truck), uptime: {bootId: 'first', ms: 5}},
    day.event('driving', 0, {trip: {id, startOdometer: 1}}),
    day.record('trip_end', 0, {tripId: id, endOdometer: 2}),
    day.record('checklist', 0, {templateId: id, answers}),
    day.record('visit', 0, {
      visitId: id,
      siteId: id,
      step: 'arrived',
      source: 'manual',
    }),
    day.event('end_day', 0, {skipped: [{templateId: id, name: 'Walk-round'}]}),
    phone.day(Date.now()).start(),
    phone.message('Hello'),
    phone.item('logout', {}),
  ];
}

const ledgerOf = async driver =>
  (
    await server.rows(
      'select item::jsonb from ledger where user_id = $1 order by position',
      [driver.id],
    )
  ).map(row => row.item);

test('fields of a later release are kept at every level, and those of the envelope are not', async () => {
  const team = await createTeam(server);
  const items = itemOfEachKind(team).map(item =>
    withField(item, {later: LATER}),
  );
  for (const [index, item] of items.entries()) {
    const {body} = await team.phone.send(item, {after: items[index - 1]?.id});
    expect(body.record).toEqual(item);
  }
  expect(await ledgerOf(team.driver)).toEqual(items);
});

test.each([
  [
    'NULs',
    '"a\\u0000": "b\\u0000c", "kin\\u0000d": 1',
    {'a\ufffd': 'bc', 'kin\ufffdd': 1},
  ],
  ['lone surrogates', '"\\ud800": ["\\udfff"]', {'\ufffd': ['\ufffd']}],
  ['huge numbers', '"a": [1e999, 1e308, 1e-999]', {a: [null, 1e308, 0]}],
  [
    'the names of built-ins',
    '"__proto__": {"lateEnd": true}, "toJSON": 1, "a": {"__proto__": {"b": 1}, "toString": 2}',
    {toJSON: 1, a: {toString: 2}},
  ],
])('unknown fields with %s are stored', async (_name, json, kept) => {
  const team = await createTeam(server);
  const items = itemOfEachKind(team);
  for (const item of items) {
    const text = JSON.stringify(envelope(withField(item, {later: 0})));
    await team.driver.ok('POST', '/outbox', text.replaceAll('"later":0', json));
  }
  expect(await ledgerOf(team.driver)).toEqual(withField(items, kept));
});

test('nesting past the limit is refused and kept, by either route', async () => {
  const {driver, phone} = await createTeam(server);
  const socket = await connect(server, driver);
  const nested = depth =>
    JSON.stringify(envelope(phone.message('Hello'), {later: 0})).replace(
      '"later":0',
      `"later":${'['.repeat(depth)}${']'.repeat(depth)}`,
    );
  const post = async depth =>
    (await driver.call('POST', '/outbox', nested(depth))).body;
  const refused = {status: 'refused', kept: true};

  expect(await post(LIMITS.itemDepth - 1)).toMatchObject({status: 'stored'});
  expect(await post(LIMITS.itemDepth)).toMatchObject(refused);
  expect(await post(100_000)).toMatchObject(refused);
  expect(
    await socket.ask('message:send', JSON.parse(nested(500))),
  ).toMatchObject(refused);
});

test.each([
  ['v', {v: 2}, {}, 'does not know this kind of record'],
  ['kind', {kind: 'fuel_stop'}, {}, 'does not know this kind of record'],
  ['payload.type', {}, {type: 'ferry'}, 'does not know this kind of record'],
  ['payload.journeyId', {}, {journeyId: 'x'}, 'which workday it belongs to'],
  ['sentAt', {sentAt: toInstant(-1e13)}, {}, 'date and time'],
  ['seq', {seq: -1}, {}, 'missing or damaged'],
])(
  'a fault in %s is refused in plain words, and the copy has its unknown fields',
  async (field, header, payload, words) => {
    const {phone, reviews} = await createTeam(server);
    const item = phone
      .day(Date.now())
      .event('pause', 0, {litres: 312, ...payload});
    const {status, body} = await phone.send(item, header);

    expect([status, body.kept, Object.keys(body.fields)]).toEqual([
      400,
      true,
      [field],
    ]);
    expect(body.message).toContain(words);
    expect(await reviews()).toMatchObject([
      {message: body.message, content: expect.stringContaining('"litres":312')},
    ]);
  },
);
