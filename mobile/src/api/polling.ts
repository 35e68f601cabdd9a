import type { Endpoint, OutputOf } from '@benchpot/domain/contract/endpoint';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Sent } from './client';
import { getReadOptions } from './readOptions';

const POLL_INTERVAL_MS = 3000;

/** Pages addressed by a token have no live updates, so they refetch while `shouldPoll` is true. */
export function usePolledRead<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  shouldPoll: (output: OutputOf<E>) => boolean,
) {
  return useQuery({
    ...getReadOptions(endpoint, input, undefined),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data !== undefined && shouldPoll(data) ? POLL_INTERVAL_MS : false,
  });
}
