import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createCache } from './src/api/cache';
import { Background } from './src/Background';
import { Toasts } from './src/components/ui/Toasts';
import { showFailure } from './src/feedback/toasts';
import { translator } from './src/i18n';
import { preloadStartScreens, RootNavigator } from './src/navigation/RootNavigator';
import { installPlatform, type Platform } from './src/platform';
import { listenForPushes } from './src/push/listenForPushes';
import { useConnection } from './src/stores/connection';
import { restoreSession, useSession } from './src/stores/session';

/** Everything that belongs to one user, or to nobody. It is rebuilt when that changes. */
function Visit({ userId, isFirst }: { userId: string | undefined; isFirst: boolean }) {
  const [cache] = useState(() => createCache(userId));
  useEffect(() => () => cache.client.clear(), [cache]);
  return (
    <PersistQueryClientProvider {...cache}>
      {!!userId && <Background />}
      <RootNavigator ignoresLaunchUrl={!isFirst} />
    </PersistQueryClientProvider>
  );
}

function Visits() {
  const session = useSession(state => state.session);
  const [first] = useState(useSession.getState);
  return (
    <Visit
      key={session?.userId}
      userId={session?.userId}
      isFirst={first === useSession.getState()}
    />
  );
}

function App() {
  const isRestored = useSession(state => state.session !== undefined);
  useEffect(() => void restoreSession().catch(showFailure), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={translator}>
        <StatusBar barStyle="dark-content" />
        {isRestored && <Visits />}
        <Toasts />
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

/** Each entry point builds the app from the platform that it hands in. */
export function createApp(platform: Platform) {
  installPlatform(platform);
  listenForPushes();
  preloadStartScreens().catch(showFailure);
  platform.watchConnection(hasNetwork => useConnection.setState({ hasNetwork }));
  return App;
}
