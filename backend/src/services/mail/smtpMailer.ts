import { createTransport, type NodemailerError } from 'nodemailer';
import type { Logger } from 'pino';
import type { Settings } from '../../config/settings';
import type { Mailer } from '../../ports/mailer';

// Nodemailer's defaults (2 and 10 minutes) would let one stalled server block the job queue.
const DEFAULT_TIMEOUT_MS = 20_000;
const TIMEOUT_OPTIONS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout'];

/** A refused login or sender does not count: the operator can correct it before the next attempt. */
const isPermanentRejection = ({ permanent, command }: NodemailerError) =>
  permanent === true && (command === 'RCPT TO' || command === 'DATA');

export function createSmtpMailer(
  { SMTP_URL, MAIL_FROM }: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
  logger: Logger,
): Mailer {
  const url = new URL(SMTP_URL);
  let totalTimeoutMs = 0;
  for (const option of TIMEOUT_OPTIONS) {
    const timeoutMs = Number(url.searchParams.get(option)) || DEFAULT_TIMEOUT_MS;
    url.searchParams.set(option, String(timeoutMs));
    totalTimeoutMs += timeoutMs;
  }
  // Without requireTLS, Nodemailer sends the password in clear text to a server that lacks STARTTLS.
  if (url.password) url.searchParams.set('requireTLS', 'true');

  const transport = createTransport(url.href, { from: MAIL_FROM });
  return {
    async send(mail) {
      try {
        // Every received byte restarts socketTimeout, so only the signal ends a trickling reply.
        await transport.sendMail({ ...mail, signal: AbortSignal.timeout(totalTimeoutMs) });
      } catch (error) {
        const smtpError = error as NodemailerError;
        if (!isPermanentRejection(smtpError)) throw error;
        const { command, response } = smtpError;
        logger.error({ command, response }, 'mail rejected permanently; it is not retried');
      }
    },
  };
}
