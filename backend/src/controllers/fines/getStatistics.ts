import { finesContract } from '@benchpot/domain/contract/fines';
import { getPeriodRange } from '@benchpot/domain/rules/fines';
import { getFineStatistics } from '../../services/fineStatistics';
import { handle } from '../handler';

export const getStatistics = handle(finesContract.getStatistics, async (scope, { period }) => {
  const range = getPeriodRange(period, scope.today, scope.team.seasonStart);
  return { ...(await getFineStatistics(scope, range)), range };
});
