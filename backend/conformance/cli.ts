import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { loadAdapters } from '../src/config/loadAdapters';
import { runConformanceChecks, type ConformanceOptions } from './checks';
import { startWebhookReceiver } from './webhookReceiver';

const USAGE =
  'Usage: npm run test:provider -- <adapters module> --account <test account> ' +
  '[--currency EUR] [--port 3000] [--public-url <url>]';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(2);
}

const promptForCheckout = (url: string) =>
  console.log(`\nPay this link in test mode within 5 minutes:\n${url}\n`);

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    account: { type: 'string' },
    currency: { type: 'string', default: 'EUR' },
    port: { type: 'string', default: '3000' },
    'public-url': { type: 'string' },
  },
});
const [modulePath] = positionals;
const { account, currency } = values;
if (!modulePath || !account) exitWithError(USAGE);

const receiver = await startWebhookReceiver(Number(values.port));
const publicUrl = values['public-url'] ?? receiver.url;
const logger = pino({ level: 'warn' });
const { paymentProvider: provider } = await loadAdapters(modulePath, { publicUrl, logger });
if (!provider) exitWithError(`${modulePath} returned no paymentProvider.`);

const { completeCheckout = promptForCheckout } = (await import(
  pathToFileURL(modulePath).href
)) as Partial<Pick<ConformanceOptions, 'completeCheckout'>>;

const options = { provider, account, currency, publicUrl, receiver, completeCheckout };
let failureCount = 0;
for await (const { name, failure } of runConformanceChecks(options)) {
  console.log(failure ? `FAIL ${name}\n     ${failure}` : `ok   ${name}`);
  if (failure) failureCount++;
}
console.log(failureCount === 0 ? '\nAll checks passed.' : `\nFailed checks: ${failureCount}.`);
// An adapter may keep connections open.
process.exit(failureCount === 0 ? 0 : 1);
