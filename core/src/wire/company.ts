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
import {openObject} from './unknownFields';

function wholeNumber(min: number, max: number, unit: string): z.ZodInt {
  const range = `Enter whole ${unit} from ${min} to ${max}`;
  return z.int(range).min(min, range).max(max, range);
}

const minutesField = wholeNumber(1, 1440, 'minutes');
const nameField = requiredText(LIMITS.nameChars, 'Enter a name');

// Of what the server lists, only shapes are checked: a form's rule that is tightened later must not cost a phone its profile.
const named = openObject({id: z.string(), name: z.string()});
const plated = openObject({id: z.string(), plate: z.string()});
const place = named.extend({
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
});

export const companySchema = named.extend({timezone: z.string()});
export type Company = z.infer<typeof companySchema>;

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
export const standardChangeSchema = z.object({
  from: z.string(),
  dailyStandardMin: z.number(),
});
export type StandardChange = z.infer<typeof standardChangeSchema>;

export const vehicleSchema = z.object({
  plate: plateField,
  // An edit leaves it out to keep the reading, which a trip end may have moved meanwhile.
  startOdometer: odometerField.optional(),
});
export type VehicleInput = z.infer<typeof vehicleSchema>;

export const listedVehicleSchema = plated.extend({
  qrPayload: z.string(),
  /** The newest reading: the last trip end, or the supervisor's edit. */
  startOdometer: z.number(),
  /** When that reading was taken. */
  odometerAt: z.string(),
});
export type Vehicle = z.infer<typeof listedVehicleSchema>;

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

export const listedTemplateSchema = named.extend({
  moment: z.enum(CHECKLIST_MOMENTS),
  items: z.array(
    openObject({
      key: z.string(),
      label: z.string(),
      kind: z.enum(CHECKLIST_ITEM_KINDS),
      required: z.boolean(),
    }),
  ),
});
export type ChecklistTemplate = z.infer<typeof listedTemplateSchema>;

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

export const listedSiteSchema = place.extend({
  /** A driver receives only their own assignments, so this says that there are none at all. */
  forEveryone: z.boolean(),
  assignments: z.array(
    openObject({driverId: z.string(), date: z.string().nullish()}),
  ),
});
export type Site = z.infer<typeof listedSiteSchema>;

/** The `code` of an edit that would overwrite what someone else saved after its form was opened. */
export const CHANGED_MEANWHILE = 'changed_meanwhile';

const maybeDeleted = {deletedAt: z.string().nullish()};

/** What history needs to put names to ids. Deleted things are included. */
export const namesSchema = z.object({
  vehicles: z.array(plated.extend(maybeDeleted)),
  templates: z.array(named),
  sites: z.array(place.extend(maybeDeleted)),
});
export type Names = z.infer<typeof namesSchema>;
