import { subMinutes } from 'date-fns/subMinutes';
import type { Request } from 'express';
import { createHmac } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { AfterCommit, type InTransaction } from '../controllers/handler';
import type { Scope, VisitorScope } from '../db/scope';
import { conflict, Refusal } from '../refusals';
import { seal, unseal } from '../support/sealing';
import { hashToken } from '../support/tokens';

const WAIT_STEP_MS = 200;
const WAIT_STEPS = 55;

interface Ticket {
  key: string;
  fingerprint: Buffer;
  /** Replies hold tokens, so they are stored under a secret that only the same request yields. */
  secret: Buffer;
}

export function ticketOf(request: Request): Ticket | undefined {
  const key = request.get('idempotency-key');
  if (!key) return undefined;
  const digest = createHmac('sha512', key)
    .update(JSON.stringify([request.method, request.originalUrl, request.body]))
    .update(request.file?.buffer ?? '')
    .digest();
  return { key, fingerprint: digest.subarray(0, 32), secret: digest.subarray(32) };
}

/** A user's keys are their own. Visitors have no identity, so theirs count per request. */
const keyHashOf = (scope: Scope & { user?: { id: string } }, ticket: Ticket) =>
  hashToken(`${scope.user?.id ?? ticket.fingerprint.toString('hex')} ${ticket.key}`);

/** Claims the key, or returns what the request that claimed it has left so far. */
async function claim(scope: Scope, ticket: Ticket) {
  const keyHash = keyHashOf(scope, ticket);
  const row = { fingerprint: ticket.fingerprint, createdAt: scope.now };
  const claimed = await scope.db
    .insertInto('idempotencyKeys')
    .values({ keyHash, ...row })
    .onConflict(taken =>
      // A claim that never got its reply belongs to a server that died.
      taken
        .column('keyHash')
        .doUpdateSet(row)
        .where('idempotencyKeys.sealedReply', 'is', null)
        .where('idempotencyKeys.createdAt', '<', subMinutes(scope.now, 1).toISOString()),
    )
    .executeTakeFirst();
  if (claimed.numInsertedOrUpdatedRows) return undefined;

  const earlier = await scope.db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('keyHash', '=', keyHash)
    .executeTakeFirstOrThrow();
  if (!earlier.fingerprint.equals(ticket.fingerprint))
    throw new Refusal(422, { code: 'keyReused' });
  return { reply: earlier.sealedReply && unseal(ticket.secret, earlier.sealedReply) };
}

const keepReply = (scope: Scope, ticket: Ticket, reply: string) =>
  scope.db
    .updateTable('idempotencyKeys')
    .set({ sealedReply: seal(ticket.secret, reply) })
    .where('keyHash', '=', keyHashOf(scope, ticket))
    .execute();

const giveUpClaim = (scope: Scope, ticket: Ticket) =>
  scope.db.deleteFrom('idempotencyKeys').where('keyHash', '=', keyHashOf(scope, ticket)).execute();

interface Work {
  ticket: Ticket | undefined;
  inTransaction: InTransaction<VisitorScope>;
  run: (scope: VisitorScope) => Promise<unknown>;
  toReply: (output: unknown) => string;
}

async function finish(
  { ticket, inTransaction, toReply }: Work,
  rest: AfterCommit<VisitorScope, unknown>,
) {
  const output = await rest.finish(inTransaction).catch(async (error: unknown) => {
    if (ticket) await inTransaction(scope => giveUpClaim(scope, ticket));
    throw error;
  });
  const reply = toReply(output);
  if (ticket) await inTransaction(scope => keepReply(scope, ticket, reply));
  return reply;
}

/** Runs a use case. With a ticket, a repeat of the request gets the first one's reply instead. */
export async function runOnce(work: Work): Promise<string> {
  const { ticket, inTransaction, run, toReply } = work;
  for (let step = 0; step < WAIT_STEPS; step++) {
    const outcome = await inTransaction(async scope => {
      const earlier = ticket && (await claim(scope, ticket));
      if (earlier) return earlier.reply;
      const output = await run(scope);
      if (output instanceof AfterCommit) return output as AfterCommit<VisitorScope, unknown>;
      const reply = toReply(output);
      if (ticket) await keepReply(scope, ticket, reply);
      return reply;
    });
    if (outcome instanceof AfterCommit) return finish(work, outcome);
    if (outcome !== null) return outcome;
    await pause(WAIT_STEP_MS);
  }
  throw conflict('stillWorking');
}
