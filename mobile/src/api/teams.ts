import { teamsContract } from '@benchpot/domain/contract/teams';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keyOf } from './cache';
import { useRead } from './reads';
import { useWrite } from './writes';

/** Reads my teams, and evicts the cached responses of every team that is no longer among them. */
export function useMyTeams() {
  const client = useQueryClient();
  const teams = useRead(teamsContract.list, {});
  const { data, dataUpdatedAt } = teams;

  useEffect(() => {
    if (!data) return;
    const [accountPrefix] = keyOf(teamsContract.list, undefined);
    const keptPrefixes = new Set<unknown>([accountPrefix, ...data.items.map(team => team.id)]);
    client.removeQueries({
      type: 'inactive',
      // A response that is newer than the list can belong to a team joined since.
      predicate: ({ queryKey, state }) =>
        !keptPrefixes.has(queryKey[0]) &&
        state.data !== undefined &&
        state.dataUpdatedAt < dataUpdatedAt,
    });
  }, [client, data, dataUpdatedAt]);

  return teams;
}

export const useDeletedTeams = () => useRead(teamsContract.listDeleted, {});

export const useRestoreTeam = () => useWrite(teamsContract.restore);
