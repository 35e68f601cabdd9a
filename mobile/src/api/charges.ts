import { chargesContract } from '@benchpot/domain/contract/charges';
import type { Sent } from './client';
import { usePagedRead } from './reads';
import { useWrite } from './writes';

export type ChargeFilter = Sent<typeof chargesContract.list>;

export const useCharges = (filter: ChargeFilter) => usePagedRead(chargesContract.list, filter);

export const useVoidCharge = () => useWrite(chargesContract.void);

export const useCorrectCharge = () => useWrite(chargesContract.correct);

export const usePayShareDirectly = () => useWrite(chargesContract.payDirectly);
