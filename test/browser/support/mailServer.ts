import {once} from 'node:events';
import {expect} from '@playwright/test';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createMailbox} from '../../../server/test/support';

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;

/** A real SMTP server on this machine, which keeps what it receives. */
export async function startMailServer(smtpOptions = {}) {
  const mailbox = createMailbox();
  const refused = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, done) =>
      done(refused.delete(address) ? new Error('Mailbox unavailable') : null),
    onData(stream, {envelope}, done) {
      simpleParser(stream)
        .then(({subject, text}) =>
          mailbox.send({to: envelope.rcptTo[0].address, subject, text}),
        )
        .then(() => done(), done);
    },
    ...smtpOptions,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const read = new Set();
  const newestTo = (email: string) =>
    mailbox.mails.findLast(mail => mail.to === email);

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    to: (email: string) => mailbox.mails.filter(mail => mail.to === email),
    /** Waits for a mail to this address that has not been read yet, and gives its code. */
    async codeFor(email: string) {
      await expect
        .poll(
          () => newestTo(email) && !read.has(newestTo(email)),
          `a new mail to ${email}`,
        )
        .toBe(true);
      read.add(newestTo(email));
      return mailbox.codeFor(email);
    },
    refuseNextTo: (email: string) => refused.add(email),
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
