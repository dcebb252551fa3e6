import {toInstant} from '@dayhaul/core';
import type {FastifyInstance} from 'fastify';
import {allow} from '../http/access';
import type {Services} from '../services';
import {changeSetup} from './changes';
import {
  saveSite,
  saveTemplate,
  saveVehicle,
  saveWorkRule,
  softDelete,
  type Edit,
} from './edits';

export function setupRoutes(app: FastifyInstance, services: Services): void {
  const route = (method: 'put' | 'delete', url: string, edit: Edit): void => {
    app[method](url, allow('supervisor'), request =>
      changeSetup(services, request.caller.companyId, tx =>
        edit(tx, request, toInstant(services.now())),
      ),
    );
  };
  route('put', '/vehicles/:id', saveVehicle);
  route('put', '/templates/:id', saveTemplate);
  route('put', '/sites/:id', saveSite);
  route('put', '/work-rule', saveWorkRule);
  route('delete', '/vehicles/:id', softDelete('vehicles', 'vehicle'));
  route(
    'delete',
    '/templates/:id',
    softDelete('checklistTemplates', 'checklist'),
  );
  route('delete', '/sites/:id', softDelete('sites', 'site'));
}
