import type { Endpoint, OutputOf } from '@benchpot/domain/contract/endpoint';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { TeamContext } from '../stores/team';
import { getQueryKey } from './cache';
import { callApi, type Sent } from './client';

export const readOptions = <E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  teamId: string | undefined,
) =>
  queryOptions<OutputOf<E>>({
    queryKey: getQueryKey(endpoint, teamId, input),
    queryFn: ({ signal }) => callApi(endpoint, input, { teamId, signal }),
  });

interface ReadOptions {
  enabled?: boolean;
  /** Goes on showing the last reply while a changed filter loads. */
  keepPrevious?: boolean;
}

/** A cached read. Only the screen in front follows changes; the others catch up when shown. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  { enabled, keepPrevious }: ReadOptions = {},
) {
  return useQuery({
    ...readOptions(endpoint, input, useContext(TeamContext)?.id),
    subscribed: useIsFocused(),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

/** A list that loads page by page. `firstPage` holds whatever else the reply carries. */
export function usePagedRead<E extends Endpoint>(endpoint: E, input: Sent<E>) {
  const teamId = useContext(TeamContext)?.id;
  const query = useInfiniteQuery({
    queryKey: [...getQueryKey(endpoint, teamId, input), 'pages'],
    queryFn: async ({ pageParam, signal }) =>
      (await callApi(
        endpoint,
        { ...input, cursor: pageParam || undefined },
        { teamId, signal },
      )) as OutputOf<E> & Page<ItemOf<E>>,
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap((page): ItemOf<E>[] => page.items), [pages]),
    firstPage: pages?.[0],
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
