import {expect, test} from 'vitest';
import {
  connect,
  createTeam,
  eventually,
  idsOf,
  serverForFile,
  times,
} from './harness';
import {addUser, createPhone} from './support';

const server = await serverForFile();

const rowOf = async boss => (await boss.ok('GET', '/board')).drivers[0];

test("the board follows a driver's day live, and a late upload of an older day does not rewind it", async () => {
  const {boss, driver, phone, truck, vehicle} = await createTeam(server);
  const socket = await connect(server, boss);
  expect((await boss.ok('GET', '/board')).drivers).toMatchObject([
    {
      driverId: driver.id,
      fullName: 'Ana Silva',
      state: 'off',
      since: null,
      updatedAt: null,
      unread: 0,
      needsReview: 0,
    },
  ]);

  const [older, today] = [
    phone.day('2026-03-01T06:00:00Z'),
    phone.day('2026-03-02T06:00:00Z'),
  ];
  await phone.deliver(
    today.start(truck),
    today.event('loading', 30),
    older.start(truck),
  );
  const {receivedAt} = (await phone.send(older.event('end_day', 60))).body;

  const state = {
    driverId: driver.id,
    state: 'loading',
    since: '2026-03-02T06:30:00.000Z',
    plate: vehicle.plate,
    updatedAt: receivedAt,
    completeness: {upTo: null, waiting: 0},
    needsReview: (await rowOf(boss)).needsReview,
  };
  await eventually(() => socket.heard('driver:state').at(-1)).toEqual(state);
  expect(await rowOf(boss)).toMatchObject(state);
});

test('a day dated in the future holds the board only until the next one starts', async () => {
  const {boss, phone, truck} = await createTeam(server);
  const future = phone.day('2126-03-01T06:00:00Z');
  await phone.deliver(
    future.start(truck),
    future.event('meal', 30),
    phone.message('Hello'),
  );
  expect((await rowOf(boss)).state).toBe('meal');

  await phone.deliver(
    future.event('end_day', 60),
    phone.day('2026-03-02T06:00:00Z').start(truck),
  );
  expect((await rowOf(boss)).state).toBe('working');
});

test('reviews are announced, paged newest first, and counted until seen', async () => {
  const {boss, driver, phone, reviews} = await createTeam(server);
  const colleague = createPhone(
    await addUser(server, boss, {fullName: 'Zoe Berg'}),
  );
  const socket = await connect(server, boss);
  await colleague.deliver(colleague.day(Date.now()).start());
  await Promise.all(times(51, () => phone.send(phone.message(''))));
  await eventually(() => socket.heard('review:changed').length).toBeGreaterThan(
    0,
  );

  const page = await boss.ok('GET', `/reviews?driverId=${driver.id}`);
  const ids = idsOf(page.reviews);
  expect([ids.length, page.hasMore]).toEqual([50, true]);
  expect(await boss.ok('GET', `/reviews?before=${ids.at(-1)}`)).toMatchObject({
    reviews: [
      {outcome: 'refused', fullName: 'Ana Silva'},
      {outcome: 'flagged', fullName: 'Zoe Berg'},
    ],
    hasMore: false,
  });

  expect((await rowOf(boss)).needsReview).toBe(51);
  const announced = () =>
    socket.heard('driver:state').findLast(row => row.driverId === driver.id)
      ?.needsReview;
  await eventually(announced).toBe(51);
  await boss.ok('POST', '/reviews/seen', {ids});
  await eventually(announced).toBe(1);
  expect((await rowOf(boss)).needsReview).toBe(1);
  expect(await reviews()).toHaveLength(2);
});
