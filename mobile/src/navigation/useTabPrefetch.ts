import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTeam } from '../stores/team';
import { PRELOAD_DELAY_MS } from './preloading';

// The import is dynamic because the requests need the contract, which is not loaded at startup.
async function loadTabData(client: QueryClient, teamId: string, today: string) {
  const { prefetchTabs } = await import('../api/prefetchTabs');
  await prefetchTabs(client, teamId, today);
}

/** Fills the cache for the other tabs, so that they open without a skeleton, and offline. */
export function useTabPrefetch() {
  const client = useQueryClient();
  const { id: teamId, today } = useTeam();
  useEffect(() => {
    const timer = setTimeout(() => {
      loadTabData(client, teamId, today).catch((error: unknown) => {
        console.warn('Tab prefetch failed; each tab fetches its data when it is opened.', error);
      });
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client, teamId, today]);
}
