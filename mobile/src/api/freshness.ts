import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** For pull to refresh: fetches again whatever is on screen. */
export function useRefresh() {
  const client = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void client.refetchQueries({ type: 'active' }).finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

/** When the oldest of the replies on screen was fetched, if there is any. */
export function useOldestFetch() {
  const cache = useQueryClient().getQueryCache();
  const [oldest, setOldest] = useState<number>();
  useEffect(() => {
    const look = () => {
      const times = cache
        .findAll({ type: 'active' })
        .flatMap(query => query.state.dataUpdatedAt || []);
      setOldest(times.length > 0 ? Math.min(...times) : undefined);
    };
    look();
    return cache.subscribe(({ type }) => {
      if (type === 'observerAdded' || type === 'observerRemoved') look();
    });
  }, [cache]);
  return oldest;
}
