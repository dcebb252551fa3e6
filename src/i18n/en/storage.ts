export const storage = {
  lostTitle: 'This phone lost its records',
  lost: 'Its storage was damaged. Sign in to get back all that you had sent. Anything unsent is gone, and your supervisor will be told.',
  lossReport:
    'Automatic message from Dayhaul: the storage of this phone ({{model}}) was found damaged and empty on {{time}}. Records that had not been sent by then are lost. Please go over the last days together.',
  unflushed:
    'Recorded, but this phone’s storage is failing. Keep the phone switched on until everything is sent.',
} as const;
