export const notices = {
  take_break: {
    title: 'Take a break',
    body: 'You have reached your driving limit. Stop as soon as it is safe.',
  },
  overtime: {
    title: 'You are in overtime',
    body: 'You have worked your standard hours for this day.',
  },
  unsent: {
    title: 'Records are waiting to be sent',
    body: 'They are safe on this phone. Open Dayhaul when you have a connection.',
  },
  trackingStopped: {
    title: 'Dayhaul has stopped',
    body: 'Your hours still count, but visits are not being recorded. Open Dayhaul to go on.',
  },
  crossingUnsaved: {
    title: 'A visit is not saved yet',
    body: 'This phone could not store your arrival or departure. Free up some space, and it is saved with its time.',
  },
  onDuty: {
    title: 'Your day is running',
    body: 'Dayhaul uses your location until you end the day.',
  },
  sending: {
    title: 'Sending your records',
    body: 'Your day has ended, and your location is no longer used.',
  },
} as const;
