import type {ChecklistMoment} from '@dayhaul/core';

export const checklist = {
  occasion: {
    start_day: 'Start of day',
    end_trip: 'End of trip at {{time}}',
  } satisfies Record<ChecklistMoment, string>,
  oneOfSeveral: '{{moment}} · {{place}} of {{total}}',
  named_one: '{{name}}',
  named_other: '{{name}} ({{count}} trips)',
  progress: '{{answered}} of {{total}} answered',
  required: 'Required',
  optional: 'Optional',
  choice: '{{label}}: {{answer}}',
  replacePhoto: 'Replace',
  removePhoto: 'Remove photo',
  submit: 'Submit',
  saved: 'Checklist saved',
  noneDue: 'There is no checklist left to fill in.',
} as const;
