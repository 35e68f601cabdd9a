import { COMMON_ERRORS, endpoints } from '@benchpot/domain/contract';
import { isWrite, type Endpoint } from '@benchpot/domain/contract/endpoint';
import { Router } from 'express';
import * as z from 'zod';

const PATH_PARAMETER = /:(\w+)/g;
const IDEMPOTENCY_HEADER = { in: 'header', name: 'Idempotency-Key', schema: { type: 'string' } };
const FILE_SCHEMA = { type: 'string', contentMediaType: 'application/octet-stream' };

const describeResponse = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema: z.toJSONSchema(schema, { io: 'input' }) } },
});

function describeRequest(endpoint: Endpoint) {
  const { properties = {}, required = [] } = z.toJSONSchema(endpoint.input, { io: 'input' });
  const pathNames = endpoint.path.match(PATH_PARAMETER)?.map(match => match.slice(1)) ?? [];
  const fields = Object.entries(properties).filter(([name]) => !pathNames.includes(name));
  const requiredNames = required.filter(name => !pathNames.includes(name));
  const pathParameters = pathNames.map(name => ({
    in: 'path',
    name,
    required: true,
    schema: { type: 'string' },
  }));

  if (endpoint.method === 'GET') {
    const queryParameters = fields.map(([name, schema]) => ({
      in: 'query',
      name,
      required: requiredNames.includes(name),
      schema,
    }));
    return { parameters: [...pathParameters, ...queryParameters] };
  }
  const schema = {
    type: 'object',
    properties: { ...Object.fromEntries(fields), ...(endpoint.upload && { file: FILE_SCHEMA }) },
    required: endpoint.upload ? [...requiredNames, 'file'] : requiredNames,
  };
  const mediaType = endpoint.upload ? 'multipart/form-data' : 'application/json';
  return {
    parameters: isWrite(endpoint) ? [...pathParameters, IDEMPOTENCY_HEADER] : pathParameters,
    requestBody: { content: { [mediaType]: { schema } } },
  };
}

function describeOperation(name: string, endpoint: Endpoint) {
  const error = z.object({
    code: z.enum([...(endpoint.errors ?? []), ...COMMON_ERRORS]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  });
  return {
    operationId: name,
    tags: name.split('.', 1),
    summary: endpoint.summary,
    description: endpoint.access === 'team' ? `Permission: ${endpoint.permission}` : undefined,
    security: endpoint.access === 'public' ? [] : [{ session: [] }],
    ...describeRequest(endpoint),
    responses: {
      200: describeResponse('Success', endpoint.output),
      default: describeResponse('Error', z.object({ error })),
    },
  };
}

function buildOpenApiDocument(serverUrl: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const { name, endpoint } of endpoints) {
    const path = endpoint.path.replace(PATH_PARAMETER, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(name, endpoint),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Benchpot', version: '1' },
    servers: [{ url: serverUrl }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}

export function createOpenApiRouter(serverUrl: string) {
  let documentJson: string | undefined;
  return Router().get('/api/openapi.json', (_request, response) => {
    documentJson ??= JSON.stringify(buildOpenApiDocument(serverUrl));
    response.type('json').send(documentJson);
  });
}
