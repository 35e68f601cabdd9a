import type { PaymentOutcome } from '../../ports/paymentLinkProvider';
import type { Timestamp } from './columns';

export interface PaymentsTables {
  paymentReturns: {
    tokenHash: Buffer;
    teamId: string;
    paymentId: string;
    isFromStatement: boolean;
  };
  earlyWebhooks: { providerRef: string; outcome: PaymentOutcome; receivedAt: Timestamp };
  statementLinks: { teamId: string; memberId: string; token: string; createdAt: Timestamp };
}
