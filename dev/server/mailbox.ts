import type {Mail, Mailer} from '../../server/src';

export interface Mailbox extends Mailer {
  mails: Mail[];
  /** The code in the newest mail to an address. Throws if that mail holds none. */
  codeFor(email: string): string;
}

export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    mails,
    async send(mail) {
      mails.push(mail);
    },
    codeFor(email) {
      const code = mails
        .findLast(mail => mail.to === email)
        ?.text.match(/\b\d{6}\b/);
      if (!code) {
        throw new Error(`No code was mailed to ${email}`);
      }
      return code[0];
    },
  };
}
