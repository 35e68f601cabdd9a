import { startWorker } from '@benchpot/backend/jobs/worker';
import { createServer as createViteServer } from 'vite';
import { PASSWORD } from './src/apiClient';
import { createDatabaseIfMissing, findDatabaseUrl, runSql } from './src/databases';
import { getDemoEmail, seedDemo } from './src/demo';
import { startStack } from './src/stack';
import { devWebConfig } from './src/webConfig';

async function prepareDatabase() {
  const url = await findDatabaseUrl();
  await createDatabaseIfMissing(url);
  const [isMigrated] = await runSql(
    url,
    `select from pg_tables where tablename = 'production_use'`,
  );
  if (isMigrated && (await runSql(url, 'select from production_use')).length > 0) {
    throw new Error(
      'A production server has used this database, so no test logins go into it.\nSet DATABASE_URL to another one.',
    );
  }
  return url;
}

const databaseUrl = await prepareDatabase().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});

const { PORT = 3000, HOST, PUBLIC_URL } = process.env;
let isReady = false;
const stack = await startStack({
  databaseUrl,
  port: Number(PORT),
  host: HOST,
  publicUrl: PUBLIC_URL,
  isReady: () => isReady,
});

if ((await runSql(databaseUrl, 'select from users limit 1')).length === 0) {
  console.log('Seeding the demo team…');
  await seedDemo(stack);
}

const vite = await createViteServer({
  ...devWebConfig,
  server: { middlewareMode: true, hmr: { server: stack.httpServer } },
});
stack.app.use(vite.middlewares);
const worker = await startWorker(stack.runtime);
isReady = true;

console.log(`
Benchpot   ${stack.url}
Mailbox    ${stack.url}/dev/mailbox
Pushes     ${stack.url}/dev/push
App store  ${stack.url}/dev/store
Treasurer  ${getDemoEmail('Daan')}
Player     ${getDemoEmail('Sam')}
Password   ${PASSWORD}
`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void worker.stop().finally(() => process.exit()));
}
