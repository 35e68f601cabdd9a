import type { Logger } from 'pino';
import type { PaymentLinkProvider } from './paymentLinkProvider';
import type { PurchaseVerifier } from './purchaseVerifier';
import type { PushSender } from './pushSender';

/** What an operator can plug in. Benchpot runs without any of them. */
export interface Adapters {
  paymentProvider?: PaymentLinkProvider;
  purchaseVerifier?: PurchaseVerifier;
  pushSender?: PushSender;
}

export interface AdapterContext {
  publicUrl: string;
  logger: Logger;
}

/** The default export of the module that `ADAPTERS_MODULE` names. */
export type CreateAdapters = (context: AdapterContext) => Adapters | Promise<Adapters>;
