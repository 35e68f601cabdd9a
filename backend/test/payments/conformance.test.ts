import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { runConformanceChecks } from '../../conformance/checks';
import { startWebhookReceiver } from '../../conformance/webhookReceiver';
import type { PaymentLinkProvider } from '../../src/ports/paymentLinkProvider';
import createAdapters, { completeCheckout } from './standInAdapters';

async function listFailedChecks(
  createOverrides: (standIn: PaymentLinkProvider) => Partial<PaymentLinkProvider>,
) {
  const receiver = await startWebhookReceiver(0);
  onTestFinished(receiver.stop);
  const publicUrl = receiver.url;
  const { paymentProvider } = await createAdapters({ publicUrl, logger: pino() });
  const provider = { ...paymentProvider, ...createOverrides(paymentProvider) };
  const options = {
    provider,
    account: 'acct_test',
    currency: 'EUR',
    publicUrl,
    receiver,
    completeCheckout,
  };
  const failedChecks: string[] = [];
  for await (const { name, failure } of runConformanceChecks(options)) {
    if (failure) failedChecks.push(name);
  }
  return failedChecks;
}

test('the stand-in passes the conformance suite through the documented command', async () => {
  const modulePath = fileURLToPath(new URL('standInAdapters.ts', import.meta.url));
  const options = ['--account', 'acct_test', '--port', '0'];
  const { stdout } = await promisify(execFile)('npm', [
    'run',
    'test:provider',
    '--',
    modulePath,
    ...options,
  ]);
  expect(stdout).toContain('All checks passed.');
});

test('the suite fails an adapter that does not verify signatures', async () => {
  const failedChecks = await listFailedChecks(() => ({
    verifyWebhook: async ({ body }) => ({
      providerRef: JSON.parse(body.toString()).providerRef,
      outcome: 'succeeded',
    }),
  }));
  expect(failedChecks).toEqual([
    'verifyWebhook returns no outcome for a modified body',
    'verifyWebhook returns no outcome without the signature headers',
  ]);
});

test('the suite fails an adapter that ignores the idempotency key', async () => {
  const failedChecks = await listFailedChecks(standIn => ({
    createLink: (chargeIds, amountCents, currency, options) =>
      standIn.createLink(chargeIds, amountCents, currency, {
        ...options,
        idempotencyKey: randomUUID(),
      }),
  }));
  expect(failedChecks).toEqual(['createLink returns the same link for the same idempotencyKey']);
});
