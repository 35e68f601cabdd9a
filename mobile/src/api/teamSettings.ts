import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { useRead } from './reads';
import { useWrite } from './writes';

export const useTeamOptions = () => useRead(teamSettingsContract.listOptions, {});
export const useTeamRestrictions = () => useRead(teamSettingsContract.getRestrictions, {});

export const useCreateTeam = () => useWrite(teamSettingsContract.create);
export const useUpdateTeam = () => useWrite(teamSettingsContract.update);
export const useSetBankDetails = () => useWrite(teamSettingsContract.setBankDetails);
export const useDeleteTeam = () => useWrite(teamSettingsContract.delete);

export const useToggleTeamSetting = () =>
  useWrite(teamSettingsContract.update, {
    optimistic: (changes, patch) => patch(teamsContract.get, team => ({ ...team, ...changes })),
  });
