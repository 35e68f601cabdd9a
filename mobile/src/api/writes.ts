import { isWrite, type EndpointReference, type OutputOf } from '@benchpot/domain/contract/endpoint';
import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useContext, useRef } from 'react';
import { showFailure } from '../feedback/toasts';
import { TeamContext } from '../stores/team';
import { getQueryKey, refreshAfterChange } from './cache';
import { callApi, type Sent } from './client';

/** Changes every cached reply of a read. */
export type Patch = <Read extends EndpointReference>(
  read: Read,
  change: (reply: OutputOf<Read>) => OutputOf<Read>,
) => void;

interface WriteOptions<E extends EndpointReference> {
  /** Shows the change before the server has agreed, and takes it back if refused. Never for money. */
  optimistic?: (input: Sent<E>, patch: Patch) => void;
}

export interface Write<E extends EndpointReference> {
  endpoint: E;
  isPending: boolean;
  /** What is being sent, while it is. */
  pendingInput: Sent<E> | undefined;
  /** Rejects when refused, for callers that show the failure themselves. */
  run: (input: Sent<E>) => Promise<OutputOf<E>>;
  /** Shows a failure as a toast. */
  send: (input: Sent<E>, onDone?: (output: OutputOf<E>) => unknown) => void;
}

export function useWrite<E extends EndpointReference>(
  endpoint: E,
  { optimistic }: WriteOptions<E> = {},
): Write<E> {
  const client = useQueryClient();
  const teamId = useContext(TeamContext)?.id;
  const unsettled = useRef<{ request: string; key: string }>(undefined);

  // The same input keeps its key until it succeeds, so a double tap or a retry acts once.
  function keyFor(input: Sent<E>) {
    const request = JSON.stringify(input);
    if (unsettled.current?.request !== request) unsettled.current = { request, key: nanoid(32) };
    return unsettled.current.key;
  }

  const mutation = useMutation({
    mutationFn: (input: Sent<E>) =>
      callApi(endpoint, input, { teamId, idempotencyKey: keyFor(input) }),
    onMutate(input) {
      const before: [QueryKey, unknown][] = [];
      optimistic?.(input, (read, change) => {
        const filter = { queryKey: getQueryKey(read, teamId) };
        void client.cancelQueries(filter);
        before.push(...client.getQueriesData(filter));
        client.setQueriesData<OutputOf<typeof read>>(filter, reply =>
          reply === undefined ? reply : change(reply),
        );
      });
      return before;
    },
    onError: (_error, _input, before) =>
      before?.forEach(([key, reply]) => client.setQueryData(key, reply)),
    onSuccess() {
      unsettled.current = undefined;
    },
    onSettled() {
      if (isWrite(endpoint))
        void refreshAfterChange(client, endpoint.access === 'team' ? teamId : undefined);
    },
  });

  return {
    endpoint,
    isPending: mutation.isPending,
    pendingInput: mutation.isPending ? mutation.variables : undefined,
    run: mutation.mutateAsync,
    send: (input, onDone) => void mutation.mutateAsync(input).then(onDone).catch(showFailure),
  };
}
