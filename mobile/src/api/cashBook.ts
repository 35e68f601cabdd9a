import { cashBookContract, type CashBookFilter } from '@benchpot/domain/contract/cashBook';
import { usePagedRead, useRead } from './reads';
import { useWrite } from './writes';

export const useCashEntries = (filter: CashBookFilter) =>
  usePagedRead(cashBookContract.list, { filter });

export const useCashSummary = () => useRead(cashBookContract.getSummary, {});

export const useAddCashEntry = () => useWrite(cashBookContract.add);

export const useReverseCashEntry = () => useWrite(cashBookContract.reverse);
