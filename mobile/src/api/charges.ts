import { chargesContract } from '@benchpot/domain/contract/charges';
import type { Sent } from './client';
import { usePagedRead } from './reads';

export type ChargeFilter = Sent<typeof chargesContract.list>;

export const useCharges = (filter: ChargeFilter) => usePagedRead(chargesContract.list, filter);
