import { goalsContract } from '@benchpot/domain/contract/goals';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useGoal = (goalId: string) => useRead(goalsContract.get, { goalId });
export const useSaveGoal = (isNew: boolean) =>
  useWrite(isNew ? goalsContract.create : goalsContract.update);
export const useDeactivateGoal = () => useWrite(goalsContract.deactivate);
export const useReactivateGoal = () => useWrite(goalsContract.reactivate);
export const useCancelGoal = () => useWrite(goalsContract.cancel);
