import { systemClock } from '@benchpot/backend/ports/clock';
import type { PushMessage } from '@benchpot/domain/contract/notices';
import express, { type ErrorRequestHandler } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { startMailbox } from '../standIns/mailbox';
import { createPaymentsStandIn } from '../standIns/payments';
import { LINKS_PATH } from '../standIns/paymentsProtocol';
import { createPushStandIn } from '../standIns/push';
import { createStoreStandIn } from '../standIns/store';

// Express would also print the error, and undeliverable webhooks are routine in the fault test.
const sendErrorToCaller: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(502).type('text').send(String(error));
};

/** Hosts the stand-ins as external services, for a production server at `benchpotUrl`. */
export async function startStandInHost(benchpotUrl: string) {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const context = { ownUrl: url, benchpotUrl, clock: systemClock };
  const mailbox = await startMailbox();
  const store = createStoreStandIn(context);
  const push = createPushStandIn(context);
  const faults = { mode: 'none' as 'none' | 'fail' | 'hang' };

  app.use([LINKS_PATH, '/pushes'], (_request, response, next) => {
    if (faults.mode === 'none') next();
    if (faults.mode === 'fail') response.sendStatus(500);
  });
  app.use(createPaymentsStandIn(context).pages);
  app.post('/pushes', express.json(), async (request, response) => {
    const { deviceToken, message } = request.body as { deviceToken: string; message: PushMessage };
    response.json(await push.adapter.send(deviceToken, message));
  });
  app.post('/purchases', express.json(), async (request, response) => {
    const { purchaseToken } = request.body as { purchaseToken: string };
    response.json(await store.adapter.verify(purchaseToken));
  });
  app.use(sendErrorToCaller);

  async function stop() {
    httpServer.close().closeAllConnections();
    await mailbox.stop();
  }
  return { url, mailbox, store, push, faults, stop };
}
