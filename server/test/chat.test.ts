import {randomBytes, randomUUID} from 'node:crypto';
import {LIMITS} from '@dayhaul/core';
import {expect, test} from 'vitest';
import {connect, createTeam, eventually, serverForFile, times} from './harness';
import {addUser, createPhone, envelope} from './support';

const server = await serverForFile();

const positions = async (user, query) =>
  (await user.ok('GET', `/messages?${query}`)).messages.map(
    message => message.position,
  );

test('messages pass both ways at once, and a colleague hears none', async () => {
  const {boss, driver, phone, desk} = await createTeam(server);
  const [bosses, drivers, colleagues] = await Promise.all(
    [boss, driver, await addUser(server, boss)].map(user =>
      connect(server, user),
    ),
  );
  const question = phone.message('Gate is locked');
  const reply = await drivers.ask('message:send', envelope(question));
  expect(reply).toEqual((await phone.send(question)).body);
  await desk.deliver(desk.message('Ring twice', {driverId: driver.id}));

  const {messages} = await driver.ok('GET', '/messages');
  expect(messages).toMatchObject([
    {
      id: question.id,
      position: 1,
      senderName: 'Ana Silva',
      sentAt: question.createdAt,
      receivedAt: reply.receivedAt,
    },
    {body: 'Ring twice', position: 2, senderId: boss.id, readAt: null},
  ]);
  for (const socket of [bosses, drivers]) {
    await eventually(() => socket.heard('message:new')).toEqual(messages);
  }
  expect(colleagues.heard('message:new')).toEqual([]);
});

test('the socket refuses what HTTP refuses, and outlives an event with nothing in it', async () => {
  const {driver, phone} = await createTeam(server);
  const socket = await connect(server, driver);
  socket.tell('message:send');
  socket.tell('message:read');
  const [empty, huge] = [
    phone.message(' '),
    phone.message('x'.repeat(LIMITS.itemBytes)),
  ];
  expect(await socket.ask('message:send', envelope(empty))).toEqual(
    (await phone.send(empty)).body,
  );
  expect(await socket.ask('message:send', envelope(huge))).toMatchObject({
    id: huge.id,
    status: 'refused',
    code: 'too_large',
  });
});

test('senders who write at once get positions without gaps, which page backwards', async () => {
  const {boss, driver, phone, desk} = await createTeam(server);
  const senders = [
    phone,
    desk,
    createPhone(await addUser(server, boss, {role: 'supervisor'})),
  ];
  await Promise.all(
    senders.map(sender =>
      sender.deliver(
        ...times(20, () => sender.message('Hi', {driverId: driver.id})),
      ),
    ),
  );

  expect(await positions(driver, 'driverId=&before=&limit=')).toEqual(
    times(50, index => index + 11),
  );
  expect(
    await positions(boss, `driverId=${driver.id}&before=11&limit=3`),
  ).toEqual([8, 9, 10]);
  const [third] = (await driver.ok('GET', '/messages?before=4&limit=1'))
    .messages;
  expect(await positions(driver, `before=${third.id}`)).toEqual([1, 2]);
  expect(
    (await driver.call('GET', '/messages?limit=201')).body.fields,
  ).toHaveProperty('limit');
});

test("reading marks only the other side's messages, up to the position given", async () => {
  const {boss, driver, phone, desk} = await createTeam(server);
  const driverId = driver.id;
  const socket = await connect(server, driver);
  await desk.deliver(desk.message('One', {driverId}));
  await phone.deliver(phone.message('Two'), phone.message('Three'));

  const receipt = await boss.ok('POST', '/messages/read', {
    driverId,
    position: 2,
  });
  expect(receipt).toMatchObject({readBy: 'company', position: 2, unread: 1});
  await eventually(() => socket.heard('message:read')).toEqual([receipt]);
  expect(await driver.ok('GET', '/messages')).toMatchObject({
    messages: [{readAt: null}, {readAt: receipt.readAt}, {readAt: null}],
    unread: 1,
  });

  expect(
    await socket.ask('message:read', {driverId, position: 99}),
  ).toMatchObject({readBy: 'driver', position: 3, unread: 0});
  expect((await boss.ok('GET', '/board')).drivers[0].unread).toBe(1);
});

test('a photo comes back intact as an image, and the first upload stands', async () => {
  const {boss, driver} = await createTeam(server);
  const [id, bytes] = [randomUUID(), randomBytes(LIMITS.photoBytes)];
  for (const upload of [bytes, Buffer.from('<script>')]) {
    expect(await driver.ok('PUT', `/photos/${id}`, upload)).toEqual({
      id,
      status: 'stored',
    });
  }
  const {body, headers} = await boss.call('GET', `/photos/${id}`);
  expect(bytes.equals(body)).toBe(true);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['empty', 'image/jpeg', 0, 400],
  ['too large', 'image/jpeg', LIMITS.photoBytes + 1, 413],
  ['not an image', 'text/html', 10, 415],
])(
  'a photo that is %s is refused by its id',
  async (_name, type, size, status) => {
    const {driver} = await createTeam(server);
    const id = randomUUID();
    const answer = await server.app.inject({
      method: 'PUT',
      url: `/photos/${id}`,
      headers: {authorization: `Bearer ${driver.token}`, 'content-type': type},
      body: Buffer.alloc(size),
    });
    expect([answer.statusCode, answer.json()]).toMatchObject([
      status,
      {id, status: 'refused', kept: false},
    ]);
  },
);

test("a driver sees a photo that was sent to them, and cannot reach another's by naming or reusing its id", async () => {
  const {boss, driver, phone, desk} = await createTeam(server);
  const colleague = await addUser(server, boss);
  const photoId = randomUUID();
  const bossesPhoto = `/photos/${photoId}?ownerId=${boss.id}`;
  await driver.ok('PUT', `/photos/${photoId}`, Buffer.from('squatter'));
  await boss.ok('PUT', `/photos/${photoId}`, Buffer.from('payslip'));
  await desk.deliver(desk.message('', {driverId: colleague.id, photoId}));
  await phone.deliver(phone.message('', {photoId}));

  expect((await driver.call('GET', bossesPhoto)).status).toBe(404);
  for (const path of [bossesPhoto, `/photos/${photoId}`]) {
    expect(String(await colleague.ok('GET', path))).toBe('payslip');
  }
});
