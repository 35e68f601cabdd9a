import { findFocusedRoute } from '@react-navigation/native';
import { loadComponent } from '../components/ui/useLazyComponent';
import { getStateForPath } from './linking';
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

export async function preloadScreenAt(path: string) {
  const focusedRoute = findFocusedRoute(getStateForPath(path));
  const route = focusedRoute && routesByName[focusedRoute.name];
  if (route) await preloadRoutes([route]);
}
