import {z} from 'zod';
import type {Profile} from './accounts';
import type {
  ChecklistTemplate,
  Company,
  Names,
  Site,
  StandardChange,
  Vehicle,
  WorkRule,
} from './company';
import {idField} from './fields';
import type {WorkRecord} from './items';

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

export interface SetupLists {
  vehicles: Vehicle[];
  templates: ChecklistTemplate[];
  /** For a driver, those that are for everyone or assigned to them. */
  sites: Site[];
}

interface MeWithLists extends SetupLists {
  profile: Profile;
  company: Company;
  workRule: WorkRule;
  /** Oldest first. Before the first, the default standard held. */
  standardChanges: StandardChange[];
  /** Names this state of the lists. Absent until the company's first edit. */
  setupVersion?: string;
  /** Things that are deleted, or not on this caller's list. */
  removed: Names;
}

export interface MeReply extends MeWithLists {
  changesOnly: false;
  /** The records of the caller's newest open journey; empty when there is none. */
  openDay: WorkRecord[];
}

/** The answer to a `since` that the server knows. Its lists hold only what has changed, and what was included. */
export interface MeChangesReply extends MeWithLists {
  changesOnly: true;
}

export type Odometer = Pick<Vehicle, 'id' | 'startOdometer' | 'odometerAt'>;

export interface OdometersReply {
  odometers: Odometer[];
}
