import { isWrite, type Endpoint } from '@benchpot/domain/contract/endpoint';
import { checkInput } from '@benchpot/domain/i18n/problems';
import { Router, type Request } from 'express';
import type { Handler, InTransaction } from '../controllers/handler';
import { asSystem } from '../db/asSystem';
import { asMember, asUser } from '../db/asUser';
import type { VisitorScope } from '../db/scope';
import { getCaller } from '../middleware/caller';
import { readIdempotencyKey, runIdempotently } from '../middleware/idempotency';
import { createRateLimits } from '../middleware/rateLimits';
import { receiveUpload, getUploadedFile } from '../middleware/upload';
import { Refusal } from '../refusals';
import type { Runtime } from '../runtime';

function createTransactionRunner(
  runtime: Runtime,
  endpoint: Endpoint,
  request: Request,
): InTransaction<VisitorScope> {
  const caller = getCaller(request);
  const writes = isWrite(endpoint);
  switch (endpoint.access) {
    case 'public':
      return work => asSystem(runtime, scope => work({ ...scope, language: caller.language }));
    case 'account':
      return work => asUser(runtime, caller, { writes }, work);
    case 'team': {
      const access = { teamId: request.params.teamId, permission: endpoint.permission, writes };
      return work => asMember(runtime, caller, access, work);
    }
  }
}

function readInput(request: Request): object {
  const nonEmptyParams = Object.entries(request.query).filter(([, value]) => value !== '');
  const fields =
    request.method === 'GET' ? Object.fromEntries(nonEmptyParams) : (request.body as object);
  return { ...fields, ...request.params };
}

/** The one way from a declared endpoint to an Express route. */
export function mountEndpoints(runtime: Runtime, handlers: readonly Handler[]) {
  const router = Router();
  const withinRateLimit = createRateLimits(runtime);

  for (const { endpoint, run } of handlers) {
    const verb = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[verb](endpoint.path, async (request, response) => {
      const inTransaction = createTransactionRunner(runtime, endpoint, request);
      if (endpoint.upload) {
        // An unauthorised caller is refused before the file takes up memory.
        await inTransaction(() => Promise.resolve());
        await receiveUpload(request, response, endpoint.upload.maxBytes);
      }
      const checked = checkInput(endpoint.input, readInput(request));
      const key = isWrite(endpoint) ? readIdempotencyKey(request) : undefined;
      const reply = await withinRateLimit(endpoint, request, () =>
        runIdempotently({
          key,
          inTransaction,
          runUseCase(scope) {
            if ('problems' in checked)
              throw new Refusal(400, { code: 'invalidInput' }, checked.problems);
            return run(scope, checked.value, () => getUploadedFile(request));
          },
          // Parsing drops every field that the contract does not declare.
          toReply: output => JSON.stringify(endpoint.output.parse(output)),
        }),
      );
      response.type('json').send(reply);
    });
  }
  return router;
}
