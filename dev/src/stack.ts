import { createApp } from '@benchpot/backend/app';
import { readSettings } from '@benchpot/backend/config/settings';
import { migrate } from '@benchpot/backend/db/migrate';
import { createRuntime, type Runtime } from '@benchpot/backend/runtime';
import { listenForChanges } from '@benchpot/backend/services/liveUpdates';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createMovableClock } from './standIns/clock';
import { startMailbox } from './standIns/mailbox';
import { createPaymentsStandIn, DEFAULT_PROVIDER_ACCOUNT_SQL } from './standIns/payments';
import { createPushStandIn } from './standIns/push';
import { createStoreStandIn } from './standIns/store';

export interface StackOptions {
  databaseUrl: string;
  port?: number;
  host?: string;
  publicUrl?: string;
  /** Runs as an operator's server does before any adapter is plugged in. */
  withoutAdapters?: boolean;
  /** The health check answers 503 while this returns false. */
  isReady?: () => boolean;
}

function sendUnavailable(_request: IncomingMessage, response: ServerResponse) {
  response.writeHead(503).end('Benchpot is starting.');
}

/** The real server with the stand-ins handed in. Development and the tests both run on this. */
export async function startStack({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  publicUrl,
  withoutAdapters,
  isReady = () => true,
}: StackOptions) {
  const httpServer = createServer({ keepAliveTimeout: 120_000 }, sendUnavailable).listen(
    port,
    host,
  );
  await once(httpServer, 'listening');
  const url = publicUrl ?? `http://localhost:${(httpServer.address() as AddressInfo).port}`;

  const clock = createMovableClock();
  const context = { ownUrl: url, benchpotUrl: url, clock };
  const mailbox = await startMailbox();
  const payments = createPaymentsStandIn(context);
  const store = createStoreStandIn(context);
  const push = createPushStandIn(context);

  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    TRUSTED_PROXIES: process.env.TRUSTED_PROXIES,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Benchpot <hello@benchpot.test>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  });
  const adapters = {
    paymentProvider: payments.adapter,
    purchaseVerifier: store.adapter,
    pushSender: push.adapter,
  };
  const runtime: Runtime = {
    ...createRuntime(settings, clock, withoutAdapters ? {} : adapters),
    parserExecArgv: ['--import', 'tsx'],
  };
  await migrate(runtime);
  if (runtime.paymentProvider) await runtime.pool.query(DEFAULT_PROVIDER_ACCOUNT_SQL);
  const live = await listenForChanges(runtime);
  const app = createApp(runtime, live).use(mailbox.pages, payments.pages, store.pages, push.pages);
  httpServer.off('request', sendUnavailable).on('request', (request, response) => {
    if (request.url === '/api/health' && !isReady()) sendUnavailable(request, response);
    else void app(request, response);
  });

  async function stop() {
    await live.stop();
    httpServer.close().closeAllConnections();
    await Promise.all([mailbox.stop(), runtime.pool.end()]);
  }
  return { url, app, httpServer, runtime, clock, mailbox, payments, store, push, stop };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
