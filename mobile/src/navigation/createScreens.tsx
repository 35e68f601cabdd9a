import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/client';
import { CrashGuard } from '../components/ui/CrashGuard';
import { Failed } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useLazyComponent, type ComponentLoader } from '../components/ui/useLazyComponent';
import type { Route } from './routeTable';

function LazyScreen({ load }: { load: ComponentLoader }) {
  const { t } = useTranslation();
  const { Component, hasFailed, retry } = useLazyComponent(load);
  if (Component) return <Component />;
  return (
    <Screen title={t('common.appName')}>
      {hasFailed ? (
        <Failed error={new ApiError('serverUnreachable')} onRetry={retry} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

/** The props of a navigator's screen. */
export function createScreen(name: string, content: ReactNode) {
  function RouteScreen() {
    // A link opens its screen on top of others, which mount after it has rendered.
    const shouldMount = useDeferredValue(true, useNavigation().isFocused());
    return shouldMount && <CrashGuard>{content}</CrashGuard>;
  }
  return { name, component: RouteScreen };
}

export const createLazyScreens = (routes: Record<string, Route>) =>
  Object.entries(routes).map(([name, { load }]) => createScreen(name, <LazyScreen load={load} />));
