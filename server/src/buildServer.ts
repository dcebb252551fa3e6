import {HOUR_MS} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';
import {forgetExpired} from './accounts/forgetExpired';
import {accountRoutes} from './accounts/routes';
import {boardRoutes} from './board/routes';
import {chatRoutes} from './chat/routes';
import {phoneRoutes} from './check/phones';
import {checkRoutes} from './check/routes';
import type {Database} from './database/open';
import {allow, guardRoutes} from './http/access';
import {createApp, type HttpOptions} from './http/createApp';
import {leanAnswers} from './http/leanAnswers';
import {createLimits, type Rates} from './http/limits';
import {journalRoutes} from './journal/routes';
import {createAnnouncer} from './live/announcer';
import {serveSockets} from './live/connections';
import {createSocketServer} from './live/socketServer';
import type {Mailer} from './mail/mailer';
import {createIngest, outboxRoute} from './outbox/ingest';
import type {PasskeySettings} from './passkeys/relyingParty';
import {passkeyRoutes} from './passkeys/routes';
import {inviteRoutes} from './people/invites';
import {peopleRoutes} from './people/routes';
import {lostPhotoRoute} from './photos/lost';
import {photoRoutes} from './photos/routes';
import {repeat} from './repeat';
import {reviewRoutes} from './reviews/routes';
import type {Services} from './services';
import {meRoute} from './setup/me';
import {setupRoutes} from './setup/routes';

export interface ServerOptions extends HttpOptions {
  /** Stays open when the server closes. */
  db: Database;
  mailer: Mailer;
  passkeys?: PasskeySettings;
  /** Other allowances for the rate limits that it names. */
  rates?: Rates;
  now?(): number;
}

/** The API and its socket, ready to `listen`. */
export function buildServer(options: ServerOptions): FastifyInstance {
  const {db, mailer, passkeys = {}, rates, now = Date.now} = options;
  const app = createApp(options);
  const io = createSocketServer(app, db.url);
  const services: Services = {
    db,
    mailer,
    now,
    log: app.log,
    limits: createLimits(db.pool, rates),
    announce: createAnnouncer(app, io, db),
  };
  const ingest = createIngest(services);

  guardRoutes(app, services);
  serveSockets(app, io, services, ingest);
  repeat(app, HOUR_MS, () => forgetExpired(services));

  app.register(async api => {
    api.get('/health', {...allow('anyone'), logLevel: 'warn'}, async () => {
      await sql`select 1`.execute(db);
      return {status: 'ok'};
    });
    accountRoutes(api, services);
    passkeyRoutes(api, services, passkeys);
    inviteRoutes(api, services);
    setupRoutes(api, services);
    outboxRoute(api, ingest);
    phoneRoutes(api, services);
    photoRoutes(api, services);
    lostPhotoRoute(api, services);
  });
  app.register(async api => {
    await leanAnswers(api);
    peopleRoutes(api, services);
    meRoute(api, services);
    checkRoutes(api, services);
    journalRoutes(api, services);
    chatRoutes(api, services);
    boardRoutes(api, services);
    reviewRoutes(api, services);
  });
  return app;
}
