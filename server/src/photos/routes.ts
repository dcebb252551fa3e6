import {HOUR_MS} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {repeat} from '../repeat';
import type {Services} from '../services';
import {downloadRoute} from './download';
import {forgetAbandonedParts} from './parts';
import {PhotoTraffic} from './photoTraffic';
import {uploadRoute} from './upload';

export function photoRoutes(app: FastifyInstance, services: Services): void {
  const traffic = new PhotoTraffic(services.db.pool.options.max);
  app.register(async scope => uploadRoute(scope, services, traffic));
  downloadRoute(app, services, traffic);
  repeat(app, HOUR_MS, () => forgetAbandonedParts(services));
}
