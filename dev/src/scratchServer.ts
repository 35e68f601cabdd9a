import { jobs } from '@benchpot/backend/jobs/index';
import { drainQueue } from '@benchpot/backend/jobs/worker';
import { createClient, createTeamWithPlayers, signUp, type TeamDetails } from './apiClient';
import { createScratchDatabase } from './databases';
import { startStack, type Stack, type StackOptions } from './stack';

/** Starts a server on a temporary database, which `stop` drops. */
export async function startScratchServer(options: Partial<StackOptions> = {}) {
  const database = await createScratchDatabase();
  const stack = await startStack({ ...options, databaseUrl: database.url });
  const replicas: Stack[] = [];
  return {
    ...stack,
    databaseUrl: database.url,
    anonymousClient: createClient(stack.url),
    signUp: (name: string, email?: string) => signUp(stack.url, name, email),
    /** Returns one player per name. The first is the admin. */
    createTeam: <const Names extends readonly [string, ...string[]]>(
      names: Names,
      details?: TeamDetails,
    ) => createTeamWithPlayers(stack.url, names, details),
    /** Starts another server instance on the same database. */
    async startReplica() {
      const replica = await startStack({ ...options, databaseUrl: database.url });
      replicas.push(replica);
      return replica;
    },
    /** Runs the queued jobs, such as mail and push deliveries. */
    drainQueue: () => drainQueue(stack.runtime),
    /** Runs a scheduled job once, at the current time of `clock`. */
    async runJob(name: string) {
      const job = jobs.find(candidate => candidate.name === name);
      if (!job) throw new Error(`Unknown job name: "${name}".`);
      await job.run(stack.runtime);
    },
    async stop() {
      await Promise.all([stack, ...replicas].map(instance => instance.stop()));
      await database.drop();
    },
  };
}

export type ScratchServer = Awaited<ReturnType<typeof startScratchServer>>;
