import { ledgerContract, type LedgerFilter } from '@benchpot/domain/contract/ledger';
import type { Sent } from './client';
import { usePagedRead, useRead } from './reads';

export const useLedger = (memberId: string, filter: LedgerFilter) =>
  usePagedRead(ledgerContract.list, { memberId, filter });

export const usePayableCharges = (memberId: string) =>
  useRead(ledgerContract.getPayableCharges, { memberId });

export const useChargeDetail = (chargeId: string) =>
  useRead(ledgerContract.getCharge, { chargeId });

export const useBreakdown = (filter: Sent<typeof ledgerContract.getBreakdown>) =>
  usePagedRead(ledgerContract.getBreakdown, filter);

export const useActivity = () => usePagedRead(ledgerContract.listActivity, {});
