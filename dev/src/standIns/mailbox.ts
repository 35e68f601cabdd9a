import { htmlEscape as html } from 'escape-goat';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { standInPage } from './page';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: string[];
}

function createMailboxRouter(mails: ReceivedMail[]) {
  return Router()
    .get('/dev/mailbox', (_request, response) => {
      const cards = mails.map(
        (mail, index) =>
          html`<a class="card" href="/dev/mailbox/${index}"><b>${mail.subject}</b><br><small>To ${mail.to}</small></a>`,
      );
      response.send(
        standInPage('Mailbox', cards.reverse().join('') || '<p class="card">No mail yet.</p>'),
      );
    })
    .get('/dev/mailbox/:index', (request, response) => {
      const mail = mails[Number(request.params.index)];
      if (!mail) return response.redirect('/dev/mailbox');
      const document = mail.html.replace('<head>', '<head><base target="_top">');
      response.send(
        standInPage(
          mail.subject,
          html`<small>To ${mail.to} · <a href="/dev/mailbox">All mail</a></small><iframe title="Mail" srcdoc="${document}"></iframe>`,
        ),
      );
    });
}

/** A real SMTP server on this machine that keeps what it is sent, with a page to read it. */
export async function startMailbox() {
  const mails: ReceivedMail[] = [];
  const faults = { refuse: false, hang: false };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(mail => {
        if (faults.hang) return;
        if (faults.refuse) return done(new Error('Mailbox is refusing mail'));
        mails.push({
          to: session.envelope.rcptTo.map(({ address }) => address).join(),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          headers: mail.headerLines.map(({ line }) => line),
        });
        done();
      }, done);
    },
  });
  smtp.on('error', error => console.warn(`Mailbox: ${error.message}`));
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    faults,
    mailsTo: (address: string) => mails.filter(mail => mail.to === address),
    pages: createMailboxRouter(mails),
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
