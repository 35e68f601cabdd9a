import { endpoints } from '@benchpot/domain/contract';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();
const fetchDocument = async () => (await fetch(`${server.url}/api/openapi.json`)).json();

test('the document has an operation for every endpoint', async () => {
  const operations = Object.values((await fetchDocument()).paths).flatMap(Object.values);
  expect(operations.map(operation => operation.operationId).sort()).toEqual(
    endpoints.map(({ name }) => name).sort(),
  );
});

test('path parameters are separate from the body', async () => {
  const { put } = (await fetchDocument()).paths['/api/teams/{teamId}/events/{eventId}/rsvp'];
  expect(put.parameters.map(({ name }) => name)).toEqual(['teamId', 'eventId', 'Idempotency-Key']);
  expect(put.requestBody.content['application/json'].schema.required).toEqual(['answer']);
});
