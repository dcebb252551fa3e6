import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline, Transform} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';

/** A way to the database that a test can cut, as a restart of PostgreSQL does, or silence. */
export async function openDatabaseRelay(databaseUrl: string) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const connections = new Set();
  let up = true;
  let trap = null;

  const holdTrapped = () =>
    new Transform({
      async transform(bytes, _encoding, pass) {
        if (trap?.statement.test(bytes.toString())) {
          const {ms, passed} = trap;
          trap = null;
          await sleep(ms);
          passed();
        }
        pass(null, bytes);
      },
    });

  const relay = createServer({noDelay: true}, client => {
    if (!up) {
      client.destroy();
      return;
    }
    connections.add(client);
    const database = connect({...target, noDelay: true});
    pipeline(client, holdTrapped(), database, client, () =>
      connections.delete(client),
    );
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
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
    /** Holds the next such statement for a time, and resolves when it has gone on. */
    delay: (statement: RegExp, ms: number) =>
      new Promise(passed => {
        trap = {statement, ms, passed};
      }),
  };
}
