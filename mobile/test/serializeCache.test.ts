import { serializeCache } from '../src/api/serializeCache';

function listStoredNames(...entries) {
  const queries = entries.map(([name, dataUpdatedAt, size]) => ({
    name,
    state: { dataUpdatedAt, data: 'x'.repeat(size) },
  }));
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries.map(
    query => query.name,
  );
}

test('the oldest query is left out when the cache exceeds its limit', () => {
  expect(listStoredNames(['old', 1, 800_000], ['new', 2, 800_000])).toEqual(['new']);
});

test('one oversized query does not displace the others', () => {
  expect(listStoredNames(['old', 1, 100], ['oversized', 2, 2_000_000])).toEqual(['old']);
});
