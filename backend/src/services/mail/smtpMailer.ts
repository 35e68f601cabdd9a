import { createTransport } from 'nodemailer';
import type { Settings } from '../../config/settings';
import type { Mailer } from '../../ports/mailer';

// Nodemailer's defaults (2 and 10 minutes) would let one stalled server block the job queue.
const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  // Without requireTLS, Nodemailer sends the password in clear text to a server that lacks STARTTLS.
  if (url.password) url.searchParams.set('requireTLS', 'true');

  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
