import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readdir, readFile, rm} from 'node:fs/promises';
import {createConnection} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import pg from 'pg';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {startMailServer} from '../../test/browser/support/mailServer';
import {AWKWARD_TEXT, connect, createTeam, eventually} from './harness';
import {createClient, createScratchDatabase, envelope} from './support';

const run = promisify(execFile);
const database = await createScratchDatabase();
const folder = await mkdtemp(path.join(tmpdir(), 'dayhaul-server-'));
const mailbox = await startMailServer();
const sql = new pg.Client(database.url);
const env = {
  ...process.env,
  DATABASE_URL: database.url,
  DATABASE_POOL_SIZE: '4',
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Dayhaul <no-reply@example.com>',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
};

beforeAll(async () => {
  await sql.connect();
  await run(process.execPath, [
    path.join(import.meta.dirname, '../build.mjs'),
    folder,
  ]);
  await run('npm', ['ci', '--prefer-offline', '--no-audit', '--no-fund'], {
    cwd: folder,
  });
});

afterAll(async () => {
  await sql.end();
  await Promise.all([
    mailbox.stop(),
    database.drop(),
    rm(folder, {recursive: true}),
  ]);
});

async function launch() {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  const log = [];
  await once(
    createInterface(child.stdout).on('line', line =>
      log.push(JSON.parse(line)),
    ),
    'line',
  );
  const [url] = log[0].msg.match(/http:\S+/);
  return {...createClient(url), url, mailbox, child, exited, log};
}

test('the built server holds no development code and installs no React Native', async () => {
  expect(await readFile(path.join(folder, 'main.js'), 'utf8')).not.toMatch(
    /^\/\/ (server\/)?(dev|test|bench)\//m,
  );
  expect(
    (await readdir(path.join(folder, 'node_modules'))).filter(name =>
      /react/.test(name),
    ),
  ).toEqual([]);
});

test.each([
  [
    {DATABASE_URL: '', SMTP_URL: '', MAIL_FROM: ''},
    /DATABASE_URL: set it.*\nSMTP_URL: set it.*\nMAIL_FROM: set it/,
  ],
  [{PORT: 'eighty'}, /PORT: use a whole number/],
  [{SMTP_URL: 'smtp://user:secret@:port'}, /SMTP_URL: set it/],
  [
    {ANDROID_CERT_FINGERPRINTS: 'AB:CD'},
    /ANDROID_CERT_FINGERPRINTS: list SHA-256/,
  ],
  [
    {DATABASE_URL: database.url.replace('dayhaul_test', 'missing')},
    /DATABASE_URL: the database could not be opened/,
  ],
])(
  'a setting that is missing or wrong stops the start by name (%#)',
  async (wrong, advice) => {
    await expect(
      run(process.execPath, ['main.js'], {
        cwd: folder,
        env: {...env, ...wrong},
        timeout: 60_000,
      }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(advice),
    });
  },
);

test('outside the checkout it starts with no accounts, mails by SMTP and stores a day', async () => {
  const server = await launch();
  expect((await sql.query('select from users')).rowCount).toBe(0);

  const {boss, driver, phone, truck} = await createTeam(server, {
    companyName: AWKWARD_TEXT,
  });
  const day = phone.day('2026-03-02T06:00:00Z');
  await phone.deliver(day.start(truck), day.event('end_day', 540));

  expect(
    (await driver.ok('GET', '/timeline?date=2026-03-02')).totals.overtimeMin,
  ).toBe(60);
  expect(mailbox.to(boss.email)[0].text).toContain(AWKWARD_TEXT);
  expect(server.log).toContainEqual(
    expect.objectContaining({
      req: expect.objectContaining({url: '/auth/signup'}),
    }),
  );
});

test('SIGTERM finishes the calls in flight, on HTTP and on the socket', async () => {
  const server = await launch();
  const {boss, driver, phone, desk, truck} = await createTeam(server);
  const socket = await connect(server, boss);
  // A proxy's spare connection, which must not hold the shutdown up.
  await once(createConnection(new URL(server.url).port, env.HOST), 'connect');
  const blocked = async () =>
    (
      await sql.query(
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      )
    ).rowCount;

  await sql.query('begin; lock ledger in share mode');
  const overHttp = phone.send(phone.day(Date.now()).start(truck));
  await eventually(blocked).toBe(1);
  const overSocket = socket.ask(
    'message:send',
    envelope(desk.message('Hi', {driverId: driver.id})),
  );
  await eventually(blocked).toBe(2);
  server.child.kill('SIGTERM');
  await eventually(() =>
    server.log.some(line => line.signal === 'SIGTERM'),
  ).toBe(true);
  await sql.query('commit');

  expect([(await overHttp).body.status, (await overSocket).status]).toEqual([
    'stored',
    'stored',
  ]);
  expect(await socket.closed).toBe('transport close');
  expect(await server.exited).toEqual([0, null]);
});
