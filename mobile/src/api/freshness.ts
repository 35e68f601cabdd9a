import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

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
  const [oldestFetchTime, setOldestFetchTime] = useState<number>();
  useFocusEffect(
    useCallback(() => {
      function updateOldestFetchTime() {
        const times = cache
          .findAll({ type: 'active' })
          .flatMap(query => query.state.dataUpdatedAt || []);
        setOldestFetchTime(times.length > 0 ? Math.min(...times) : undefined);
      }
      updateOldestFetchTime();
      return cache.subscribe(({ type }) => {
        if (type === 'observerAdded' || type === 'observerRemoved') updateOldestFetchTime();
      });
    }, [cache]),
  );
  return oldestFetchTime;
}
