import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { handle } from '../handler';
import { deleteTeam, listDeletedTeams, restoreTeam } from './deletion';
import { getTeam, listTeams } from './reads';
import { getRestrictions } from './restrictions';
import { createTeam, listOptions, setBankDetails, updateSettings } from './settings';

export const teamsHandlers = [
  handle(teamsContract.list, listTeams),
  handle(teamsContract.get, getTeam),
  handle(teamsContract.listDeleted, listDeletedTeams),
  handle(teamsContract.restore, restoreTeam),
  handle(teamSettingsContract.listOptions, scope => listOptions(scope.language)),
  handle(teamSettingsContract.create, createTeam),
  handle(teamSettingsContract.getRestrictions, getRestrictions),
  handle(teamSettingsContract.update, updateSettings),
  handle(teamSettingsContract.setBankDetails, setBankDetails),
  handle(teamSettingsContract.delete, deleteTeam),
];
