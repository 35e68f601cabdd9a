import { teamsContract } from '@benchpot/domain/contract/teams';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useMyTeams = () => useRead(teamsContract.list, {});

export const useDeletedTeams = () => useRead(teamsContract.listDeleted, {});

export const useRestoreTeam = () => useWrite(teamsContract.restore);
