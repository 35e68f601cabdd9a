import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { openTeam } from '../stores/team';
import { isRefusal } from './client';
import { usePatchSelector } from './optimistic';
import { getReadOptions } from './readOptions';
import { startEndpoints } from './startEndpoints';

/** Loads a team for its screens. Once it is refused, everything cached of it is dropped. */
export function useOpenTeam(teamId: string) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { data, error, refetch } = useQuery({
    ...getReadOptions(startEndpoints.getTeam, {}, teamId),
    select: usePatchSelector(startEndpoints.getTeam, teamId),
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
