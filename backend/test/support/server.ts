import { startScratchServer, type ScratchServer } from '@benchpot/dev/scratchServer';
import { afterAll, afterEach, beforeAll } from 'vitest';

/** One server and database for a test file. Its clock is put right after each test. */
export function useServer(options?: Parameters<typeof startScratchServer>[0]) {
  const server = {} as ScratchServer;
  beforeAll(async () => void Object.assign(server, await startScratchServer(options)));
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
