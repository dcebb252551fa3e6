import {
  siteSchema,
  vehicleSchema,
  workRuleSchema,
  type SiteInput,
} from '../wire/company';
import {typedOdometer} from './driverForms';
import {typedWholeNumber} from './numbers';
import {typedPosition} from './position';

const typedMinutes = typedWholeNumber('min', 'Enter whole minutes');

export const vehicleForm = vehicleSchema.extend({startOdometer: typedOdometer});

export const siteForm = siteSchema
  .omit({lat: true, lng: true})
  .extend({
    position: typedPosition,
    radiusM: typedWholeNumber('m', 'Enter whole metres').pipe(
      siteSchema.shape.radiusM,
    ),
  })
  .transform(({position, ...site}): SiteInput => ({...site, ...position}));

const rule = workRuleSchema.shape;

export const workRuleForm = workRuleSchema.extend({
  dailyStandardMin: typedMinutes.pipe(rule.dailyStandardMin),
  maxContinuousDriveMin: typedMinutes.pipe(rule.maxContinuousDriveMin),
  minBreakMin: typedMinutes.pipe(rule.minBreakMin),
  mealMin: typedMinutes.pipe(rule.mealMin),
});
