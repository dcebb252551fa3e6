import type {FastifyBaseLogger} from 'fastify';
import type {Database} from './database/open';
import type {Limits} from './http/limits';
import type {Announcer} from './live/announcer';
import type {Mailer} from './mail/mailer';

/** What every feature is handed. */
export interface Services {
  db: Database;
  mailer: Mailer;
  limits: Limits;
  announce: Announcer;
  log: FastifyBaseLogger;
  now(): number;
}
