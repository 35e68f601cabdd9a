import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { setDestination, useDestination } from '../stores/destination';
import { useSession } from '../stores/session';
import { palette } from '../theme';
import { openPath, useRequestedPath } from './container';
import { preload, screensOf } from './lazyScreen';
import { createLinking, getStateForPath } from './linking';
import { openRoutes, signedInRoutes, signedOutRoutes, tabRoutes, teamRoutes } from './routes';
import { TeamNavigator } from './TeamNavigator';

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.paper } };
const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [...new Set([options?.title ?? 'Benchpot', 'Benchpot'])].join(' · '),
};

const openScreens = screensOf(openRoutes);
const signedOutScreens = [...screensOf(signedOutRoutes), ...openScreens];
const signedInScreens = [
  ...screensOf(signedInRoutes),
  { name: 'Team', component: TeamNavigator },
  ...openScreens,
];

const PRELOAD_AFTER_MS = 2500;

/** These screens are in the first chunk. Loading them before the first render avoids a skeleton. */
export const preloadStartScreens = () =>
  Promise.all([signedInRoutes.Teams, tabRoutes.Kitty].map(preload));

/** Once the first screen is up, the others are fetched so that each opens at once. */
function usePreloadedScreens() {
  useEffect(() => {
    const routes = Object.values({
      ...tabRoutes,
      ...teamRoutes,
      ...signedInRoutes,
      ...signedOutRoutes,
    });
    // A screen that cannot be fetched now says so when it is opened.
    const timer = setTimeout(() => void Promise.allSettled(routes.map(preload)), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** @param ignoresLaunchUrl True after a sign-in or sign-out, when that URL is outdated. */
export function RootNavigator({ ignoresLaunchUrl }: { ignoresLaunchUrl: boolean }) {
  const isSignedIn = useSession(state => !!state.session);
  const destination = useDestination(state => state.path);
  const requestedPath = useRequestedPath(state => state.path);
  const container = useNavigationContainerRef<ParamListBase>();
  const [linking] = useState(() => createLinking(() => ignoresLaunchUrl && !container.isReady()));
  const [isReady, setReady] = useState(false);
  usePreloadedScreens();

  useEffect(() => {
    if (!isSignedIn || !destination) return;
    setDestination(null);
    openPath(destination);
  }, [isSignedIn, destination]);

  useEffect(() => {
    if (!isReady || !requestedPath) return;
    useRequestedPath.setState({ path: null });
    container.resetRoot(getStateForPath(requestedPath));
  }, [container, isReady, requestedPath]);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(isSignedIn ? signedInScreens : signedOutScreens).map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
