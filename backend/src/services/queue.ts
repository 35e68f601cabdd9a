import { sql } from 'kysely';
import type { Scope } from '../db/scope';

export interface Queue<Payload> {
  name: string;
  /** Joins the transaction: the job exists only if its cause was committed. */
  add(scope: Scope, payload: Payload): Promise<void>;
}

export const defineQueue = <Payload>(name: string): Queue<Payload> => ({
  name,
  async add({ db }, payload) {
    await sql`select enqueue_job(${name}, ${JSON.stringify(payload)})`.execute(db);
  },
});
