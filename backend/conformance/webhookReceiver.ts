import express from 'express';
import { EventEmitter, on, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { WebhookRequest } from '../src/ports/paymentLinkProvider';
import { parseRawBody, PAYMENT_WEBHOOK_PATH, toWebhookRequest } from '../src/routes/webhooks';

/** Receives webhooks on the loopback interface, at the same path as the server. */
export async function startWebhookReceiver(port: number) {
  const emitter = new EventEmitter();
  const server = express()
    .post(PAYMENT_WEBHOOK_PATH, parseRawBody, (request, response) => {
      emitter.emit('webhook', toWebhookRequest(request));
      response.json({});
    })
    .get('/{*returnPath}', (_request, response) => {
      response.type('text').send('The conformance suite prints its results in the terminal.');
    })
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Buffers webhooks from this call on. Iteration rejects after `timeoutMs`. */
    subscribe: (timeoutMs: number) =>
      on(emitter, 'webhook', { signal: AbortSignal.timeout(timeoutMs) }) as AsyncIterable<
        [WebhookRequest]
      >,
    stop: () => server.close().closeAllConnections(),
  };
}

export type WebhookReceiver = Awaited<ReturnType<typeof startWebhookReceiver>>;
