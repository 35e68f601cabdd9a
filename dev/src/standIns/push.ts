import type { PushSender } from '@benchpot/backend/ports/pushSender';
import type { PushMessage } from '@benchpot/domain/contract/notices';
import { htmlEscape as html } from 'escape-goat';
import express, { Router } from 'express';
import { randomUUID } from 'node:crypto';
import type { StandInContext } from './context';
import { standInPage } from './page';

const MAX_LISTED_PUSHES = 100;

export interface RecordedPush extends PushMessage {
  deviceToken: string;
  sentAt: Date;
}

type EmitForm = Pick<RecordedPush, 'deviceToken' | 'title' | 'body' | 'path'>;

function renderPushPage(deviceTokens: string[], pushes: RecordedPush[]) {
  const forms = deviceTokens.map(
    deviceToken => html`<form class="card" method="post">
      <label>Device <input name="deviceToken" value="${deviceToken}" readonly></label>
      <label>Title <input name="title" value="Test push" required></label>
      <label>Body <input name="body" value="Sent from the push stand-in." required></label>
      <label>Path <input name="path" value="/account" required></label>
      <button class="main">Send a push</button></form>`,
  );
  const cards = pushes
    .slice(-MAX_LISTED_PUSHES)
    .reverse()
    .map(
      push =>
        html`<p class="card"><b>${push.title}</b><br>${push.body}<br><small>${push.teamName} · to ${push.deviceToken} · opens ${push.path}</small></p>`,
    );
  const noDevices = '<p class="card">No device yet. Turn on notifications behind the bell.</p>';
  return standInPage('Pushes', (forms.join('') || noDevices) + cards.join(''));
}

/** A push service that records every push, and queues it until `dev/app/push.ts` polls for it. */
export function createPushStandIn({ clock }: StandInContext) {
  const pushes: RecordedPush[] = [];
  const queuesByToken = new Map<string, PushMessage[]>();
  const faults = { deadTokens: new Set<string>(), failingTokens: new Set<string>() };

  function emitPush(deviceToken: string, message: PushMessage) {
    pushes.push({ ...message, deviceToken, sentAt: clock.now() });
    queuesByToken.set(deviceToken, [...(queuesByToken.get(deviceToken) ?? []), message]);
  }

  const adapter: PushSender = {
    send(deviceToken, message) {
      if (faults.deadTokens.has(deviceToken)) return Promise.resolve('dead');
      if (faults.failingTokens.has(deviceToken)) {
        return Promise.reject(new Error('deviceToken is listed in faults.failingTokens.'));
      }
      emitPush(deviceToken, message);
      return Promise.resolve('sent');
    },
  };

  const pages = Router()
    .get('/dev/push', (_request, response) => {
      response.send(renderPushPage([...queuesByToken.keys()], pushes));
    })
    .post('/dev/push', express.urlencoded(), (request, response) => {
      const { deviceToken, ...message } = request.body as EmitForm;
      emitPush(deviceToken, { ...message, id: randomUUID(), teamName: 'Benchpot' });
      response.redirect(303, '/dev/push');
    })
    .get('/dev/push/:deviceToken/messages', ({ params: { deviceToken } }, response) => {
      response.set('Cache-Control', 'no-store').json(queuesByToken.get(deviceToken) ?? []);
      queuesByToken.set(deviceToken, []);
    });

  const getPushesTo = (deviceToken: string) =>
    pushes.filter(push => push.deviceToken === deviceToken);
  return { adapter, pages, faults, emitPush, getPushesTo };
}
