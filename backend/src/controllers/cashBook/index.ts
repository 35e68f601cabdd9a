import { cashBookContract } from '@benchpot/domain/contract/cashBook';
import { addCashLine, reverseCashLine } from '../../services/money/cashBook';
import { handle } from '../handler';
import { getCashSummary } from './getCashSummary';
import { listCashEntries } from './listCashEntries';

export const cashBookHandlers = [
  listCashEntries,
  getCashSummary,
  handle(cashBookContract.add, addCashLine),
  handle(cashBookContract.reverse, async (scope, { entryId, reason }) => {
    await reverseCashLine(scope, entryId, reason);
    return {};
  }),
];
