import { prepareSampleRequest } from '@benchpot/dev/samples/index';
import { endpoints } from '@benchpot/domain/contract';
import { accountContract } from '@benchpot/domain/contract/account';
import { beforeAll, expect, test } from 'vitest';
import { createWebAppRouter } from '../../src/routes/webApp';
import { useServer } from '../support/server';
import { createSampleTeam, sendAs } from './support';

const createNestedArray = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

/** No field of any endpoint accepts these. */
const INVALID_VALUES = {
  'a huge string': 'x'.repeat(10_000),
  'a NUL character': 'a\0b',
};

/** Some fields accept these, but none may cause a server error. */
const EDGE_VALUES = {
  'deep nesting': createNestedArray(2000),
  'an object': { toString: 1 },
  null: null,
  'a huge integer': Number.MAX_SAFE_INTEGER,
  'a negative fraction': -1.5,
  'an impossible date': '2027-02-30',
  'a distant date': '2199-12-31',
  'an unknown id': '00000000-0000-4000-8000-000000000000',
};

const server = useServer();
let fixture;
beforeAll(async () => {
  fixture = await createSampleTeam(server);
});

const listFields = ({ input }) => Object.keys((input.in ?? input).shape);
const endpointsWithInput = endpoints.filter(({ endpoint }) => listFields(endpoint).length > 0);

/** Sends the sample once per field and value, and lists the responses that `isAcceptable` rejects. */
async function listUnacceptableResponses(endpoint, values, isAcceptable) {
  const { caller, input, file } = await prepareSampleRequest(endpoint, fixture);
  const failures = [];
  for (const field of listFields(endpoint)) {
    const isInUrl = endpoint.method === 'GET' || endpoint.path.includes(`:${field}`);
    for (const [description, value] of Object.entries(values)) {
      const sentValue = isInUrl && typeof value !== 'string' ? JSON.stringify(value) : value;
      const request = { input: { ...input, [field]: sentValue }, file };
      if (endpoint.rateLimit) await server.runtime.pool.query('delete from rate_limits');
      const { status } = await sendAs(caller, caller.teamId, endpoint, request);
      if (!isAcceptable(status)) failures.push(`${field} = ${description}: ${status}`);
    }
  }
  return failures;
}

test.each(endpointsWithInput)('$name refuses huge strings and NUL', async ({ endpoint }) => {
  const isClientError = status => status >= 400 && status < 500;
  expect(await listUnacceptableResponses(endpoint, INVALID_VALUES, isClientError)).toEqual([]);
});

test.each(endpointsWithInput)(
  '$name survives wrong types and extreme values',
  async ({ endpoint }) => {
    expect(await listUnacceptableResponses(endpoint, EDGE_VALUES, status => status < 500)).toEqual(
      [],
    );
  },
);

test.each([
  ['truncated JSON', '{"memberIds": [', 400, 'unreadableRequest'],
  [
    'JSON nested 500,000 deep',
    `{"reason":${'['.repeat(500_000)}${']'.repeat(500_000)}}`,
    400,
    'invalidInput',
  ],
  ['a 6 MB body', JSON.stringify({ reason: 'x'.repeat(6e6) }), 413, 'requestTooLarge'],
])('%s is refused with a message', async (_description, body, expectedStatus, expectedCode) => {
  const response = await fetch(`${server.url}/api/teams/${fixture.admin.teamId}/fines`, {
    method: 'POST',
    headers: { ...fixture.admin.headers, 'content-type': 'application/json' },
    body,
  });
  expect(response.status).toBe(expectedStatus);
  expect((await response.json()).error).toMatchObject({
    code: expectedCode,
    message: expect.any(String),
  });
});

test('deeply nested JSON with an idempotency key is refused', async () => {
  const response = await fetch(`${server.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'idempotency-key': 'key' },
    body: '['.repeat(100_000) + ']'.repeat(100_000),
  });
  expect(response.status).toBe(400);
});

test('a multipart field name with an array index is refused', async () => {
  const input = { 'list[4294967294]': '1' };
  const file = { name: 'picture.png', bytes: 'x' };
  const upload = fixture.admin.call(accountContract.setPicture, input, { file });
  await expect(upload).rejects.toMatchObject({ code: 'unreadableRequest' });
});

test('an error reply of the web app has no stack trace', async () => {
  server.app.use(createWebAppRouter(import.meta.dirname));
  const response = await fetch(`${server.url}/support.ts`, { headers: { range: 'bytes=999999-' } });
  expect(response.status).toBe(416);
  expect(await response.text()).not.toContain('node_modules');
});
