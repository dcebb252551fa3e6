import type {ChecklistMoment} from '@dayhaul/core';

export const checklist = {
  moment: {
    start_day: 'Start of day',
    end_trip: 'End of trip',
  } satisfies Record<ChecklistMoment, string>,
  oneOfSeveral: '{{moment}} · {{place}} of {{total}}',
  progress: '{{answered}} of {{total}} answered',
  required: 'Required',
  optional: 'Optional',
  yes: 'Yes',
  no: 'No',
  choice: '{{label}}: {{answer}}',
  replacePhoto: 'Replace',
  removePhoto: 'Remove photo',
  submit: 'Submit',
  saved: 'Checklist saved',
  noneDue: 'There is no checklist left to fill in.',
} as const;
