import type {ChecklistTemplate, Invite, Site, Vehicle} from '@dayhaul/core';

/** A form opened without a thing adds a new one. */
export type SetupRoutes = {
  Vehicles: undefined;
  Vehicle: Vehicle;
  VehicleForm: Vehicle | undefined;
  Templates: undefined;
  TemplateForm: ChecklistTemplate | undefined;
  Sites: undefined;
  SiteForm: Site | undefined;
  People: undefined;
  InviteForm: Invite | undefined;
  /** Without a person, it is the company's name. */
  Rename: {name: string; personId?: string};
  WorkRules: undefined;
};
