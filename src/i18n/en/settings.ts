export const settings = {
  title: 'Settings',
  thisPhone: 'This phone',
  account: 'Account',
  reminders: 'Reminders',
  remindersDetail: 'Take a break, and overtime',
  notificationsOff: {
    driver:
      'Notifications are off, so reminders and messages show only while Dayhaul is open.',
    supervisor:
      'Notifications are off, so new messages show only while Dayhaul is open.',
  },
  allowNotifications: 'Allow notifications',
  alarmsOff: 'With Dayhaul closed, a reminder can come up to an hour late.',
  allowAlarms: 'Allow alarms and reminders',
  timezone: 'Times are shown in {{timezone}}',
  addPasskey: 'Add a passkey',
  passkeyDetail: 'Use your fingerprint or face instead of a password',
  passkeyAdded: 'Passkey added',
  passkeyFailed:
    'This phone made no passkey. It may have one for you already, or need a screen lock.',
  logOut: 'Log out',
  logOutTitle: 'Log out?',
  logOutMessage: 'You will need a connection to sign in again.',
  logOutWaiting_one:
    '{{count}} record is still waiting. You stay signed in until it is sent.',
  logOutWaiting_other:
    '{{count, number}} records are still waiting. You stay signed in until they are sent.',
  dayOpen:
    'Your hours are still being counted. End the day on Home, and then log out.',
  goHome: 'Go to Home',
} as const;
