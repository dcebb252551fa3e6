import type {Rule} from '@dayhaul/core';

export const errors = {
  storage:
    'Not saved: the phone could not store it. Free up some space and try again.',
  unreachable:
    'The server could not be reached. Check your connection and try again.',
  serverDown: 'The server cannot answer right now. Try again in a moment.',
  unexpected: 'That did not work. Try again.',
  rule: {
    day_already_open: 'Your day has already started',
    no_open_day: 'Start your day first',
    day_still_open: 'End your day first',
    activity_still_running: 'End the activity first',
    trip_still_open: 'End the trip first',
    no_open_trip: 'There is no trip to end',
    odometer_needed: 'Enter the odometer reading',
    odometer_below_start: 'The odometer cannot be below the start reading',
    end_before_start: 'That time is before your day started',
    end_in_future: 'That time has not come yet',
    note_too_old:
      'A note can be deleted for 10 minutes. Ask your supervisor in the chat.',
    too_late_to_undo:
      'A tap can be undone for 10 minutes. Ask your supervisor in the chat.',
  } satisfies Record<Rule, string>,
} as const;
