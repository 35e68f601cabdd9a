import type { EndpointReference, OutputOf } from '@benchpot/domain/contract/endpoint';
import { queryOptions } from '@tanstack/react-query';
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
