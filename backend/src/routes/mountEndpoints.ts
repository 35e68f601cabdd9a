import { isWrite, type Endpoint } from '@benchpot/domain/contract/endpoint';
import { checkInput } from '@benchpot/domain/i18n/problems';
import { Router, type Request } from 'express';
import type { Handler, InTransaction } from '../controllers/handler';
import { asSystem } from '../db/asSystem';
import { asMember, asUser } from '../db/asUser';
import type { VisitorScope } from '../db/scope';
import { callerOf } from '../middleware/caller';
import { runOnce, ticketOf } from '../middleware/idempotency';
import { createRateLimits } from '../middleware/rateLimits';
import { receiveUpload, uploadOf } from '../middleware/upload';
import { Refusal } from '../refusals';
import type { Runtime } from '../runtime';

function transactionsFor(
  runtime: Runtime,
  endpoint: Endpoint,
  request: Request,
): InTransaction<VisitorScope> {
  const caller = callerOf(request);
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

function sentInput(request: Request): object {
  const filledIn = Object.entries(request.query).filter(([, value]) => value !== '');
  const fields = request.method === 'GET' ? Object.fromEntries(filledIn) : (request.body as object);
  return { ...fields, ...request.params };
}

/** The one way from a declared endpoint to an Express route. */
export function mountEndpoints(runtime: Runtime, handlers: readonly Handler[]) {
  const router = Router();
  const withinRateLimit = createRateLimits(runtime);

  for (const { endpoint, run } of handlers) {
    const verb = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[verb](endpoint.path, async (request, response) => {
      const inTransaction = transactionsFor(runtime, endpoint, request);
      if (endpoint.upload) {
        // Strangers are turned away before their file takes up memory.
        await inTransaction(() => Promise.resolve());
        await receiveUpload(request, response, endpoint.upload.maxBytes);
      }
      const checked = checkInput(endpoint.input, sentInput(request));
      const ticket = isWrite(endpoint) ? ticketOf(request) : undefined;
      const reply = await withinRateLimit(endpoint, request, () =>
        runOnce({
          ticket,
          inTransaction,
          run(scope) {
            if ('problems' in checked)
              throw new Refusal(400, { code: 'invalidInput' }, checked.problems);
            return run(scope, checked.value, () => uploadOf(request));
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
