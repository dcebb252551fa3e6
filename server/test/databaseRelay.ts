import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';

export interface Hang {
  /** PostgreSQL runs the statement, and its answer is held instead. */
  ofAnswer?: boolean;
  /** All the other connections fall silent with it. */
  everywhere?: boolean;
}

export interface DatabaseRelay {
  url: string;
  cut(): void;
  mend(): void;
  /** Holds the next such statement for a time, and resolves when it has gone on. */
  delay(statement: RegExp, ms: number, hang?: Hang): Promise<void>;
}

/** A way to the database that a test can cut, as a restart of PostgreSQL does, or silence. */
export async function openDatabaseRelay(
  databaseUrl: string,
): Promise<DatabaseRelay> {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  // What was sent before a hang-up still arrives, however late, as on a real network.
  const options = {noDelay: true, allowHalfOpen: true};
  const connections = new Set<Socket>();
  let up = true;
  let allHeld: Promise<void> | undefined;
  let trap: (Hang & {statement: RegExp; spring(): Promise<void>}) | undefined;

  const relay = createServer(options, client => {
    if (!up) {
      client.destroy();
      return;
    }
    connections.add(client.on('close', () => connections.delete(client)));
    const database = connect({...target, ...options});
    let answersHeld: Promise<void> | undefined;

    forward(database, client, () => Promise.all([answersHeld, allHeld]));
    forward(client, database, async bytes => {
      await allHeld;
      if (trap?.statement.test(bytes.toString())) {
        const {ofAnswer, everywhere, spring} = trap;
        trap = undefined;
        answersHeld = spring();
        allHeld = everywhere ? answersHeld : allHeld;
        await (ofAnswer || answersHeld);
      }
    });
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    cut() {
      up = false;
      connections.forEach(connection => connection.destroy());
    },
    mend() {
      up = true;
    },
    delay: (statement, ms, hang) =>
      new Promise(passed => {
        trap = {...hang, statement, spring: () => sleep(ms).then(passed)};
      }),
  };
}

/** Passes bytes on in order, each once `ready` lets them, and then the hang-up. */
function forward(
  from: Socket,
  to: Socket,
  ready: (bytes: Buffer) => Promise<unknown>,
): void {
  let passed: Promise<unknown> = Promise.resolve();
  const hangUp = (): void => {
    void passed.then(() => to.end());
  };
  from.on('data', bytes => {
    passed = passed.then(() => ready(bytes)).then(() => to.write(bytes));
  });
  from.on('error', hangUp).on('end', hangUp).on('close', hangUp);
}
