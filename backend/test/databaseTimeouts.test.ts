import { sql } from 'kysely';
import { once } from 'node:events';
import { connect as connectSocket, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { asSystem, asSystemInTeam } from '../src/db/asSystem';
import { migrate } from '../src/db/migrate';
import { runWorkerUntilAborted } from '../src/jobs/worker';
import { createRuntime } from '../src/runtime';
import { listenForChanges } from '../src/services/liveUpdates';
import { giveFine } from './fines/support';
import { useServer } from './support/server';

const DATABASE_TIMEOUT_MS = 500;
const TEST_OPTIONS = { timeout: 15_000 };

const server = useServer();

/** Starts a TCP proxy in front of the test database. */
async function startDatabaseProxy() {
  const { host, port } = new pg.Client(server.databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  const proxy = createServer(clientSocket => {
    const databaseSocket = connectSocket(target);
    sockets.push(clientSocket, databaseSocket);
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(server.databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    server: proxy,
    /** The open connections stay open and carry no more data. */
    stallConnections: () => sockets.forEach(socket => socket.unpipe()),
    closeConnections: () => sockets.forEach(socket => socket.destroy()),
  };
}

async function createProxiedRuntime() {
  const proxy = await startDatabaseProxy();
  const overrides = { DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS, LOG_LEVEL: 'silent' } as const;
  const runtime = createRuntime({ ...server.runtime.settings, ...overrides }, server.clock, {});
  onTestFinished(() => {
    proxy.server.close();
    proxy.closeConnections();
    return runtime.pool.end();
  });
  return { proxy, runtime };
}

test('an unanswered query fails and frees its pool connection', TEST_OPTIONS, async () => {
  const { proxy, runtime } = await createProxiedRuntime();
  const transaction = asSystem(runtime, ({ db }) => {
    proxy.stallConnections();
    return sql`select 1`.execute(db);
  });
  await expect(transaction).rejects.toThrow();
  await expect.poll(() => runtime.pool.totalCount).toBe(0);
});

test('a server that is cut off from the database loses its team lock', TEST_OPTIONS, async () => {
  const [ada] = await server.createTeam(['Ada']);
  const { proxy, runtime } = await createProxiedRuntime();
  const transaction = asSystemInTeam(runtime, ada.teamId, async () => proxy.stallConnections());
  await expect(transaction).rejects.toThrow();
  await expect(giveFine(ada, ada)).resolves.toBeDefined();
});

test('the worker replaces its stalled connections', TEST_OPTIONS, async () => {
  const { proxy, runtime } = await createProxiedRuntime();
  const controller = new AbortController();
  const workerRun = runWorkerUntilAborted(runtime, controller.signal);
  onTestFinished(() => {
    controller.abort();
    proxy.closeConnections();
    return workerRun;
  });
  async function signUpAndWaitForMail() {
    const { email } = await server.signUp('Ada');
    await expect.poll(() => server.mailbox.mailsTo(email), TEST_OPTIONS).not.toEqual([]);
  }
  await signUpAndWaitForMail();
  proxy.stallConnections();
  await signUpAndWaitForMail();
});

test('live updates reconnect after an unanswered connection attempt', TEST_OPTIONS, async () => {
  const { proxy, runtime } = await createProxiedRuntime();
  const liveUpdates = await listenForChanges(runtime);
  onTestFinished(() => {
    proxy.closeConnections();
    return liveUpdates.stop();
  });
  const watcher = { teamChanged: vi.fn(), end: vi.fn() };
  liveUpdates.watch('user', [], watcher, new AbortController().signal);
  proxy.server.once('connection', proxy.stallConnections);
  proxy.closeConnections();
  await expect.poll(() => watcher.end, TEST_OPTIONS).toHaveBeenCalled();
});

test("a migration waits beyond the timeout for another server's", TEST_OPTIONS, async () => {
  const { runtime } = await createProxiedRuntime();
  const lockHolder = await server.runtime.pool.connect();
  await lockHolder.query(`select pg_advisory_lock(hashtext('benchpot migrations'))`);
  setTimeout(() => lockHolder.release(true), DATABASE_TIMEOUT_MS * 2);
  await expect(migrate(runtime)).resolves.toBeUndefined();
});
