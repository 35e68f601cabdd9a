import { findFocusedRoute, type InitialState } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import type { ScreenRoute } from '../api/screenReads';

/** Requests the data of each screen in `routes`, unless it is cached. */
export function prefetchScreens(client: QueryClient, teamId: string, routes: ScreenRoute[]) {
  // The import is dynamic because the requests need the contract, which is not loaded at startup.
  import('../api/fetchScreenReads')
    .then(({ fetchScreenReads }) => fetchScreenReads(client, teamId, routes))
    .catch((error: unknown) => {
      console.warn('Prefetch failed; each screen fetches its data when it is opened.', error);
    });
}

/** A team's screen mounts only once the team has loaded; this requests its data meanwhile. */
export function prefetchLinkedScreen(client: QueryClient, rootState: InitialState) {
  const { teamId } = (rootState.routes.at(-1)?.params ?? {}) as { teamId?: string };
  const route = findFocusedRoute(rootState);
  const isStartScreen = route?.name === 'Team' || route?.name === 'Kitty';
  if (teamId && route && !isStartScreen) prefetchScreens(client, teamId, [route]);
}
