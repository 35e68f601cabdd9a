import type { EndpointReference, OutputOf } from '@benchpot/domain/contract/endpoint';
import { createSerialQueue } from '@benchpot/domain/serialQueue';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getQueryKey } from './cache';

export interface PendingPatch {
  queryKey: QueryKey;
  change: (reply: unknown) => unknown;
}

// Patches stay outside the cache, so a refetch cannot overwrite them and they are never persisted.
const usePendingPatches = create<{ patches: PendingPatch[] }>(() => ({ patches: [] }));

export const addPendingPatches = (addedPatches: PendingPatch[]) =>
  usePendingPatches.setState(({ patches }) => ({ patches: [...patches, ...addedPatches] }));

export const removePendingPatches = (removedPatches: PendingPatch[]) =>
  usePendingPatches.setState(({ patches }) => ({
    patches: patches.filter(patch => !removedPatches.includes(patch)),
  }));

/** A query's `select` option, which applies the patches of pending writes to its reply. */
export function usePatchSelector<E extends EndpointReference>(
  endpoint: E,
  teamId: string | undefined,
) {
  const queryKey = getQueryKey(endpoint, teamId);
  const patches = usePendingPatches(
    useShallow(state => state.patches.filter(patch => partialMatchKey(queryKey, patch.queryKey))),
  );
  return useCallback(
    (reply: OutputOf<E>) =>
      patches.reduce((patched, { change }) => change(patched) as OutputOf<E>, reply),
    [patches],
  );
}

const queuesByPath = new Map<string, ReturnType<typeof createSerialQueue>>();

/**
 * Calls `sendRequest` once the previous request to `path` has settled, so that the last tap wins.
 * A mutation's `scope` also does this, but pauses while the page is hidden.
 */
export function sendInOrder<Output>(path: string, sendRequest: () => Promise<Output>) {
  const enqueueTask = queuesByPath.get(path) ?? createSerialQueue();
  queuesByPath.set(path, enqueueTask);
  return enqueueTask(sendRequest);
}
