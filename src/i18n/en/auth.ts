export const auth = {
  email: 'E-mail',
  emailExample: 'name@company.com',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters',
  code: 'Code',
  step: 'Step {{step}} of {{steps}}',
  sendCode: 'Send code',
  checkMail: 'Check your e-mail',
  codeSent: 'Enter the six-digit code from the e-mail we sent to {{email}}.',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new e-mail is on its way',
  signIn: {
    tagline: 'Your workday on record, with or without signal.',
    submit: 'Sign in',
    forgot: 'Forgot password?',
    passkey: 'Use a passkey',
    noPasskey:
      'This phone offered no passkey. Sign in with your password, then add one in Settings.',
    newHere: 'New here?',
    inviteDetail: 'Your company mailed you a code',
    signUpDetail: 'For supervisors starting a fleet',
    expiredTitle: 'Your session has ended',
    expired:
      'That happens after a password reset or a long time away. Sign in again to carry on.',
    waitingTitle: 'Records are waiting on this phone',
    waiting_one: '{{count}} record will be sent when {{name}} signs in.',
    waiting_other:
      '{{count, number}} records will be sent when {{name}} signs in.',
    unknownOwner: 'an earlier user',
  },
  signUp: {
    title: 'Create a company',
    intro:
      'You become its first supervisor, and can then add vehicles and invite drivers.',
    companyName: 'Company name',
    timezone: 'Timezone',
    timezoneHint:
      'Days and hours are counted in it. It cannot be changed later.',
    timezoneExample: 'Type a large city near you',
    noSuchCity:
      'No such place is known. Try a larger city nearby, its English name, or your state or country.',
    fullName: 'Your name',
    submit: 'Create company',
  },
  invite: {
    title: 'Accept an invite',
    intro:
      'Enter the address that got the invite and the code in it, then choose a password.',
    noCode:
      'No code, or has it run out? Ask your supervisor to send the invite again.',
    submit: 'Join company',
  },
  reset: {
    title: 'Reset your password',
    intro: 'Enter the address you sign in with, and we will mail you a code.',
    consequence:
      'This signs you out on other phones and removes your passkeys. No record is lost.',
    submit: 'Set password',
  },
} as const;
