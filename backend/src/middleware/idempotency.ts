import type { Request } from 'express';
import { CompiledQuery } from 'kysely';
import { createHmac } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { AfterCommit, type InTransaction } from '../controllers/handler';
import { executePipelined } from '../db/pipelining';
import type { Scope, VisitorScope } from '../db/scope';
import { conflict, invalid, Refusal } from '../refusals';
import { seal, unseal } from '../support/sealing';
import { hashToken } from '../support/tokens';

const POLL_INTERVAL_MS = 200;
const MAX_ATTEMPT_COUNT = 55;

// Every write runs these two, so they bypass the query builder. A claim that has had no reply for a
// minute belongs to a server that crashed.
const CLAIM_KEY = `
  insert into idempotency_keys as claim (key_hash, fingerprint, created_at) values ($1, $2, $3)
  on conflict (key_hash) do update set fingerprint = $2, created_at = $3
    where claim.sealed_reply is null and claim.created_at < $3 - interval '1 minute'`;
const STORE_REPLY = 'update idempotency_keys set sealed_reply = $2 where key_hash = $1';

interface IdempotencyKey {
  value: string;
  fingerprint: Buffer;
  /** Replies hold tokens, so they are stored under a secret that only the same request yields. */
  secret: Buffer;
}

function serialiseRequest(request: Request) {
  try {
    return JSON.stringify([request.method, request.originalUrl, request.body]);
  } catch (error) {
    // `JSON.parse` accepts a nesting depth at which `JSON.stringify` overflows the stack.
    throw error instanceof RangeError ? invalid('unreadableRequest') : error;
  }
}

export function readIdempotencyKey(request: Request): IdempotencyKey | undefined {
  const value = request.get('idempotency-key');
  if (!value) return undefined;
  const digest = createHmac('sha512', value)
    .update(serialiseRequest(request))
    .update(request.file?.buffer ?? '')
    .digest();
  return { value, fingerprint: digest.subarray(0, 32), secret: digest.subarray(32) };
}

/** A user's keys are their own. Visitors have no identity, so theirs count per request. */
const hashKey = (scope: Scope & { user?: { id: string } }, key: IdempotencyKey) =>
  hashToken(`${scope.user?.id ?? key.fingerprint.toString('hex')} ${key.value}`);

/** Returns false if an earlier request holds `key`. */
async function claimKey(scope: Scope, key: IdempotencyKey) {
  const insert = CompiledQuery.raw(CLAIM_KEY, [hashKey(scope, key), key.fingerprint, scope.now]);
  const { numAffectedRows } = await scope.db.executeQuery(insert);
  return numAffectedRows === 1n;
}

/** Returns null while the request that holds `key` is still running. */
async function findStoredReply(scope: Scope, key: IdempotencyKey) {
  const { fingerprint, sealedReply } = await scope.db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'sealedReply'])
    .where('keyHash', '=', hashKey(scope, key))
    .executeTakeFirstOrThrow();
  if (!fingerprint.equals(key.fingerprint)) throw new Refusal(422, { code: 'keyReused' });
  return sealedReply && unseal(key.secret, sealedReply);
}

function storeReply(scope: Scope, key: IdempotencyKey, reply: string) {
  const update = CompiledQuery.raw(STORE_REPLY, [hashKey(scope, key), seal(key.secret, reply)]);
  return executePipelined(scope.db, update);
}

const releaseKey = (scope: Scope, key: IdempotencyKey) =>
  scope.db.deleteFrom('idempotencyKeys').where('keyHash', '=', hashKey(scope, key)).execute();

interface Operation {
  key: IdempotencyKey | undefined;
  inTransaction: InTransaction<VisitorScope>;
  runUseCase: (scope: VisitorScope) => unknown;
  toReply: (output: unknown) => string;
}

async function runAfterCommit(
  { key, inTransaction, toReply }: Operation,
  afterCommit: AfterCommit<VisitorScope, unknown>,
) {
  const output = await afterCommit.finish(inTransaction).catch(async (error: unknown) => {
    if (key) await inTransaction(scope => releaseKey(scope, key));
    throw error;
  });
  const reply = toReply(output);
  if (key) await inTransaction(scope => storeReply(scope, key, reply));
  return reply;
}

/** Runs a use case. With a `key`, a repeat of the request gets the first one's reply instead. */
export async function runIdempotently(operation: Operation): Promise<string> {
  const { key, inTransaction, runUseCase, toReply } = operation;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const outcome = await inTransaction(async scope => {
      if (key && !(await claimKey(scope, key))) return findStoredReply(scope, key);
      const output = await runUseCase(scope);
      if (output instanceof AfterCommit) return output as AfterCommit<VisitorScope, unknown>;
      const reply = toReply(output);
      if (key) await storeReply(scope, key, reply);
      return reply;
    });
    if (outcome instanceof AfterCommit) return runAfterCommit(operation, outcome);
    if (outcome !== null) return outcome;
    await delay(POLL_INTERVAL_MS);
  }
  throw conflict('stillWorking');
}
