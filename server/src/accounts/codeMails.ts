import type {InviteInput} from '@dayhaul/core';
import {digest} from '../digest';
import {ApiError} from '../http/errors';
import type {Mail} from '../mail/mailer';
import type {Services} from '../services';
import {CODE_MINUTES, INVITE_DAYS} from './codes';

type MailContent = Omit<Mail, 'to'>;

const NOT_YOU = 'If you did not expect this e-mail, you can ignore it.';
const HAS_ACCOUNT =
  'This address already has a Dayhaul account, and can have only one. Sign in with it, or choose "Forgot password" in the app.';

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
  {fullName, companyName}: {fullName: string; companyName: string},
): MailContent {
  return write(
    'Confirm your Dayhaul sign-up',
    code,
    code
      ? `Enter it in the app within ${CODE_MINUTES} minutes to create ${companyName}, with ${fullName} as its supervisor.`
      : HAS_ACCOUNT,
  );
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
      : HAS_ACCOUNT,
  );
}

export function resetMail(code: string | null): MailContent {
  return write(
    'Reset your Dayhaul password',
    code,
    code
      ? `Enter it in the app within ${CODE_MINUTES} minutes to choose a new password. That signs you out on every phone and removes your passkeys.`
      : 'Someone asked to reset the password for this address, but it has no Dayhaul account. Your company may have invited you under another address.',
  );
}

function write(
  subject: string,
  code: string | null,
  ...paragraphs: string[]
): MailContent {
  const opening = code ? [`Your Dayhaul code is ${code}`] : [];
  return {subject, text: [...opening, ...paragraphs, NOT_YOU].join('\n\n')};
}
