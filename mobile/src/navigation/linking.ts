import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';
import { platform } from '../platform';
import { setDestination } from '../stores/destination';
import { useSession } from '../stores/session';
import { openRoutes, signedInRoutes, signedOutRoutes, tabRoutes, teamRoutes } from './routes';
import type { Route } from './routeTable';

const getPathsByName = (routes: Record<string, Route>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

const config = {
  screens: {
    ...getPathsByName({ ...signedOutRoutes, ...signedInRoutes, ...openRoutes }),
    Teams: '',
    Team: {
      path: 'teams/:teamId',
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Kitty: '', ...getPathsByName(tabRoutes) } },
        ...getPathsByName(teamRoutes),
      },
    },
  },
} as LinkingOptions<ParamListBase>['config'];

/** The screen at an address, on top of the start screen. One that needs a sign-in waits for it. */
export function getStateForPath(path: string): PartialState<NavigationState> {
  const isSignedIn = !!useSession.getState().session;
  const start = { name: isSignedIn ? 'Teams' : 'SignIn' };
  const target = getStateFromPath(path, config)?.routes.at(-1);
  if (!target || target.name === 'Teams' || target.name === 'SignIn') return { routes: [start] };

  const isReachable = target.name in openRoutes || target.name in signedOutRoutes !== isSignedIn;
  // This runs while the navigator renders, when no store may change.
  if (!isReachable && !isSignedIn) setTimeout(() => setDestination(path), 0);
  return { routes: isReachable ? [start, target] : [start] };
}

/** While `isUrlIgnored` returns true, every URL leads to the start screen. */
export const createLinking = (isUrlIgnored: () => boolean): LinkingOptions<ParamListBase> => ({
  prefixes: [platform().serverUrl, 'benchpot://'],
  config,
  getStateFromPath: path => getStateForPath(isUrlIgnored() ? '/' : path),
  // A link replaces what is open, so that one team's screens never end up inside another's.
  getActionFromState: () => undefined,
});
