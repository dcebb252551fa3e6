import {z} from 'zod';
import {profileSchema} from './accounts';
import {
  companySchema,
  listedSiteSchema,
  listedTemplateSchema,
  listedVehicleSchema,
  standardChangeSchema,
  workRuleSchema,
  type Names,
  type Vehicle,
} from './company';
import {idField} from './fields';
import type {WorkRecord} from './items';
import {openObject} from './unknownFields';

export const MOST_INCLUDED = 50;

export const meQuery = z.object({
  /** The `setupVersion` of the lists that the caller holds. */
  since: idField.optional(),
  /** Vehicles, templates and sites to send even if they are unchanged or removed. */
  include: z
    .string()
    .transform(ids => ids.split(','))
    .pipe(
      z.array(idField).max(MOST_INCLUDED, `Name at most ${MOST_INCLUDED} ids`),
    )
    .default([]),
});

/** What a phone keeps of the answer. The open day is not part of it: its records go into the journal. */
export const meSchema = openObject({
  profile: profileSchema,
  company: companySchema,
  workRule: workRuleSchema,
  /** Oldest first. Before the first, the default standard held. */
  standardChanges: z.array(standardChangeSchema),
  /** Names this state of the lists. Absent until the company's first edit. */
  setupVersion: z.string().optional(),
  vehicles: z.array(listedVehicleSchema),
  templates: z.array(listedTemplateSchema),
  /** For a driver, those that are for everyone or assigned to them. */
  sites: z.array(listedSiteSchema),
});
export type Me = z.infer<typeof meSchema>;

export type SetupLists = Pick<Me, 'vehicles' | 'templates' | 'sites'>;

interface MeAnswer extends Me {
  /** Things that are deleted, or not on this caller's list. */
  removed: Names;
}

export interface MeReply extends MeAnswer {
  changesOnly: false;
  /** The records of the caller's newest open journey; empty when there is none. */
  openDay: WorkRecord[];
}

/** The answer to a `since` that the server knows. Its lists hold only what has changed, and what was included. */
export interface MeChangesReply extends MeAnswer {
  changesOnly: true;
}

export type Odometer = Pick<Vehicle, 'id' | 'startOdometer' | 'odometerAt'>;

export interface OdometersReply {
  odometers: Odometer[];
}
