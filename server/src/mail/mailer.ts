/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once a mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}
