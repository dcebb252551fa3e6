export const tripEnd = {
  title: 'Trip end',
  lasted: 'Started {{time}} · {{duration}}',
  noDistance: '– km',
  km: 'km',
  endOdometer: 'Odometer at the end',
  startOdometer: 'Odometer at the start',
  startHint:
    'Change it only if it is wrong. Your supervisor sees a correction.',
  note: 'Note (optional)',
  swipe: 'Swipe to end trip',
  askTitle: 'End this trip?',
  ask: 'The reading cannot be changed afterwards.',
  end: 'End trip',
  saved: 'Trip ended',
  long: {
    title: 'Was this trip {{distance}}?',
    message: 'That is a long way. The odometer went from {{from}} to {{to}}.',
    confirm: 'Yes, it was',
    cancel: 'Check again',
  },
} as const;
