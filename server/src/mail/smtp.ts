import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer';

/** Shorter than the app's own timeout, so that the user hears why no mail came. */
const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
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
