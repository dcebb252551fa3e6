import type {ReviewCause} from '@dayhaul/core';

export const review = {
  title: 'Needs review',
  count: '{{count, number}} to review',
  more: 'And {{count, number}} more',
  received: 'Received {{time}}',
  markSeen: 'Mark as seen',
  markAll: 'Mark all as seen',
  markAllTitle: 'Mark all {{count, number}} as seen?',
  markAllMessage:
    'They leave this list for every supervisor. Flags stay on the timelines.',
  openDay: 'Open day',
  emptyTitle: 'Nothing to review',
  empty:
    'Unknown plates, odd times and refused records show here when they come in.',
  why: {
    unverified_plate:
      'The driver typed a plate that is not among your vehicles. Check it, and add the vehicle in Setup if it is yours.',
    unknown_reference:
      'It names a vehicle, site or checklist that is deleted or unknown, or the start of its day, trip or visit has not come in.',
    clock_skew:
      'The phone’s clock was off when it sent these, so their times may be too.',
    clock_changed:
      'The phone’s clock was changed. Hours count the time that really passed, but check them if the phone was also restarted.',
    clock_moved_back:
      'Its time is earlier than that of the record before it, so the phone’s clock was set back.',
    out_of_sequence:
      'It does not follow from the record before it. One may be missing, or a second phone was in use.',
    overlap:
      'The driver had two days open at once. Time that they share counts only once.',
    odometer:
      'The reading does not match the last one known for this vehicle. Check the odometer.',
    late_end: 'The driver left the day open and gave its end time afterwards.',
    long_day:
      'The day lasted over 24 hours, or has over 16 worked. It may have been left open.',
    photo_lost: 'One of its photos could not be sent, and will not come.',
    hours_changed:
      'This came in after the day had ended, and changed its hours. Check what you have already paid.',
    adjustment_outdated:
      'Records or another adjustment have changed the total that this adjustment was made for. Check that nothing is paid twice, and answer it with another if it is wrong now.',
    account_inactive: 'It came in after the account was deactivated.',
    left_open:
      'The driver has recorded nothing for 24 hours. Until they end this day, it counts only up to their last record.',
    open_when_deactivated:
      'The driver was deactivated before they ended this day, so its hours are not final.',
  } satisfies Record<ReviewCause, string>,
  plateAdded:
    'The driver typed a plate that was not among your vehicles then. It has been added since.',
  openFor: 'Open for {{amount}}',
  amount: {
    plus: '{{amount}} more',
    minus: '{{amount}} less',
    plus_clock_skew: '{{amount}} fast',
    minus_clock_skew: '{{amount}} slow',
    plus_clock_changed: 'Set ahead by {{amount}}',
    minus_clock_changed: 'Set back by {{amount}}',
    minus_clock_moved_back: '{{amount}} earlier',
    plus_overlap: '{{amount}} in both days',
    plus_odometer: '{{amount}} above the last reading',
    minus_odometer: '{{amount}} below the last reading',
    plus_late_end: 'Ended {{amount}} afterwards',
    plus_long_day: '{{amount}} from start to end',
    plus_hours_changed: '{{amount}} more worked',
    minus_hours_changed: '{{amount}} less worked',
    plus_adjustment_outdated: '{{amount}} more worked than its author saw',
    minus_adjustment_outdated: '{{amount}} less worked than its author saw',
  },
  bindReason: {
    damaged: 'Not scanned: the code is damaged',
    missing: 'Not scanned: the code is missing',
    camera_fault: 'Not scanned: camera fault',
    other: 'Not scanned',
  },
  refused: {
    tag: 'Refused',
    why: 'It counts in no hours, timeline or chat. This is what the driver entered.',
    fact: '{{label}}: {{value}}',
    unknownKind: 'Unreadable record',
    showAll: 'Show all',
    unknown: 'Unknown',
    rest: 'The rest',
    choice: {
      step: {arrived: 'Arrived', left: 'Left'},
      reason: {
        damaged: 'The code is damaged',
        missing: 'The code is missing',
        camera_fault: 'Camera fault',
        other: 'Another reason',
      },
    },
    field: {
      siteId: 'Site',
      templateId: 'Name',
      vehicleId: 'Vehicle',
      photoId: 'Photo',
      reason: 'Not scanned',
      lateEnd: 'Time given afterwards',
      content: 'Content',
      at: 'Time',
      type: 'Action',
      step: 'Action',
      body: 'Text',
      note: 'Note',
      plate: 'Plate',
      lat: 'Latitude',
      lng: 'Longitude',
      startOdometer: 'Start odometer',
      endOdometer: 'End odometer',
      date: 'Date',
      minutes: 'Minutes',
      seenWorkedMin: 'Minutes worked before',
    },
  },
} as const;
