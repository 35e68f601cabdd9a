import { findFocusedRoute } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import { loadComponent } from '../components/ui/useLazyComponent';
import { getStateForPath } from './linking';
import { prefetchLinkedScreen } from './prefetching';
import { openRoutes, signedInRoutes, signedOutRoutes, tabRoutes, teamRoutes } from './routes';
import type { Route } from './routeTable';

// Once the first screen is up, the others are loaded so that each opens at once.
export const PRELOAD_DELAY_MS = 2500;

const routesByName: Record<string, Route> = {
  ...tabRoutes,
  ...teamRoutes,
  ...signedInRoutes,
  ...signedOutRoutes,
  ...openRoutes,
};

// A screen that cannot be loaded now says so when it is opened.
const preloadRoutes = (routes: Route[]) =>
  Promise.allSettled(routes.map(route => loadComponent(route.load)));

export const preloadAllScreens = () => preloadRoutes(Object.values(routesByName));

/** Requests the data of the screen at `path`, and resolves once its code has loaded. */
export async function preloadScreenAt(client: QueryClient, path: string) {
  const rootState = getStateForPath(path);
  prefetchLinkedScreen(client, rootState);
  const focusedRoute = findFocusedRoute(rootState);
  const route = focusedRoute && routesByName[focusedRoute.name];
  if (route) await preloadRoutes([route]);
}
