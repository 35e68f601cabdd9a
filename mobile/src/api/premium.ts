import { premiumContract } from '@benchpot/domain/contract/premium';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { platform } from '../platform';
import type { PremiumBilling } from '../platform/premiumBilling';
import { useIsOffline } from '../stores/connection';
import { useTeam } from '../stores/team';
import { refreshAfterChange } from './cache';
import { ApiError, callApi } from './client';
import { useRead } from './reads';

export type BillingAction = 'purchase' | 'restore';

export const usePremiumAvailability = () => useRead(premiumContract.getAvailability, {});

/** For `PremiumBilling` adapters: has the server verify a store purchase and apply it to the team. */
export const submitPurchase = (teamId: string, purchaseToken: string) =>
  callApi(premiumContract.submitPurchase, { purchaseToken }, { teamId });

/** Resolves after the team has been refetched. */
export function useBillingAction(billing: PremiumBilling) {
  const client = useQueryClient();
  const teamId = useTeam().id;
  const isOffline = useIsOffline();
  return useMutation({
    async mutationFn(action: BillingAction) {
      if (isOffline) throw new ApiError('noConnection');
      return billing[action](teamId);
    },
    onSuccess: () => refreshAfterChange(client, teamId),
  });
}

/** True when the store reports a subscription for the team and the team has no premium. */
export function useHasUnappliedPurchase() {
  const team = useTeam();
  const { billing } = platform();
  const { data } = useQuery({
    queryKey: [team.id, 'billing-status'],
    queryFn: billing && team.isAdmin ? () => billing.status(team.id) : skipToken,
  });
  return !team.isPremium && !!data && 'premiumUntil' in data && data.premiumUntil !== null;
}
