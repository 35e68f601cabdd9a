import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { refetchStaleQueries } from '../api/cache';
import { TeamsScreen } from '../screens/teams/TeamsScreen';
import { setDestination, useDestination } from '../stores/destination';
import { useSession } from '../stores/session';
import { palette } from '../theme';
import { openPath, useRequestedPath } from './container';
import { createLazyScreens, createScreen } from './createScreens';
import { createLinking, getStateForPath } from './linking';
import { PRELOAD_DELAY_MS, preloadAllScreens } from './preloading';
import { openRoutes, signedInRoutes, signedOutRoutes } from './routes';
import { TeamNavigator } from './TeamNavigator';

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.paper } };
const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [...new Set([options?.title ?? 'Benchpot', 'Benchpot'])].join(' · '),
};

const openScreens = createLazyScreens(openRoutes);
const signedOutScreens = [...createLazyScreens(signedOutRoutes), ...openScreens];
const signedInScreens = [
  createScreen('Teams', <TeamsScreen />),
  ...createLazyScreens(signedInRoutes),
  { name: 'Team', component: TeamNavigator },
  ...openScreens,
];

/** @param ignoresLaunchUrl True after a sign-in or sign-out, when that URL is outdated. */
export function RootNavigator({ ignoresLaunchUrl }: { ignoresLaunchUrl: boolean }) {
  const client = useQueryClient();
  const isSignedIn = useSession(state => !!state.session);
  const destination = useDestination(state => state.path);
  const requestedPath = useRequestedPath(state => state.path);
  const container = useNavigationContainerRef<ParamListBase>();
  const [linking] = useState(() => ({
    ...createLinking(() => ignoresLaunchUrl && !container.isReady()),
    // React Navigation's default gives up after 150 ms, which drops the link on a slow phone.
    getInitialURL: () => Linking.getInitialURL(),
  }));
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => void preloadAllScreens(), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
      onStateChange={() => void refetchStaleQueries(client)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(isSignedIn ? signedInScreens : signedOutScreens).map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
