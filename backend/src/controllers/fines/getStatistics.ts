import { finesContract } from '@benchpot/domain/contract/fines';
import { getPeriodRange } from '@benchpot/domain/rules/fines';
import { getFineRanking, listMonthTotals, listRuleTotals } from '../../services/fineStatistics';
import { handle } from '../handler';

export const getStatistics = handle(finesContract.getStatistics, async (scope, { period }) => {
  const range = getPeriodRange(period, scope.today, scope.team.seasonStart);
  return {
    ...(await getFineRanking(scope, range)),
    range,
    rules: await listRuleTotals(scope, range),
    months: await listMonthTotals(scope, range),
  };
});
