import { isWrite, type EndpointReference, type OutputOf } from '@benchpot/domain/contract/endpoint';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { useContext, useRef } from 'react';
import { showFailure } from '../feedback/toasts';
import { TeamContext } from '../stores/team';
import { getQueryKey, refreshAfterChange } from './cache';
import { callApi, isRefusal, type Sent } from './client';
import {
  addPendingPatches,
  removePendingPatches,
  sendInOrder,
  type PendingPatch,
} from './optimistic';

/** Changes every reply of a read. `change` must be idempotent: a reply may already include it. */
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
  /**
   * Like `run`, where `input` replaces that of a failed attempt. If that attempt was a POST and was
   * saved after all, it rejects once with `keyReused`.
   */
  runAsRetry: (input: Sent<E>) => Promise<OutputOf<E>>;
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

  function sendRequest(input: Sent<E>) {
    if (!optimistic) return callApi(endpoint, input, { teamId, idempotencyKey: keyFor(input) });
    // Setting a value twice is harmless, whereas the server would ignore a tap with an earlier key.
    return sendInOrder(endpoint.path, () =>
      callApi(endpoint, input, { teamId, idempotencyKey: nanoid(32) }),
    );
  }

  const mutation = useMutation({
    mutationFn: sendRequest,
    onMutate(input) {
      const patches: PendingPatch[] = [];
      optimistic?.(input, (read, change) =>
        patches.push({
          queryKey: getQueryKey(read, teamId),
          change: reply => reply && change(reply as OutputOf<typeof read>),
        }),
      );
      addPendingPatches(patches);
      return patches;
    },
    onError(error) {
      if (isRefusal(error, 'keyReused')) unsettled.current = undefined;
    },
    onSuccess(_output, _input, patches) {
      unsettled.current = undefined;
      for (const { queryKey, change } of patches) client.setQueriesData({ queryKey }, change);
    },
    onSettled(_output, _error, _input, patches = []) {
      removePendingPatches(patches);
      if (isWrite(endpoint))
        void refreshAfterChange(client, endpoint.access === 'team' ? teamId : undefined);
    },
  });

  function runAsRetry(input: Sent<E>) {
    if (unsettled.current && endpoint.method === 'POST')
      unsettled.current.request = JSON.stringify(input);
    return mutation.mutateAsync(input);
  }

  return {
    endpoint,
    isPending: mutation.isPending,
    pendingInput: mutation.isPending ? mutation.variables : undefined,
    run: mutation.mutateAsync,
    runAsRetry,
    send: (input, onDone) => void mutation.mutateAsync(input).then(onDone).catch(showFailure),
  };
}
