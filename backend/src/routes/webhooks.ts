import express, { Router, type Request } from 'express';
import type { WebhookEvent, WebhookRequest } from '../ports/paymentLinkProvider';
import { invalid, notFound } from '../refusals';
import type { Runtime } from '../runtime';
import { enforceProviderTimeout } from '../services/payments/provider';
import { processWebhookEvent } from '../services/payments/webhooks';

export const PAYMENT_WEBHOOK_PATH = '/api/webhooks/payments';

export const parseRawBody = express.raw({ type: () => true, limit: '1mb' });

export const toWebhookRequest = (request: Request): WebhookRequest => ({
  body: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
  headers: Object.fromEntries(
    Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
  ),
});

export const createWebhookRouter = (runtime: Runtime) =>
  Router().post(PAYMENT_WEBHOOK_PATH, parseRawBody, async (request, response) => {
    const provider = runtime.paymentProvider;
    if (!provider) throw notFound();

    let event: WebhookEvent | null;
    try {
      event = await enforceProviderTimeout(provider.verifyWebhook(toWebhookRequest(request)));
      // An unsigned event can carry any text, and PostgreSQL accepts no NUL.
      if (event?.providerRef.includes('\0')) throw new RangeError('providerRef contains NUL.');
    } catch (error) {
      runtime.logger.warn({ reason: String(error) }, 'verifyWebhook failed');
      throw invalid('unreadableRequest');
    }
    if (event) await processWebhookEvent(runtime, provider, event);
    response.json({});
  });
