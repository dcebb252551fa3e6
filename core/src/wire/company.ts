import {z} from 'zod';
import {
  dateField,
  idField,
  latitudeField,
  LIMITS,
  longitudeField,
  odometerField,
  plateField,
  requiredText,
} from './fields';

function wholeNumber(min: number, max: number, unit: string): z.ZodInt {
  const range = `Enter whole ${unit} from ${min} to ${max}`;
  return z.int(range).min(min, range).max(max, range);
}

const minutesField = wholeNumber(1, 1440, 'minutes');
const nameField = requiredText(LIMITS.nameChars, 'Enter a name');

export interface Company {
  id: string;
  name: string;
  timezone: string;
}

export const workRuleSchema = z.object({
  dailyStandardMin: minutesField,
  maxContinuousDriveMin: minutesField,
  minBreakMin: minutesField,
  mealMin: minutesField,
  overtimeAlert: z.boolean(),
});
export type WorkRule = z.infer<typeof workRuleSchema>;

export const DEFAULT_WORK_RULE: WorkRule = {
  dailyStandardMin: 480,
  maxContinuousDriveMin: 330,
  minBreakMin: 30,
  mealMin: 60,
  overtimeAlert: true,
};

/** An edit of the daily standard, which holds for days started from then on. */
export interface StandardChange {
  from: string;
  dailyStandardMin: number;
}

export const vehicleSchema = z.object({
  plate: plateField,
  // An edit leaves it out to keep the reading, which a trip end may have moved meanwhile.
  startOdometer: odometerField.optional(),
});
export type VehicleInput = z.infer<typeof vehicleSchema>;

export interface Vehicle {
  id: string;
  plate: string;
  qrPayload: string;
  /** The newest reading: the last trip end, or the supervisor's edit. */
  startOdometer: number;
  /** When that reading was taken. */
  odometerAt: string;
}

export const CHECKLIST_MOMENTS = ['start_day', 'end_trip'] as const;
export type ChecklistMoment = (typeof CHECKLIST_MOMENTS)[number];
export const CHECKLIST_ITEM_KINDS = [
  'yes_no',
  'number',
  'text',
  'photo',
] as const;

const checklistItemSchema = z.object({
  key: requiredText(LIMITS.nameChars, 'Each item needs a key'),
  label: requiredText(LIMITS.labelChars, 'Enter what to check'),
  kind: z.enum(CHECKLIST_ITEM_KINDS),
  required: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const templateSchema = z.object({
  name: nameField,
  moment: z.enum(CHECKLIST_MOMENTS),
  items: z
    .array(checklistItemSchema)
    .min(1, 'Add at least one item')
    .max(LIMITS.checklistItems, `Use at most ${LIMITS.checklistItems} items`)
    .refine(
      items => new Set(items.map(item => item.key)).size === items.length,
      'Each item needs its own key',
    ),
});
export type TemplateInput = z.infer<typeof templateSchema>;
export type ChecklistTemplate = TemplateInput & {id: string};

const MAX_ASSIGNMENTS = 500;

/** An assignment without a date holds every day. */
const assignmentSchema = z.object({
  driverId: idField,
  date: dateField.nullish(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const siteSchema = z.object({
  name: nameField,
  lat: latitudeField,
  lng: longitudeField,
  radiusM: wholeNumber(50, 2000, 'metres'),
  assignments: z
    .array(assignmentSchema)
    .max(MAX_ASSIGNMENTS, `Use at most ${MAX_ASSIGNMENTS} assignments`)
    .default([]),
});
export type SiteInput = z.infer<typeof siteSchema>;

/** A driver receives only their own assignments, so `forEveryone` says that there are none at all. */
export type Site = SiteInput & {id: string; forEveryone: boolean};

/** The `code` of an edit that would overwrite what someone else saved after its form was opened. */
export const CHANGED_MEANWHILE = 'changed_meanwhile';

type MaybeDeleted<Thing> = Thing & {deletedAt?: string | null};

/** What history needs to put names to ids. Deleted things are included. */
export interface Names {
  vehicles: MaybeDeleted<Pick<Vehicle, 'id' | 'plate'>>[];
  sites: MaybeDeleted<Pick<Site, 'id' | 'name' | 'lat' | 'lng' | 'radiusM'>>[];
  templates: Pick<ChecklistTemplate, 'id' | 'name'>[];
}
