import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import pg from 'pg';

/** A way to the database that a test can cut, which to the server is a restart of PostgreSQL. */
export async function openDatabaseRelay(databaseUrl: string) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const connections = new Set();
  let up = true;
  const relay = createServer({noDelay: true}, client => {
    if (!up) {
      client.destroy();
      return;
    }
    connections.add(client);
    pipeline(client, connect({...target, noDelay: true}), client, () =>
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
  };
}
