import type { EndpointReference, OutputOf } from '@benchpot/domain/contract/endpoint';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { CACHE_KEY, useSession } from '../stores/session';
import { serializeCache } from './serializeCache';
import { startEndpoints } from './startEndpoints';

/** Raise this when a reply changes shape, so that no screen meets one stored by an older app. */
const CACHE_VERSION = 2;
const STALE_TIME_MS = 30_000;
const MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const OUTSIDE_TEAMS = 'account';

type TeamList = OutputOf<typeof startEndpoints.listTeams>;

/** Without an input, it matches every cached reply of that endpoint. */
export const getQueryKey = (
  endpoint: EndpointReference,
  teamId: string | undefined,
  input?: unknown,
) => [
  endpoint.access === 'team' ? teamId : OUTSIDE_TEAMS,
  endpoint.path,
  ...(input === undefined ? [] : [input]),
];

/** Fetches again what is on screen of a team and of the account, and marks the rest as outdated. */
export async function refreshAfterChange(client: QueryClient, teamId: string | undefined) {
  const predicate = ({ queryKey: [owner] }: Query) =>
    !teamId || owner === teamId || owner === OUTSIDE_TEAMS;
  // A request already under way may have been answered before the change.
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}

/** Call after a navigation: the screen that gained focus did not fetch while it was hidden. */
export const refetchStaleQueries = (client: QueryClient) =>
  client.refetchQueries(
    { type: 'active', predicate: query => query.isStaleByTime(STALE_TIME_MS) },
    { cancelRefetch: false },
  );

/** Evicts the unobserved responses of every team that is not in `teamList`. */
function evictOtherTeams(client: QueryClient, teamList: TeamList) {
  const keptPrefixes = new Set<unknown>([OUTSIDE_TEAMS, ...teamList.items.map(team => team.id)]);
  client.removeQueries({
    predicate: query => !keptPrefixes.has(query.queryKey[0]) && query.getObserversCount() === 0,
  });
}

function createQueryClient() {
  const queryCache = new QueryCache({
    onSuccess(data, { queryKey: [, path] }) {
      if (path === startEndpoints.listTeams.path) evictOtherTeams(client, data as TeamList);
    },
  });
  const client = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: MAX_AGE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  return client;
}

export interface QueryCacheHandle {
  client: QueryClient;
  /** Settles once the stored responses have been read. */
  restoration: Promise<void>;
  close: () => void;
}

/** Each user gets a cache of their own, which is stored only while they are signed in. */
export function createCache(userId: string | undefined): QueryCacheHandle {
  const isSignedIn = () => !!userId && useSession.getState().session?.userId === userId;
  const client = createQueryClient();
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient: client,
    buster: `${CACHE_VERSION} ${userId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: CACHE_KEY,
      serialize: serializeCache,
      storage: {
        getItem: key => AsyncStorage.getItem(key),
        removeItem: key => AsyncStorage.removeItem(key),
        setItem: (key, value) => isSignedIn() && AsyncStorage.setItem(key, value),
      },
    }),
  });
  function close() {
    stopPersisting();
    client.clear();
  }
  return { client, restoration, close };
}
