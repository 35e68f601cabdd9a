import { premiumContract } from '@benchpot/domain/contract/premium';
import { withSystemRights } from '../../db/asSystem';
import type { MemberScope } from '../../db/scope';
import { conflict, invalid, Refusal } from '../../refusals';
import { applyPurchase, fetchPurchase } from '../../services/premium';
import { AfterCommit, handle, type InTransaction } from '../handler';
import type { World } from '../../runtime';

async function verifyPurchase({ purchaseVerifier, logger, clock }: World, purchaseToken: string) {
  if (!purchaseVerifier) throw conflict('billingNotConnected');
  const purchase = await fetchPurchase(purchaseVerifier, purchaseToken).catch((error: unknown) => {
    logger.warn({ err: error }, 'purchase verification failed');
    throw new Refusal(502, { code: 'storeUnreachable' });
  });
  if (!purchase) throw invalid('purchaseInvalid');
  if (purchase.premiumUntil <= clock.now()) throw invalid('purchaseExpired');
  return purchase;
}

export const premiumHandlers = [
  handle(premiumContract.getAvailability, ({ world }) => ({
    canVerifyPurchases: world.purchaseVerifier !== undefined,
  })),

  handle(
    premiumContract.submitPurchase,
    ({ world }, { purchaseToken }) =>
      new AfterCommit(async (inTransaction: InTransaction<MemberScope>) => {
        const purchase = await verifyPurchase(world, purchaseToken);
        return inTransaction(scope =>
          withSystemRights(scope, () => applyPurchase(scope, purchaseToken, purchase)),
        );
      }),
  ),
];
