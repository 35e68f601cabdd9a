import { finesContract } from '@benchpot/domain/contract/fines';
import type { StatisticsPeriod } from '@benchpot/domain/rules/fines';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useGiveFine = () => useWrite(finesContract.give);
export const useContestFine = () => useWrite(finesContract.contest);
export const useUpholdFine = () => useWrite(finesContract.uphold);

export const useFineCounts = () => useRead(finesContract.getCounts, {});
export const useFineStatistics = (period: StatisticsPeriod) =>
  useRead(finesContract.getStatistics, { period });

/** Most used first. Includes archived rules. */
export const useFineRules = () => useRead(finesContract.listRules, {});
export const useAddFineRule = () => useWrite(finesContract.addRule);
export const useAddFineRules = () => useWrite(finesContract.addRules);
export const useUpdateFineRule = () => useWrite(finesContract.updateRule);
