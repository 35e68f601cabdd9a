import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { prefetchTeam } from '../api/prefetch';
import { useIsWide } from '../theme/layout';
import { prefetchLinkedScreen, prefetchScreens } from './prefetching';
import { PRELOAD_DELAY_MS } from './preloading';
import { tabRoutes } from './routes';

// The duty forms show a skeleton until they have the duty types.
const PREFETCHED_ROUTES = [...Object.keys(tabRoutes), 'DutyTypes'].map(name => ({ name }));

/**
 * Requests the first screen's data together with the team. After a delay it requests that of the
 * other tabs, so that they open without a skeleton, and offline.
 */
export function useTeamPrefetch(teamId: string) {
  const client = useQueryClient();
  const rootNavigation = useNavigation();
  const isWide = useIsWide();

  useEffect(() => {
    prefetchTeam(client, teamId);
    const rootState = rootNavigation.getState();
    if (rootState) prefetchLinkedScreen(client, rootState);
    const timer = setTimeout(
      () => prefetchScreens(client, teamId, PREFETCHED_ROUTES),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [client, rootNavigation, teamId]);

  useEffect(() => {
    // A wide Kitty shows the calendar's next event.
    if (isWide) prefetchScreens(client, teamId, [{ name: 'Calendar' }]);
  }, [client, isWide, teamId]);
}
