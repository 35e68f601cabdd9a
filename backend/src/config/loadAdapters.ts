import { pathToFileURL } from 'node:url';
import type { AdapterContext, Adapters, CreateAdapters } from '../ports/adapters';

/** Imports the operator's module. `modulePath` is relative to the working directory. */
export async function loadAdapters(
  modulePath: string | undefined,
  context: AdapterContext,
): Promise<Adapters> {
  if (!modulePath) return {};
  const exports = (await import(pathToFileURL(modulePath).href)) as { default?: CreateAdapters };
  if (typeof exports.default !== 'function') {
    throw new TypeError(
      `The default export of ADAPTERS_MODULE (${modulePath}) must be a function.`,
    );
  }
  const { paymentProvider, purchaseVerifier, pushSender } = await exports.default(context);
  return { paymentProvider, purchaseVerifier, pushSender };
}
