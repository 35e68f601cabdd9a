import { enforceTimeout } from '../../support/timeout';
import { defineQueue } from '../queue';

const PROVIDER_TIMEOUT_MS = 8000;
export const LINK_LIFETIME_HOURS = 24;

/** Cancels a link at the provider after its payment was closed on this side. */
export const cancelLinkQueue = defineQueue<{ providerRef: string }>('cancel_payment_link');

export const enforceProviderTimeout = <Result>(providerCall: Promise<Result>) =>
  enforceTimeout(providerCall, PROVIDER_TIMEOUT_MS, 'paymentProvider');
