import type { PaymentLinkProvider } from './paymentLinkProvider';
import type { PurchaseVerifier } from './purchaseVerifier';
import type { PushSender } from './pushSender';

/** What an operator can plug in. Benchpot runs without any of them. */
export interface Adapters {
  paymentProvider?: PaymentLinkProvider;
  purchaseVerifier?: PurchaseVerifier;
  pushSender?: PushSender;
}
