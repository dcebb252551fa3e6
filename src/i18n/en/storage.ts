export const storage = {
  lostTitle: 'This phone lost its records',
  lost: 'Its storage was damaged. Sign in to get back all that you had sent. Anything unsent is gone, and your supervisor will be told.',
  lossReport:
    'Automatic message from Dayhaul: the storage of this phone ({{model}}) was found damaged and empty on {{time}}. Records that had not been sent by then are lost. Please go over the last days together.',
  logoutUnsaved:
    'This phone’s storage is full, so keep Dayhaul open until everything has reached your company. If it closes first, you are still signed in.',
  unflushed:
    'Recorded, but this phone’s storage is failing. Keep the phone switched on until everything is sent.',
} as const;
