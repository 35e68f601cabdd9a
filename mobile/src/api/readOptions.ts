import type { EndpointReference, OutputOf } from '@benchpot/domain/contract/endpoint';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { getQueryKey } from './cache';
import { callApi, type Sent } from './client';

export const getReadOptions = <E extends EndpointReference>(
  endpoint: E,
  input: Sent<E>,
  teamId: string | undefined,
) =>
  queryOptions<OutputOf<E>>({
    queryKey: getQueryKey(endpoint, teamId, input),
    queryFn: ({ signal }) => callApi(endpoint, input, { teamId, signal }),
  });

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type ItemOf<E extends EndpointReference> =
  OutputOf<E> extends Page<infer Item> ? Item : never;

export const getPagedReadOptions = <E extends EndpointReference>(
  endpoint: E,
  input: Sent<E>,
  teamId: string | undefined,
) =>
  infiniteQueryOptions({
    queryKey: [...getQueryKey(endpoint, teamId, input), 'pages'],
    queryFn: async ({ pageParam, signal }) =>
      (await callApi(
        endpoint,
        { ...input, cursor: pageParam || undefined },
        { teamId, signal },
      )) as OutputOf<E> & Page<ItemOf<E>>,
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
