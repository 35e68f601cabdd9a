import { finesContract } from '@benchpot/domain/contract/fines';
import { useWrite } from './writes';

export const useGiveFine = () => useWrite(finesContract.give);
