import {randomUUID} from 'node:crypto';
import {addUser, createCompany, type TestServer} from '../server';
import {
  COMPANY,
  DRIVERS,
  PASSWORD,
  SITES,
  SUPERVISOR,
  TEMPLATES,
  VEHICLES,
} from './company';
import {seedHistory} from './history';
import {postTaps} from './postTaps';

/** Makes the demo company once, as its people would: through the API, with mailed codes. */
export async function seedDemoCompany(api: TestServer): Promise<void> {
  const [{seeded}] = await api.rows(
    "select to_regclass('demo_seeded') as seeded",
  );
  if (seeded) {
    return;
  }
  // An earlier start may have been stopped halfway through.
  await api.rows(
    'delete from companies where id in (select company_id from users where email = $1)',
    [SUPERVISOR.email],
  );

  const supervisor = await createCompany(api, {
    ...COMPANY,
    ...SUPERVISOR,
    password: PASSWORD,
  });
  const setup = {vehicles: VEHICLES, templates: TEMPLATES, sites: SITES};
  for (const [list, things] of Object.entries(setup)) {
    for (const thing of things) {
      await supervisor.ok('PUT', `/${list}/${randomUUID()}`, thing);
    }
  }
  await Promise.all(
    DRIVERS.map(async (invite, index) => {
      const driver = await addUser(api, supervisor, {
        ...invite,
        password: PASSWORD,
      });
      await seedHistory(index, driver, supervisor);
      // Or the office would wait for more from the phone that this history came from.
      await postTaps(driver, [{type: 'logout', time: Date.now()}]);
    }),
  );
  await api.rows('create table demo_seeded ()');
}
