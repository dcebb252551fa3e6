export const opening = {
  unreadableTitle: 'Storage could not be read',
  unreadable:
    'Nothing was changed, and your records are still on this phone. Try again, or restart the phone.',
  screenFailedTitle: 'This screen could not be shown',
  screenFailed:
    'Your saved records are safe, and Dayhaul goes on sending them.',
  noProfileTitle: 'Your company has not loaded yet',
  noProfile:
    'Dayhaul needs a connection once after you sign in. From then on it works offline.',
  backToSignIn: 'Back to sign-in',
} as const;
