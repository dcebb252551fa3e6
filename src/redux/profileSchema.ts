import {
  CHECKLIST_ITEM_KINDS,
  CHECKLIST_MOMENTS,
  workRuleSchema,
} from '@dayhaul/core';
import {z} from 'zod';
import type {Me, ProfileState} from './profileSlice';
import {NO_NAMES} from './setupLists';

// Only shapes are checked: a form's rule that is tightened later must not cost a phone its profile.
const named = z.looseObject({id: z.string(), name: z.string()});
const plated = z.looseObject({id: z.string(), plate: z.string()});
const place = named.extend({
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
});

const vehicle = plated.extend({
  qrPayload: z.string(),
  startOdometer: z.number(),
  odometerAt: z.string(),
});

const template = named.extend({
  moment: z.enum(CHECKLIST_MOMENTS),
  items: z.array(
    z.looseObject({
      key: z.string(),
      label: z.string(),
      kind: z.enum(CHECKLIST_ITEM_KINDS),
      required: z.boolean(),
    }),
  ),
});

const site = place.extend({
  forEveryone: z.boolean(),
  assignments: z.array(
    z.looseObject({driverId: z.string(), date: z.string().nullish()}),
  ),
});

const me: z.ZodType<Me> = z.looseObject({
  profile: z.looseObject({
    id: z.string(),
    companyId: z.string(),
    role: z.enum(['driver', 'supervisor']),
    fullName: z.string(),
    email: z.string(),
    active: z.boolean(),
  }),
  company: named.extend({timezone: z.string()}),
  workRule: workRuleSchema,
  standardChanges: z.array(
    z.object({from: z.string(), dailyStandardMin: z.number()}),
  ),
  setupVersion: z.string().optional(),
  vehicles: z.array(vehicle),
  templates: z.array(template),
  sites: z.array(site),
});

export const storedProfileSchema: z.ZodType<ProfileState> = z.object({
  me: me.nullable(),
  unlisted: z
    .object({
      vehicles: z.array(plated),
      templates: z.array(named),
      sites: z.array(place),
    })
    .catch(NO_NAMES),
  followedVehicleId: z.string().optional(),
  deactivated: z.boolean(),
});
