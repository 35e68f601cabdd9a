import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { useWrite } from './writes';

export const useRecordPayment = () => useWrite(bookkeepingContract.recordPayment);

export const useReversePayment = () => useWrite(bookkeepingContract.reversePayment);

export const usePayWithCredit = () => useWrite(bookkeepingContract.payWithCredit);

export const usePayBack = () => useWrite(bookkeepingContract.payBack);
