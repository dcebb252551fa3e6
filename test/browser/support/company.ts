import {randomUUID} from 'node:crypto';
import {
  DEFAULT_WORK_RULE,
  type ChecklistTemplate,
  type Site,
  type SiteInput,
  type TemplateInput,
  type Vehicle,
  type VehicleInput,
  type WorkRule,
} from '@dayhaul/core';
import {addUser, createCompany} from '../../../server/test/support';
import type {MailServer} from './mailServer';

export type Company = Awaited<ReturnType<typeof foundCompany>>;

/** A company in Europe/Berlin with a supervisor, a driver and a vehicle, made through the API. */
export async function foundCompany(url: string, mailbox: MailServer) {
  const supervisor = await createCompany({url, mailbox});
  const add = (list: string, thing: object) =>
    supervisor.ok('PUT', `/${list}/${randomUUID()}`, thing);

  const company = {
    supervisor,
    addUser: (details?: Parameters<typeof addUser>[2]) =>
      addUser({url, mailbox}, supervisor, details),
    addVehicle: (details?: Partial<VehicleInput>): Promise<Vehicle> =>
      add('vehicles', {plate: 'ABC-1D23', startOdometer: 120_300, ...details}),
    addSite: (details?: Partial<SiteInput>): Promise<Site> =>
      add('sites', {
        name: 'North depot',
        lat: 52.52,
        lng: 13.405,
        radiusM: 100,
        ...details,
      }),
    addTemplate: (template: TemplateInput): Promise<ChecklistTemplate> =>
      add('templates', template),
    setWorkRule: (rule: Partial<WorkRule>) =>
      supervisor.ok('PUT', '/work-rule', {...DEFAULT_WORK_RULE, ...rule}),
  };
  return {
    ...company,
    driver: await company.addUser(),
    vehicle: await company.addVehicle(),
  };
}
