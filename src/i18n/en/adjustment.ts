export const adjustment = {
  title: 'Adjust hours',
  name: 'Adjustment',
  added: '{{duration}} added to {{date}}',
  takenAway: '{{duration}} taken from {{date}}',
  withReason: '{{change}}: {{reason}}',
  adjusted: 'Adjusted',
  you: 'You',
  seen: 'Worked before it: {{duration}}',
  direction: {label: 'Change', add: 'Add', take_away: 'Take away'},
  minutes: 'Minutes',
  reason: 'Reason',
  reasonHint: 'It goes into the driver’s chat and onto this date’s timeline.',
  before: 'Worked now',
  after: 'After this change',
  notYet: '–',
  uncheckedTitle: 'These hours may be out of date',
  unchecked:
    'They are only what this phone holds. If your company’s total differs, the adjustment goes to Review.',
  unknownTitle: 'This date’s hours did not load',
  unknown:
    'You can still add time. If the date already has hours, the adjustment goes to Review.',
  stillOpen:
    'This day is still open. If its total changes, the adjustment goes to Review when the day ends.',
  submit: 'Send adjustment',
  saved: 'Adjustment saved',
} as const;
