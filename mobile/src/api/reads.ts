import type { EndpointReference } from '@benchpot/domain/contract/endpoint';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { TeamContext } from '../stores/team';
import type { Sent } from './client';
import { usePatchSelector } from './optimistic';
import { getPagedReadOptions, getReadOptions, type ItemOf } from './readOptions';

interface ReadOptions {
  enabled?: boolean;
  /** Goes on showing the last reply while a changed filter loads. */
  keepPrevious?: boolean;
}

/**
 * A cached read. Only the focused screen fetches; `refetchStaleQueries` updates the others when they
 * gain focus. `enabled` is a callback so that a change of focus renders nothing.
 */
export function useRead<E extends EndpointReference>(
  endpoint: E,
  input: Sent<E>,
  { enabled = true, keepPrevious }: ReadOptions = {},
) {
  const navigation = useNavigation();
  const teamId = useContext(TeamContext)?.id;
  return useQuery({
    ...getReadOptions(endpoint, input, teamId),
    select: usePatchSelector(endpoint, teamId),
    enabled: () => enabled && navigation.isFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** A list that loads page by page. `firstPage` holds whatever else the reply carries. */
export function usePagedRead<E extends EndpointReference>(endpoint: E, input: Sent<E>) {
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    ...getPagedReadOptions(endpoint, input, useContext(TeamContext)?.id),
    placeholderData: keepPreviousData,
    enabled: () => navigation.isFocused(),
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
