import { teamsContract } from '@benchpot/domain/contract/teams';
import { useRead } from './reads';

export const useMyTeams = () => useRead(teamsContract.list, {});
