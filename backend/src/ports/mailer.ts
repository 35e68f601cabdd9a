export interface Mail {
  /** One address, so a mail is never partly rejected. */
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects if a later attempt may succeed. A permanent rejection is logged instead. */
  send(mail: Mail): Promise<void>;
}
