import type { Endpoint } from '@benchpot/domain/contract/endpoint';
import { email } from '@benchpot/domain/contract/fields';
import type { Request } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import * as z from 'zod';
import { Refusal } from '../refusals';
import type { Runtime } from '../runtime';
import { hashToken } from '../support/tokens';
import { getCaller } from './caller';

const WINDOW_SECONDS = 15 * 60;

// A whole club can share one address, so the tight limits are per account.
const TRIES_PER_WINDOW = {
  guess: { address: 300, account: 10 },
  mail: { address: 600, account: 5 },
};

const withEmail = z.object({ email });

function accountOf(endpoint: Endpoint, request: Request) {
  if (endpoint.access !== 'public') return getCaller(request).token;
  return withEmail.safeParse(request.body).data?.email;
}

function refuseWhenSpent(outcome: unknown): never {
  if (!(outcome instanceof RateLimiterRes)) throw outcome;
  throw new Refusal(429, {
    code: 'tooManyTries',
    params: { minutes: Math.ceil(outcome.msBeforeNext / 60_000) },
  });
}

/** Counts in PostgreSQL, so the limits hold across servers. */
export function createRateLimits({ pool }: Runtime) {
  const limitersFor = (kind: keyof typeof TRIES_PER_WINDOW) =>
    (['address', 'account'] as const).map(per => ({
      per,
      limiter: new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: `${kind}-${per}`,
        points: TRIES_PER_WINDOW[kind][per],
        duration: WINDOW_SECONDS,
      }),
    }));
  const limiters = { guess: limitersFor('guess'), mail: limitersFor('mail') };

  return async <Result>(endpoint: Endpoint, request: Request, work: () => Promise<Result>) => {
    if (!endpoint.rateLimit) return work();
    const subjects = { address: request.ip, account: accountOf(endpoint, request) };
    const counters = limiters[endpoint.rateLimit]
      .filter(({ per }) => subjects[per])
      .map(({ per, limiter }) => ({
        limiter,
        key: hashToken(`${endpoint.path} ${subjects[per]}`).toString('base64url'),
      }));

    // Counting first and refunding a right guess keeps parallel guesses within the limit too.
    for (const { limiter, key } of counters) await limiter.consume(key).catch(refuseWhenSpent);
    const result = await work();
    if (endpoint.rateLimit === 'guess') {
      for (const { limiter, key } of counters) await limiter.reward(key);
    }
    return result;
  };
}
