import type {Activity} from '@dayhaul/core';

export const actions = {
  title: 'What are you doing?',
  work: 'Counts as work',
  breaks: 'Breaks, not counted as work',
  startDriving: 'Start driving',
  current: 'Running now',
  started: '{{activity}} started',
  otherStarted: 'Other work started',
  backToWork: 'Back to working',
  end: {
    driving: 'Stop driving',
    pause: 'End pause',
    meal: 'End meal',
    rest: 'End rest',
    waiting: 'End waiting',
    loading: 'End loading',
    unloading: 'End unloading',
    other: 'End other work',
  } satisfies Record<Activity, string>,
  offDuty: {
    title: 'You are off duty',
    message: 'Start your day to record driving, breaks and other work.',
  },
  note: {
    title: 'Other work',
    label: 'Note',
    placeholder: 'Refuelling, paperwork, washing the truck',
    submit: 'Start other work',
  },
  odometer: {
    title: 'Start a trip',
    hint: 'Read it off the dashboard.',
    correctionHint:
      'The last reading was {{reading}}. Your supervisor sees a correction.',
  },
} as const;
