import {randomUUID} from 'node:crypto';
import {
  completenessOf,
  dateIn,
  DAY_MS,
  digestOfIds,
  HOUR_MS,
  IDS_PER_CALL,
  toInstant,
} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {
  connect,
  createTeam,
  eventually,
  idsOf,
  serverForFile,
  times,
} from './harness';
import {signInAgain} from './support';

const server = await serverForFile();
const installId = randomUUID();

const check = (account, report = {}, path = '/check') =>
  account.ok('POST', path, {
    installId,
    sentAt: toInstant(Date.now()),
    waiting: 0,
    waitingSince: null,
    journeysFrom: null,
    messagesFrom: null,
    digest: 0,
    ...report,
  });

async function team() {
  const made = await createTeam(server);
  const phones = async () =>
    (await made.boss.ok('GET', `/phones?driverId=${made.driver.id}`)).phones;
  const onBoard = async () =>
    (await made.boss.ok('GET', '/board')).drivers[0].completeness;
  return {...made, phones, onBoard};
}

test('a check reaches only as far back as the phone holds, but names an open journey of any age', async () => {
  const {driver, phone, truck} = await team();
  const [open, pruned, held] = [200, 100, 50].map(days =>
    phone.day(Date.now() - days * DAY_MS),
  );
  const ended = day => [day.start(truck), day.event('end_day', 480)];
  const onPhone = [open.start(truck), ...ended(held)];
  await phone.deliver(...ended(pruned), ...onPhone);

  const journeysFrom = onPhone[1].payload.at;
  const {difference} = await check(driver, {journeysFrom});
  expect(difference.recent).toEqual([open.journeyId]);
  const digest = digestOfIds(idsOf(onPhone));
  expect(
    await check(driver, {
      journeysFrom,
      digest,
      installId: onPhone[0].installId,
    }),
  ).toMatchObject({difference: null, lackingPhotos: [], lastSeq: 4});
});

test('a deactivated account learns what to send, and is sent nothing', async () => {
  const {boss, driver, phone} = await team();
  const day = phone.day(Date.now());
  await phone.deliver(day.start());
  const question = {held: [randomUUID()], wanted: [day.journeyId]};
  expect(
    (await driver.ok('POST', '/check/ids', question)).records,
  ).toHaveLength(1);

  await boss.ok('PATCH', `/users/${driver.id}`, {active: false});
  expect(await driver.ok('POST', '/check/ids', question)).toEqual({
    missing: question.held,
    records: [],
  });
  const written = phone.item(
    'message',
    {driverId: driver.id, body: 'New'},
    toInstant(Date.now() + 1000),
  );
  expect((await phone.send(written, {refill: true})).status).toBe(403);
});

test("only the id of the user's own stored logout opens the last check", async () => {
  const {boss, driver, phone} = await team();
  const [message, logout] = [phone.message('Bye'), phone.item('logout', {})];
  const mayClear = async (account, {id: logoutId}, digest = 0) =>
    (await check(account, {logoutId, digest}, '/check/logout')).mayClear;
  expect(await mayClear(driver, logout)).toBe(false);

  await phone.deliver(message, logout);
  expect(await mayClear(driver, logout)).toBe(true);
  expect(await mayClear(driver, logout, 1)).toBe(false);
  expect(await mayClear(driver, message)).toBe(false);
  expect(await mayClear(boss, logout)).toBe(false);
});

test('a phone that leaves items behind may not clear a photo that the server lacks', async () => {
  const {driver, phone} = await team();
  const photoId = randomUUID();
  const message = phone.item('message', {
    driverId: driver.id,
    body: 'The seal',
    photoId,
  });
  const logout = phone.item('logout', {});
  const report = {installId: logout.installId, logoutId: logout.id, waiting: 1};
  const lastCheck = () => check(driver, report, '/check/logout');
  const again = await signInAgain(server, driver);
  await phone.deliver(message, logout);
  expect(await lastCheck()).toEqual({mayClear: false});

  await again.ok('POST', `/photos/${photoId}/lost`, {recordId: message.id});
  expect(await lastCheck()).toEqual({mayClear: true});
});

test('more ids than the limit are refused', async () => {
  const {driver} = await team();
  const held = times(IDS_PER_CALL + 1, () => randomUUID());
  const answer = await driver.call('POST', '/check/ids', {held, wanted: []});
  expect(answer).toMatchObject({status: 400, body: {code: 'invalid'}});
});

test('a driver is complete up to the earliest of their phones, and unknown while one has never checked', async () => {
  const {boss, driver, phones, onBoard} = await team();
  const board = await connect(server, boss);
  const second = await signInAgain(server, driver);
  await check(driver);
  expect(await onBoard()).toEqual({upTo: null, waiting: 0});

  const waitingSince = toInstant(Date.now() - 2 * DAY_MS);
  await check(second, {installId: randomUUID(), waiting: 12, waitingSince});
  const expected = {upTo: waitingSince, waiting: 12};
  expect(await onBoard()).toEqual(expected);
  expect(completenessOf(await phones())).toEqual(expected);
  await eventually(
    () => board.heard('driver:state').at(-1)?.completeness,
  ).toEqual(expected);
});

test('neither a check that finds a difference nor a fast clock promises more', async () => {
  const {driver, onBoard} = await team();
  const sentAt = toInstant(Date.now() - HOUR_MS);
  await check(driver, {sentAt});
  await check(driver, {digest: 1});
  expect((await onBoard()).upTo).toBe(sentAt);

  await check(driver, {sentAt: toInstant(Date.now() + DAY_MS)});
  expect(Date.parse((await onBoard()).upTo)).toBeLessThanOrEqual(Date.now());
});

test('a phone counts after its session is gone, once under a new one, and until the office signs it out', async () => {
  const {boss, driver, phones, onBoard} = await team();
  await check(driver, {waiting: 3, waitingSince: toInstant(Date.now())});
  await server.rows('delete from sessions where user_id = $1', [driver.id]);
  expect((await onBoard()).waiting).toBe(3);

  const back = await signInAgain(server, driver);
  await check(back);
  const [phone, ...others] = await phones();
  expect([phone.waiting, others]).toEqual([0, []]);

  const socket = await connect(server, back);
  await boss.ok('DELETE', `/phones/${phone.id}`);
  expect(await socket.closed).toBe('io server disconnect');
  expect((await back.call('GET', '/me')).status).toBe(401);
  expect(await onBoard()).toBeNull();
});

test('the timeline says when a record arrived, if that was over 15 minutes after it was made', async () => {
  const {driver, phone, truck} = await team();
  const day = phone.day(Date.now() - 16 * 60_000);
  const [late, prompt] = [day.start(truck), day.event('pause', 10)];
  await phone.deliver(late, prompt);
  const date = dateIn('Europe/Berlin', Date.parse(late.createdAt));
  const {arrivedLate} = await driver.ok('GET', `/timeline?date=${date}`);
  expect(Object.keys(arrivedLate)).toEqual([late.id]);
});
