import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/client';
import { CrashGuard } from '../components/ui/CrashGuard';
import { Failed } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import type { Route } from './routeTable';

const loaded = new Map<Route, ComponentType>();

export async function preload(route: Route) {
  loaded.set(route, (await route.load()).default);
}

// React.lazy would hold its fallback for 300 ms even when the code is already there.
function lazyScreen(route: Route) {
  return function LazyScreen() {
    const { t } = useTranslation();
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
      loaded.has(route) ? 'loaded' : 'loading',
    );
    useEffect(() => {
      if (status !== 'loading') return;
      preload(route).then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }, [status]);

    const Content = loaded.get(route);
    if (Content)
      return (
        <CrashGuard>
          <Content />
        </CrashGuard>
      );
    return (
      <Screen title={t('common.appName')}>
        {status === 'failed' ? (
          <Failed error={new ApiError('serverUnreachable')} onRetry={() => setStatus('loading')} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  };
}

/** A route table as the props of a navigator's screens. */
export const screensOf = (routes: Record<string, Route>) =>
  Object.entries(routes).map(([name, route]) => ({ name, component: lazyScreen(route) }));
