import {expect, test} from 'vitest';
import {startSession} from '../src/accounts/sessions';
import {createTeam, idsOf, ledgerIds, serverForFile} from './harness';
import {createClient, createPhone} from './support';

const PHONES = 200;
const WINDOW = 4;
const server = await serverForFile({poolSize: 10});

/** Sends each window backwards, so that three calls in four are held for a predecessor. */
async function drain(phone, items) {
  let waiting = items;
  while (waiting.length > 0) {
    const calls = waiting
      .slice(0, WINDOW)
      .map((item, index) => [item, {after: waiting[index - 1]?.id}]);
    const answers = await Promise.all(
      calls.reverse().map(call => phone.send(...call)),
    );
    // Only a held call may be told to come again: the one that waits for nothing is never starved.
    expect(answers.at(-1).status).toBe(200);
    const stored = answers.filter(({body}) => body.status === 'stored');
    waiting = waiting.slice(stored.length);
  }
}

test('200 phones that share a truck drain at once through a pool of 10', async () => {
  const {boss, truck} = await createTeam(server);
  const users = await server.rows(
    `insert into users (company_id, role, full_name, email, password_hash)
      select company_id, 'driver', 'Driver ' || n, n || '@example.com', password_hash
      from users, generate_series(1, $2) n where id = $1 returning id`,
    [boss.id, PHONES],
  );
  const drivers = await Promise.all(
    users.map(async ({id}) => {
      const {token} = await startSession(server.db, id, undefined, Date.now());
      const phone = createPhone({id, ...createClient(server.url, token)});
      const day = phone.day(Date.now());
      const items = [
        day.start(truck),
        day.event('driving', 1, {trip: {id, startOdometer: 120_300}}),
        day.event('working', 2),
        day.event('pause', 3),
        phone.message('On my way'),
        day.event('working', 4),
        day.record('trip_end', 5, {tripId: id, endOdometer: 120_400}),
        day.event('end_day', 6),
      ];
      return {id, phone, items};
    }),
  );

  await Promise.all(drivers.map(({phone, items}) => drain(phone, items)));

  for (const driver of drivers) {
    expect(await ledgerIds(server, driver)).toEqual(idsOf(driver.items));
  }
  expect(
    await server.rows('select from journeys where worked_min = 5'),
  ).toHaveLength(PHONES);
});
