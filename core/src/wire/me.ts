import type {Profile} from './accounts';
import type {
  ChecklistTemplate,
  Company,
  Site,
  StandardChange,
  Vehicle,
  WorkRule,
} from './company';
import type {WorkRecord} from './items';

export interface MeReply {
  profile: Profile;
  company: Company;
  workRule: WorkRule;
  /** Oldest first. Before the first, the default standard held. */
  standardChanges: StandardChange[];
  vehicles: Vehicle[];
  templates: ChecklistTemplate[];
  sites: Site[];
  /** The records of the caller's newest open journey; empty when there is none. */
  openDay: WorkRecord[];
}
