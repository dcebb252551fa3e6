import getPort, {portNumbers} from 'get-port';
import {z} from 'zod';
import {DRIVERS, PASSWORD, SUPERVISOR} from './demo/company';
import {seedDemoCompany} from './demo/seed';
import {forBrowserAt} from './host/forBrowser';
import {BUNDLE_URL} from './host/page';
import {servePage} from './host/pageServer';
import {ensureDatabase} from './server/database';
import {startServer} from './server/startServer';

// The browser keeps a phone's storage by port, so each start tries the same one first.
const PAGE_PORT = 8080;
const API_PORT = 3000;
const LAST_PORT = 65_535;

function stop(problem: string): never {
  console.error(problem);
  process.exit(1);
}

const firstFreePort = (from: number): Promise<number> =>
  getPort({port: portNumbers(from, LAST_PORT)});

const wantedPort =
  z.coerce
    .number()
    .int()
    .min(1024)
    .max(LAST_PORT)
    .safeParse(process.env.PORT || PAGE_PORT).data ??
  stop(`PORT must be a number from 1024 to ${LAST_PORT}.`);

const databaseUrl = await ensureDatabase(
  process.env.DEV_DATABASE || 'dayhaul_dev',
).catch(error => stop(error.message));

console.log('Starting Dayhaul. The first build takes about a minute.');

const port = await firstFreePort(wantedPort);
const address = `http://localhost:${port}`;
const api = await startServer({
  ...forBrowserAt(address),
  databaseUrl,
  port: await firstFreePort(API_PORT),
  log: {level: 'warn'},
});

await servePage({
  port,
  apiUrl: api.url,
  readPanelData: async () => ({
    logins: [SUPERVISOR, ...DRIVERS],
    password: PASSWORD,
    mail: api.mailbox.mails,
    vehicles: await api.db
      .selectFrom('vehicles')
      .select(['plate', 'qrPayload'])
      .where('deletedAt', 'is', null)
      .orderBy('plate')
      .execute(),
    sites: await api.db
      .selectFrom('sites')
      .select(['name', 'lat', 'lng'])
      .where('deletedAt', 'is', null)
      .orderBy('name')
      .execute(),
  }),
});

await seedDemoCompany(api);
api.mailbox.mails.length = 0;
await fetch(address + BUNDLE_URL, {method: 'HEAD'});

console.log(`Open ${address}
Sign in as ${DRIVERS[0].email} (driver) or ${SUPERVISOR.email} (supervisor), with the password ${PASSWORD}
Ctrl-C stops everything.`);
