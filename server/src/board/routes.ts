import type {BoardReply} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {allow} from '../http/access';
import {reviewOpenDays} from '../reviews/openDays';
import type {Services} from '../services';
import {readBoard} from './drivers';

export function boardRoutes(app: FastifyInstance, services: Services): void {
  app.get(
    '/board',
    allow('supervisor'),
    async (request): Promise<BoardReply> => {
      const {companyId} = request.caller;
      await reviewOpenDays(services, {companyId});
      return {drivers: await readBoard(services.db, companyId)};
    },
  );
}
