import {
  addUser,
  createCompany,
  startServer,
} from '../../../server/test/support';
import {END_ACTIVITY, PAUSE, START_DAY} from '../../fakes/taps';
import {HeadlessApp} from './app';

/** The taps of an open day with so many records. */
export function dayOf(records: number) {
  const rest = Array.from({length: records - 1}, (_, n) =>
    n % 2 ? END_ACTIVITY : PAUSE,
  );
  return [START_DAY, ...rest];
}

/** The real server with one company on it. */
export async function openDepot(options = {}) {
  /** The id in each `POST /outbox`. */
  const posted: string[] = [];
  /** Fields that replace an item's own on its way in, by its id. */
  const tampering = new Map<string, object>();
  const server = await startServer({
    ...options,
    prepare: app =>
      app.addHook('preHandler', async request => {
        if (request.url === '/outbox') {
          const item = JSON.parse(request.body as string);
          posted.push(item.id);
          const payload = {...item.payload, ...tampering.get(item.id)};
          request.body = JSON.stringify({...item, payload});
        }
      }),
  });
  const supervisor = await createCompany(server);
  const column = async (sql: string, {id}) =>
    (await server.rows(sql, [id])).flatMap(Object.values);

  return {
    server,
    supervisor,
    posted,
    tampering,
    ledgerOf: user =>
      column(
        'select id from ledger where user_id = $1 order by position',
        user,
      ),
    photosOf: user =>
      column('select bytes from photos where owner_id = $1 order by id', user),
    expireTokensOf: user =>
      column(
        `update sessions set last_used_at = now() - interval '61 days' where user_id = $1`,
        user,
      ),
    async newDriver() {
      const driver = await addUser(server, supervisor);
      return {driver, app: await HeadlessApp.install(server.url)};
    },
  };
}
