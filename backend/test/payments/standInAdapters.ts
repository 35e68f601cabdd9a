import { createPaymentsStandIn, submitCheckout } from '@benchpot/dev/standIns/payments';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { AdapterContext } from '../../src/ports/adapters';
import { systemClock } from '../../src/ports/clock';

/** An operator's adapters module that hosts the stand-in provider on a port of its own. */
export default async function createAdapters({ publicUrl }: AdapterContext) {
  const app = express();
  const server = app.listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const ownUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const standIn = createPaymentsStandIn({ ownUrl, benchpotUrl: publicUrl, clock: systemClock });
  app.use(standIn.pages);
  return { paymentProvider: standIn.adapter };
}

export const completeCheckout = (url: string) => submitCheckout(url, 'succeeded');
