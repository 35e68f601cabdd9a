import { roundsContract, type RoundStatus } from '@benchpot/domain/contract/rounds';
import { usePagedRead, useRead } from './reads';
import { useWrite } from './writes';

export const useRounds = (status?: RoundStatus) => usePagedRead(roundsContract.list, { status });
export const useRound = (roundId: string) => useRead(roundsContract.get, { roundId });
export const useCreateRound = () => useWrite(roundsContract.create);
export const useUpdateRound = () => useWrite(roundsContract.update);
export const useAddRoundMembers = () => useWrite(roundsContract.addMembers);
export const useExcuseRoundMember = () => useWrite(roundsContract.excuseMember);
export const useCloseRound = () => useWrite(roundsContract.close);
export const useReopenRound = () => useWrite(roundsContract.reopen);
export const useCancelRound = () => useWrite(roundsContract.cancel);
