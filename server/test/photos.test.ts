import {hash, randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {DAY_MS, LIMITS} from '@dayhaul/core';
import {expect, onTestFinished, test} from 'vitest';
import {forgetAbandonedParts} from '../src/photos/parts';
import {createTeam, eventually, serverForFile, times} from './harness';
import {addUser} from './support';

const arrived = [];
const server = await serverForFile({
  prepare: app =>
    app.addHook('preHandler', async ({raw}) => {
      arrived.push(raw);
    }),
});
const other = await serverForFile({databaseUrl: server.databaseUrl});
const {boss, driver, phone} = await createTeam(server);

function newPhoto(size = 3000, {token} = driver, id = randomUUID()) {
  const bytes = randomBytes(size);
  const path = `/photos/${id}`;
  const headersFor = (range?: string) => ({
    authorization: `Bearer ${token}`,
    'content-type': 'image/jpeg',
    'repr-digest': `sha-256=:${hash('sha256', bytes, 'base64')}:`,
    ...(range && {'content-range': `bytes ${range}/${size}`}),
  });
  const put = async (range, body, {url} = server, headers = {}) => {
    const reply = await fetch(url + path, {
      method: 'PUT',
      headers: {...headersFor(range), ...headers},
      body,
    });
    const retryAfter = reply.headers.get('retry-after');
    return {http: reply.status, retryAfter, ...(await reply.json())};
  };
  return {
    id,
    bytes,
    put,
    ask: () => put('*', undefined),
    send: (start, end, to = server) =>
      put(`${start}-${end - 1}`, bytes.subarray(start, end), to),
    fetched: () => boss.call('GET', path),
    parts: () =>
      server.rows('select from photo_parts where photo_id = $1', [id]),
    /** Sends the first bytes of a call, waits until the server has read them, and sends no more. */
    async stallAfter(sent: number, range?: string) {
      const call = request(server.url + path, {
        method: 'PUT',
        agent: false,
        headers: {...headersFor(range), 'content-length': size},
      }).on('error', () => {});
      onTestFinished(() => {
        call.destroy();
      });
      await new Promise(done => call.write(bytes.subarray(0, sent), done));
      await eventually(() =>
        arrived.some(
          ({url, socket, readableLength}) =>
            url === path && socket.bytesRead > sent && readableLength === 0,
        ),
      ).toBe(true);
      return call;
    },
  };
}

test('parts sent to two instances make one photo, which exists only once it is whole', async () => {
  const {id, bytes, ask, send, fetched, parts} = newPhoto(200_000);
  expect(await ask()).toMatchObject({id, status: 'partial', received: 0});
  expect(await send(0, 150_000)).toMatchObject({http: 200, received: 150_000});
  expect((await fetched()).status).toBe(404);

  expect(await send(150_000, 200_000, other)).toMatchObject({status: 'stored'});
  expect(bytes.equals((await fetched()).body)).toBe(true);
  expect(await ask()).toMatchObject({id, status: 'stored'});
  expect(await send(0, 1000)).toMatchObject({status: 'stored'});
  expect(await parts()).toEqual([]);
});

test('repeated, overlapping, simultaneous and early parts do no harm', async () => {
  const {bytes, send, fetched} = newPhoto();
  await Promise.all([send(0, 1000), send(0, 1000, other), send(0, 1000)]);
  expect((await send(0, 400)).received).toBe(1000);
  expect((await send(2000, 3000)).received).toBe(1000);
  expect((await send(500, 2000)).received).toBe(2000);
  const ends = await Promise.all([send(2000, 3000), send(2000, 3000, other)]);
  expect(ends.map(end => end.status)).toEqual(['stored', 'stored']);
  expect((await fetched()).body).toEqual(bytes);
});

test('what arrived of a part that was cut is kept, and nothing of a whole upload is', async () => {
  const whole = newPhoto(200_000);
  const wholeCall = await whole.stallAfter(150_000);
  await eventually(whole.parts).not.toEqual([]);
  wholeCall.destroy();
  await eventually(whole.parts).toEqual([]);

  const {ask, send, stallAfter} = newPhoto();
  (await stallAfter(700, '0-1999')).destroy();
  await eventually(ask).toMatchObject({received: 700});
  expect((await send(700, 3000)).status).toBe('stored');
});

test('a photo that does not match its digest is refused and forgotten, and can be sent again', async () => {
  const {id, ask, put, send, fetched} = newPhoto();
  await send(0, 1000);
  for (const answer of [
    await put('1000-2999', randomBytes(2000)),
    await put(undefined, randomBytes(3000)),
  ]) {
    expect(answer).toMatchObject({id, http: 422, code: 'photo_damaged'});
  }
  expect((await fetched()).status).toBe(404);
  expect((await ask()).received).toBe(0);
  expect((await send(0, 3000)).status).toBe('stored');
});

test("parts of other bytes, or another user's, never mix into a photo with the same id", async () => {
  const first = newPhoto();
  await first.send(0, 1000);
  for (const owner of [driver, boss]) {
    expect((await newPhoto(3000, owner, first.id).ask()).received).toBe(0);
    await newPhoto(3000, owner, first.id).send(0, 2000);
  }
  await first.send(1000, 3000);
  expect((await first.fetched()).body).toEqual(first.bytes);
});

test.each([
  [400, {'content-range': 'bytes 0-9'}],
  [400, {'content-range': 'bytes 9-0/3000'}],
  [400, {'content-range': 'bytes 2995-3004/3000'}],
  [400, {'content-range': 'bytes 0-4/3000'}],
  [400, {'content-range': 'bytes 0-19/3000'}],
  [400, {'content-range': 'bytes */0'}],
  [400, {'repr-digest': ''}],
  [413, {'content-range': `bytes 0-9/${LIMITS.photoBytes + 1}`}],
])('ten bytes are refused with %i under %o', async (http, headers) => {
  const {id, put, parts} = newPhoto();
  expect(await put('0-9', Buffer.alloc(10), server, headers)).toMatchObject({
    id,
    http,
    status: 'refused',
  });
  expect(await parts()).toEqual([]);
});

test('a body that states no length is refused once it passes the limit', async () => {
  const call = request(`${server.url}/photos/${randomUUID()}`, {
    method: 'PUT',
    agent: false,
    headers: {
      authorization: `Bearer ${driver.token}`,
      'content-type': 'image/jpeg',
    },
  });
  call.write(Buffer.alloc(LIMITS.photoBytes));
  const [{statusCode}] = await once(call.end('!'), 'response');
  call.destroy();
  expect(statusCode).toBe(413);
});

test('parts are forgotten three days after the last of them came', async () => {
  const [abandoned, slow] = [newPhoto(), newPhoto()];
  await abandoned.send(0, 1000);
  await slow.send(0, 1000);
  server.passTime(2 * DAY_MS);
  await slow.send(1000, 2000);
  await forgetAbandonedParts({
    db: server.db,
    now: () => Date.now() + 4 * DAY_MS,
  });
  expect((await abandoned.ask()).received).toBe(0);
  expect((await slow.send(2000, 3000)).status).toBe('stored');
});

test('a photo that was reported lost says so, to those who may see it', async () => {
  const {id, fetched} = newPhoto();
  const message = phone.message('', {photoId: id});
  await phone.deliver(message);
  await driver.ok('POST', `/photos/${id}/lost`, {recordId: message.id});
  expect(await fetched()).toMatchObject({
    status: 410,
    body: {code: 'photo_lost'},
  });
  const colleague = await addUser(server, boss);
  expect((await colleague.call('GET', `/photos/${id}`)).status).toBe(404);
});

test('a photo can be fetched in ranges', async () => {
  const {id, bytes, send} = newPhoto(200_000);
  await send(0, 200_000);
  const get = (range: string) =>
    fetch(`${server.url}/photos/${id}`, {
      headers: {authorization: `Bearer ${boss.token}`, range},
    });
  const reply = await get('bytes=1000-999999');
  expect([reply.status, reply.headers.get('content-range')]).toEqual([
    206,
    'bytes 1000-199999/200000',
  ]);
  expect(
    Buffer.from(await reply.arrayBuffer()).equals(bytes.subarray(1000)),
  ).toBe(true);
  expect((await get('bytes=200000-')).status).toBe(416);
});

test("stalled uploads use up only their own user's allowance, and only while they last", async () => {
  const users = await Promise.all(times(7, () => addUser(server, boss)));
  const stalled = await Promise.all(
    users.flatMap(user => times(32, () => newPhoto(3000, user).stallAfter(9))),
  );
  const oneMore = newPhoto(3000, users[0]);
  expect(await oneMore.send(0, 3000)).toEqual({
    http: 429,
    retryAfter: '5',
    code: 'rate_limited',
    message: expect.any(String),
  });
  expect((await newPhoto().send(0, 3000)).status).toBe('stored');

  stalled.forEach(call => call.destroy());
  await eventually(() => oneMore.send(0, 3000)).toMatchObject({http: 200});
});

test('while photos wait for the database, records are stored and further photos are told to try again', async () => {
  const users = await Promise.all(times(8, () => addUser(server, boss)));
  const lock = await other.db.pool.connect();
  await lock.query('begin; lock table photo_parts');
  const uploads = users.flatMap(user =>
    times(30, () => newPhoto(3000, user).send(0, 3000)),
  );
  try {
    await Promise.any(
      uploads.map(async upload => expect((await upload).http).toBe(429)),
    );
    expect((await phone.send(phone.message('Hello'))).status).toBe(200);
    await eventually(() =>
      other.rows(
        "select from pg_locks where relation = 'photo_parts'::regclass and not granted",
      ),
    ).toHaveLength(1);
  } finally {
    lock.release(true);
    await Promise.all(uploads);
  }
});
