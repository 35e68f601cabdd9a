import { startMailbox } from '@benchpot/dev/standIns/mailbox';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { pino } from 'pino';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../src/services/mail/smtpMailer';

const MAIL = { to: 'ben@example.org', subject: 'Fine', text: 'Late', html: '<p>Late</p>' };
const SHORT_TIMEOUTS = 'connectionTimeout=500&greetingTimeout=500&socketTimeout=500';

function sendMail(smtpUrl: string, mail = MAIL, logger = pino({ level: 'silent' })) {
  const settings = { SMTP_URL: smtpUrl, MAIL_FROM: 'Benchpot <kitty@example.org>' };
  return createSmtpMailer(settings, logger).send(mail);
}

/** Listens until the test ends, and returns the host with its port. */
async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function startSmtpServer(options: SMTPServerOptions) {
  const { server } = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...options,
  });
  return listenOnLoopback(server);
}

function startRejectingServer(command: string, responseCode: number) {
  const getError = (receivedCommand: string) =>
    receivedCommand === command ? Object.assign(new Error('Rejected'), { responseCode }) : null;
  return startSmtpServer({
    onMailFrom: (_address, _session, callback) => callback(getError('MAIL FROM')),
    onRcptTo: (_address, _session, callback) => callback(getError('RCPT TO')),
    onData: (stream, _session, callback) =>
      stream.resume().on('end', () => callback(getError('DATA'))),
  });
}

describe('rejections', () => {
  test.each(['RCPT TO', 'DATA'])('a 550 reply to %s is logged, not retried', async command => {
    const logger = pino({ level: 'silent' });
    const logError = vi.spyOn(logger, 'error');
    await sendMail(`smtp://${await startRejectingServer(command, 550)}`, MAIL, logger);
    expect(logError).toHaveBeenCalledWith({ command, response: '550 Rejected' }, expect.anything());
  });

  test.each([
    [451, 'RCPT TO'],
    [451, 'DATA'],
    [550, 'MAIL FROM'],
  ])('a %i reply to %s fails, so that the queue retries', async (responseCode, command) => {
    const host = await startRejectingServer(command, responseCode);
    await expect(sendMail(`smtp://${host}`)).rejects.toMatchObject({ responseCode, command });
  });
});

describe('connection', () => {
  test('a password is not sent to a server without STARTTLS', async () => {
    const onAuth = vi.fn();
    const host = await startSmtpServer({ allowInsecureAuth: true, onAuth });
    await expect(sendMail(`smtp://user:secret@${host}`)).rejects.toMatchObject({ code: 'ETLS' });
    expect(onAuth).not.toHaveBeenCalled();
  });

  test('a silent server times out', async () => {
    const host = await listenOnLoopback(createServer(socket => socket.resume()));
    await expect(sendMail(`smtp://${host}?${SHORT_TIMEOUTS}`)).rejects.toMatchObject({
      code: 'ETIMEDOUT',
    });
  });

  test('a reply that trickles without end is aborted', async () => {
    const tricklingServer = createServer(socket => {
      socket.resume().write('220 Ready\r\n');
      const timer = setInterval(() => socket.write('250-More\r\n'), 20);
      const stopTrickling = () => clearInterval(timer);
      socket.on('end', stopTrickling).on('error', stopTrickling);
    });
    const host = await listenOnLoopback(tricklingServer);
    await expect(sendMail(`smtp://${host}?${SHORT_TIMEOUTS}`)).rejects.toMatchObject({
      code: 'EABORT',
    });
  });
});

describe('content', () => {
  async function receiveMail(overrides: Partial<typeof MAIL>) {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.stop);
    await sendMail(mailbox.smtpUrl, { ...MAIL, ...overrides });
    return mailbox.mails[0];
  }

  test('a line break in the subject adds no header', async () => {
    expect(await receiveMail({ subject: 'Łódź\r\nBcc: eve@example.org' })).toMatchObject({
      to: MAIL.to,
      subject: 'Łódź Bcc: eve@example.org',
    });
  });

  test('a lone dot and a line over the SMTP limit arrive unchanged', async () => {
    const text = `First\n.\n${'é'.repeat(2000)}`;
    expect(await receiveMail({ text })).toMatchObject({ text });
  });
});
