import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createParser } from 'eventsource-parser';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { refreshAfterChange } from './cache';
import { http, signedRequest } from './client';

const FIRST_RETRY_MS = 250;
const SLOWEST_RETRY_MS = 10_000;
// A stream that died without a sound is replaced after this long.
const STREAM_LIFETIME_MS = 5 * 60_000;

// React Native has no EventSource, so the stream is read from a growing XMLHttpRequest.
function readStream(client: QueryClient, signal: AbortSignal, onReady: () => void) {
  const parser = createParser({
    onEvent({ event, data: teamId }) {
      if (event === 'ready') onReady();
      else void refreshAfterChange(client, teamId);
    },
  });
  let consumed = 0;
  return http.request({
    ...signedRequest('/api/live'),
    adapter: 'xhr',
    responseType: 'text',
    timeout: STREAM_LIFETIME_MS,
    signal,
    onDownloadProgress({ event }) {
      const received = (event as { target: XMLHttpRequest | null }).target?.responseText ?? '';
      parser.feed(received.slice(consumed));
      consumed = Math.max(consumed, received.length);
    },
  });
}

/**
 * Invalidation does not restart a first request or a prefetch, whose reply may predate the stream.
 * Cancelling them would delay the first screen, so they are invalidated once they have settled.
 */
function invalidatePendingReads(client: QueryClient) {
  const pendingQueries = client.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined || !query.isActive(),
  });
  for (const { promise, queryKey } of pendingQueries) {
    void Promise.allSettled([promise]).then(() =>
      client.invalidateQueries({ queryKey, exact: true }),
    );
  }
}

function followChanges(client: QueryClient) {
  const stop = new AbortController();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_RETRY_MS;
  const catchUp = () => void client.invalidateQueries();

  // However the stream ended, the reads that follow find out why and show it.
  function reconnect() {
    if (stop.signal.aborted) return;
    retry = setTimeout(() => {
      catchUp();
      connect();
    }, delay);
    delay = Math.min(delay * 2, SLOWEST_RETRY_MS);
  }
  function connect() {
    readStream(client, stop.signal, () => {
      delay = FIRST_RETRY_MS;
      invalidatePendingReads(client);
      catchUp();
    }).then(reconnect, reconnect);
  }

  connect();
  return () => {
    stop.abort();
    clearTimeout(retry);
  };
}

export function useIsInForeground() {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

/** Keeps the open screens current while the app is in front, and catches up when it returns. */
export function useLiveUpdates() {
  const client = useQueryClient();
  const token = useSession(state => state.session?.token);
  const hasNetwork = useConnection(state => state.hasNetwork);
  const inForeground = useIsInForeground();
  useEffect(
    () => (token && hasNetwork && inForeground ? followChanges(client) : undefined),
    [client, token, hasNetwork, inForeground],
  );
}
