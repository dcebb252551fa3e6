import type {Problem} from '../../outbox';

export const sync = {
  title: 'Sync',
  allSent: 'Everything is sent',
  allSentDetail: 'Your company has every record that you made here.',
  allOwnSent: 'Your records are sent',
  allOwnSentDetail:
    'Your company has all of yours. Someone else’s records wait on this phone until they sign in again.',
  shareLog: 'Share log',
  logTitle: 'Dayhaul log',
  emptyTitle: 'Nothing of yours is waiting',
  empty:
    'Records made without signal wait here, and go by themselves when it returns.',
  waiting_one: '{{count}} record waiting',
  waiting_other: '{{count, number}} records waiting',
  safe: 'Everything is saved on this phone and goes by itself.',
  needHelp: 'What is left cannot go by itself. See below.',
  progress: '{{sent, number}} of {{total, number}} sent',
  photoProgress_one: 'Photo: {{percent}}% sent',
  photoProgress_other: 'Photo {{number}} of {{count}}: {{percent}}% sent',
  nextTry: 'Next try',
  tryingNow: 'Now',
  inSeconds: 'In {{seconds}} s',
  inMinutes: 'In {{minutes}} min',
  lastSuccess: 'Last sent',
  never: 'Nothing yet',
  sendNow: 'Send now',
  inOrder: 'In the order they go',
  unreadable_one:
    '{{count}} stored record cannot be read. It stays on this phone; tell your supervisor.',
  unreadable_other:
    '{{count}} stored records cannot be read. They stay on this phone; tell your supervisor.',
  serverSaid: 'Reason: {{message}}',
  resend: 'Resend',
  resendAll: 'Resend all {{count}} failed',
  leave: 'Leave with my supervisor',
  leaveTitle: 'Leave it with your supervisor?',
  leaveMessage:
    'Your supervisor has a copy to review, and this phone stops trying to send it. It does not count yet: settle it with them in the chat.',
  leavePhotoMessage:
    'The record counts. Your supervisor is told that its photo will not come.',
  leaveConfirm: 'Leave it',
  state: {
    pending: 'Waiting',
    photos: 'Photo to send',
    failed: 'Failed',
    unreadable: 'Unreadable',
  },
  item: {
    unknown: 'Record',
    started: '{{activity}} started',
    working: 'Back to work',
    other: 'Other work started',
    clock_set: 'Phone clock noted',
    note_deleted: 'Note deleted',
    undo: 'Undo',
    twoRecords: '2 records',
    arrived: 'Arrived',
    left: 'Left',
    photo: 'Photo',
  },
  problem: {
    no_answer: 'The server could not be reached.',
    server_trouble: 'The server is busy or down.',
    foreign_answer:
      'Something else answered. This Wi-Fi may want you to log in.',
    storage_trouble: "The phone's storage could not be read.",
    refused:
      'It was not accepted, so it does not count yet. It is still on this phone.',
    too_large: 'It is too large to send.',
    photo_refused: 'The record arrived, but its photo was not accepted.',
    photo_missing:
      'The record arrived, but its photo is no longer on this phone or cannot be read.',
  } satisfies Record<Problem['code'], string>,
  badge: {
    sent: 'All sent',
    waiting: '{{count, number}} waiting',
    label: 'Sync: {{status}}',
    labelWithFailed: 'Sync: {{status}}, {{count}} failed',
  },
  signingOut: {
    title: 'Signing out',
    message:
      'You stay signed in until everything has reached your company. You can close the app; it carries on when you open it again.',
    onlyLogout: 'Only the logout is left',
    stay: 'Stay signed in',
    keep: 'Sign out and keep these on this phone',
  },
  deactivated: {
    title: 'Account deactivated',
    message:
      '{{company}} has deactivated this account. The records on this phone are still handed in.',
    unknownCompany: 'Your company',
    joinedAnother:
      'Joined another company? Log out here, then sign in again to open it.',
    logOut: 'Log out',
    dayOpen:
      'Your company has deactivated this account. End your day, and your hours are still handed in.',
  },
} as const;
