import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app';
import { migrate } from './db/migrate';
import { runWorkerUntilAborted } from './jobs/worker';
import { createAppLinkRouter } from './routes/appLinks';
import { createWebAppRouter } from './routes/webApp';
import type { Runtime } from './runtime';
import { listenForChanges } from './services/liveUpdates';

// Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 100;

function logDisabledFeatures({ logger, paymentProvider, purchaseVerifier, pushSender }: Runtime) {
  if (!paymentProvider) logger.warn('No paymentProvider: payment links are off; transfers work.');
  if (!purchaseVerifier) logger.warn('No purchaseVerifier: premium purchases are off.');
  if (!pushSender) logger.warn('No pushSender: push is off; the inbox and e-mail work.');
}

/** The development server refuses a database that has this mark. */
async function markProductionDatabase({ pool }: Runtime) {
  await pool.query(
    'insert into production_use select now() where not exists (select from production_use)',
  );
}

/** Migrates, then serves the API and the web app and runs jobs. Returns the function that stops it. */
export async function startServer(runtime: Runtime, webDirectory: string) {
  const { settings, logger } = runtime;
  await migrate(runtime);
  await markProductionDatabase(runtime);
  logDisabledFeatures(runtime);

  const liveUpdates = await listenForChanges(runtime);
  const app = createApp(runtime, liveUpdates);
  app.use(createAppLinkRouter(settings), createWebAppRouter(webDirectory));
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  httpServer.on('request', (request, response) => void app(request, response));
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const shutdown = new AbortController();
  const jobsFinished = runWorkerUntilAborted(runtime, shutdown.signal);
  logger.info({ host: settings.HOST, port: settings.PORT }, `Serving ${settings.PUBLIC_URL}`);

  return async function stopServer() {
    shutdown.abort();
    const requestsFinished = once(httpServer.close(), 'close');
    // `close` ends only the connections that are idle at that moment.
    const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await Promise.all([requestsFinished, liveUpdates.stop(), jobsFinished]);
    clearInterval(idleCheck);
    await runtime.pool.end();
  };
}
