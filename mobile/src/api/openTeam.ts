import { kittyContract } from '@benchpot/domain/contract/kitty';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { openTeam } from '../stores/team';
import { isRefusal } from './client';
import { readOptions } from './reads';

/** Loads a team for its screens. Once it is refused, everything cached of it is dropped. */
export function useOpenTeam(teamId: string) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { data, error, refetch } = useQuery(readOptions(teamsContract.get, {}, teamId));
  // The Kitty mounts only once the team has loaded; requesting both at once saves a round trip.
  useQuery({
    ...readOptions(kittyContract.get, {}, teamId),
    enabled: !data,
    notifyOnChangeProps: [],
  });
  const isGone = isRefusal(error, 'notFound');

  useEffect(() => {
    if (!isGone) return;
    for (const query of client.getQueryCache().findAll({ queryKey: [teamId] })) {
      query.setState({ data: undefined });
    }
  }, [client, isGone, teamId]);

  const team = useMemo(() => data && openTeam(data, t('common.formerMember')), [data, t]);
  return { data: isGone ? undefined : team, error, refetch, isGone };
}
