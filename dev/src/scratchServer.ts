import { jobs } from '@benchpot/backend/jobs/index';
import { drainQueue } from '@benchpot/backend/jobs/worker';
import { createClient, createSquad, signUp, type TeamDetails } from './apiClient';
import { createScratchDatabase } from './databases';
import { startStack, type StackOptions } from './stack';

/** A whole server on a database that is dropped when it stops. */
export async function startScratchServer(options: Partial<StackOptions> = {}) {
  const database = await createScratchDatabase();
  const stack = await startStack({ ...options, databaseUrl: database.url });
  return {
    ...stack,
    databaseUrl: database.url,
    visitor: createClient(stack.url),
    signUp: (name: string, email?: string) => signUp(stack.url, name, email),
    squad: <const Names extends readonly [string, ...string[]]>(
      names: Names,
      details?: TeamDetails,
    ) => createSquad(stack.url, names, details),
    /** Sends the mails and pushes that are waiting. */
    drainQueue: () => drainQueue(stack.runtime),
    /** Runs a scheduled job now, by the server's movable clock. */
    async runJob(name: string) {
      const job = jobs.find(candidate => candidate.name === name);
      if (!job) throw new Error(`There is no job named ${name}.`);
      await job.run(stack.runtime);
    },
    async stop() {
      await stack.stop();
      await database.drop();
    },
  };
}

export type ScratchServer = Awaited<ReturnType<typeof startScratchServer>>;
