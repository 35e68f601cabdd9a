import { sql } from 'kysely';
import type { Scope } from '../db/scope';

/** For jobs that must not wait behind a backlog of calls to an unresponsive adapter. */
export const HIGH_PRIORITY = -1;

export interface Queue<Payload> {
  name: string;
  /** Joins the transaction: the job exists only if its cause was committed. */
  add(scope: Scope, payload: Payload): Promise<void>;
}

/** Due jobs run in ascending order of `priority`, then oldest first. */
export const defineQueue = <Payload>(name: string, { priority = 0 } = {}): Queue<Payload> => ({
  name,
  async add({ db }, payload) {
    await sql`select enqueue_job(${name}, ${JSON.stringify(payload)}, ${priority})`.execute(db);
  },
});
