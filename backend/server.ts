import { fileURLToPath } from 'node:url';
import { loadAdapters } from './src/config/loadAdapters';
import { readSettings } from './src/config/settings';
import { systemClock } from './src/ports/clock';
import { createRuntime } from './src/runtime';
import { startServer } from './src/startServer';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer() {
  const settings = readSettings(process.env);
  const baseRuntime = createRuntime(settings, systemClock, {});
  const { logger } = baseRuntime;
  const adapters = await loadAdapters(settings.ADAPTERS_MODULE, {
    publicUrl: settings.PUBLIC_URL,
    logger,
  });
  const webDirectory = fileURLToPath(new URL('web', import.meta.url));
  const stopServer = await startServer({ ...baseRuntime, ...adapters }, webDirectory);

  const signal = await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ signal }, 'Finishing open requests and jobs');
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await stopServer();
}

try {
  await runServer();
  // An adapter may hold sockets or timers that keep the process alive.
  process.exit(0);
} catch (error) {
  console.error(error);
  process.exit(1);
}
