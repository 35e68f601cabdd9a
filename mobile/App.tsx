import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { createCache, type QueryCacheHandle } from './src/api/cache';
import { Background } from './src/Background';
import { Toasts } from './src/components/ui/Toasts';
import { showFailure } from './src/feedback/toasts';
import { translator } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { restoreState, type RestoredState } from './src/restoreState';
import { useSession } from './src/stores/session';

interface UserRootProps {
  userId: string | undefined;
  /** Absent after a sign-in or sign-out. */
  restoredCache: QueryCacheHandle | undefined;
}

/** Everything that belongs to one user, or to nobody. */
function UserRoot({ userId, restoredCache }: UserRootProps) {
  const [cache] = useState(() => restoredCache ?? createCache(userId));
  useEffect(() => {
    cache.restoration.catch(showFailure);
    return cache.close;
  }, [cache]);
  return (
    <QueryClientProvider client={cache.client}>
      {!!userId && <Background />}
      <RootNavigator ignoresLaunchUrl={!restoredCache} />
    </QueryClientProvider>
  );
}

/** Remounts `UserRoot` whenever the user changes. */
function SessionRoot({ restoredCache }: { restoredCache: QueryCacheHandle }) {
  const sessionState = useSession();
  const [launchState] = useState(sessionState);
  const userId = sessionState.session?.userId;
  return (
    <UserRoot
      key={userId}
      userId={userId}
      restoredCache={sessionState === launchState ? restoredCache : undefined}
    />
  );
}

interface AppProps {
  /** From an entry point that has already called `restoreState`. */
  initialState?: RestoredState;
  initialMetrics?: Metrics | null;
}

export function App({ initialState, initialMetrics = initialWindowMetrics }: AppProps) {
  const [state, setState] = useState(initialState);
  useEffect(() => {
    if (state) state.errors.forEach(showFailure);
    else void restoreState().then(setState);
  }, [state]);
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <I18nextProvider i18n={translator}>
        <StatusBar barStyle="dark-content" />
        {state && <SessionRoot restoredCache={state.cache} />}
        <Toasts />
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
