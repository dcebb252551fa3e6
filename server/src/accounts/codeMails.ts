import type {InviteInput} from '@dayhaul/core';
import type {PendingSignUp} from '../database/tables';
import {digest} from '../digest';
import {ApiError} from '../http/errors';
import type {Mail} from '../mail/mailer';
import type {Services} from '../services';
import {CODE_MINUTES, INVITE_DAYS} from './codes';
import type {ReceivedInvite} from './invited';

export type MailContent = Omit<Mail, 'to'>;

const RESET_SUBJECT = 'Reset your Dayhaul password';
const NOT_YOU = 'If you did not expect this e-mail, you can ignore it.';
const HAS_ACCOUNT =
  'This address already has a Dayhaul account, and can have only one at a time. Sign in with it, or choose "Forgot password" in the app. If you have left that company, ask it to deactivate your account first.';

/**
 * Every request for a code mails something, with a null `code` where none is
 * due. So only the mailbox's owner learns whether the address has an account.
 */
export async function sendCodeMail(
  {mailer, limits, log}: Services,
  requester: string,
  to: string,
  content: MailContent,
): Promise<void> {
  const mailbox = digest(`${content.subject} ${to}`);
  await limits.mailsPerRequester.spend(digest(requester));
  await limits.mailsPerEmail.spend(mailbox);
  try {
    await mailer.send({to, ...content});
  } catch (err) {
    log.error({err}, 'a mail could not be sent');
    await limits.mailsPerEmail.refund(mailbox);
    throw new ApiError(
      503,
      'mail_failed',
      'The e-mail could not be sent. Check the address and try again.',
    );
  }
}

export function signUpMail(
  code: string | null,
  {fullName, companyName, timezone}: Omit<PendingSignUp, 'passwordHash'>,
  invites: ReceivedInvite[],
): MailContent {
  const paragraphs = code
    ? [
        `Enter it in the app within ${CODE_MINUTES} minutes to create ${companyName}, in the timezone ${timezone}, with ${fullName} as its supervisor.`,
        ...invites.map(describeInvite),
      ]
    : [HAS_ACCOUNT];
  return write('Confirm your Dayhaul sign-up', code, ...paragraphs);
}

export function inviteMail(
  code: string | null,
  {fullName, role}: InviteInput,
  companyName: string,
): MailContent {
  return write(
    'You are invited to Dayhaul',
    code,
    `${companyName} has invited you, ${fullName}, to join as a ${role}.`,
    code
      ? `Open the Dayhaul app and accept the invite with this address and the code within ${INVITE_DAYS} days.`
      : `${HAS_ACCOUNT} Then ask ${companyName} to send this invite again.`,
  );
}

export function resetMail(code: string): MailContent {
  return write(
    RESET_SUBJECT,
    code,
    `Enter it in the app within ${CODE_MINUTES} minutes to choose a new password. That signs you out on every phone and removes your passkeys.`,
  );
}

export function joinMail(
  code: string,
  {companyName}: ReceivedInvite,
): MailContent {
  return write(
    RESET_SUBJECT,
    code,
    `${companyName} has invited you, and you have not accepted yet. Enter this code in the app within ${CODE_MINUTES} minutes to choose a password and join ${companyName}.`,
  );
}

export function noResetMail(
  deactivated: boolean,
  invites: ReceivedInvite[],
): MailContent {
  const [reason, advice] = deactivated
    ? [
        'its account has been deactivated',
        'If records still wait on a phone, ask for the code on that phone, within 30 days of the deactivation.',
      ]
    : [
        'it has no Dayhaul account',
        'Your company may have invited you under another address.',
      ];
  return write(
    RESET_SUBJECT,
    null,
    `Someone asked to reset the password for this address, but ${reason}.`,
    ...(invites.length > 0 ? invites.map(describeInvite) : [advice]),
  );
}

function describeInvite({companyName, open}: ReceivedInvite): string {
  return open
    ? `${companyName} has invited you. To join it, go back in the app, choose "Accept an invite" and enter the code from that invite.`
    : `Your invite from ${companyName} has run out. To join it, ask your supervisor to send the invite again.`;
}

function write(
  subject: string,
  code: string | null,
  ...paragraphs: string[]
): MailContent {
  const opening = code ? [`Your Dayhaul code is ${code}`] : [];
  return {subject, text: [...opening, ...paragraphs, NOT_YOU].join('\n\n')};
}
