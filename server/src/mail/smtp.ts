import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

/** Shorter than the app's own timeout, so that the user hears why no mail came. */
const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const {username, searchParams} = new URL(url);
  const transport = createTransport({
    url,
    // A password never goes unencrypted, unless the address says `requireTLS=false`.
    requireTLS: username !== '' && !searchParams.has('requireTLS'),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({...mail, from});
    },
  };
}
