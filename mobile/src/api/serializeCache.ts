import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android's AsyncStorage can write a value above 2 MB but cannot read it back.
const MAX_CHARACTER_COUNT = 1_500_000;

function selectQueriesWithinLimit({ clientState }: PersistedClient) {
  const newestFirst = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (characterCount + length > MAX_CHARACTER_COUNT) continue;
    characterCount += length;
    queries.push(query);
  }
  return queries;
}

/** Serializes the cache, leaving out the least recently fetched queries that exceed the limit. */
export function serializeCache(client: PersistedClient) {
  const serialized = JSON.stringify(client);
  if (serialized.length <= MAX_CHARACTER_COUNT) return serialized;
  const queries = selectQueriesWithinLimit(client);
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
