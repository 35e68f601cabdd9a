import type { Clock } from '../ports/clock';
import type { Runtime } from '../runtime';
import type { Queue } from '../services/queue';

export interface Job {
  name: string;
  /** A crontab pattern, in UTC. Each run catches up on whatever is due by the runtime's clock. */
  schedule?: string;
  run(runtime: Runtime, payload?: unknown): Promise<void>;
}

/** Throwing makes the queue try again later. */
export const onQueue = <Payload>(
  { name }: Queue<Payload>,
  run: (runtime: Runtime, payload: Payload) => Promise<void>,
): Job => ({ name, run });

export const onSchedule = (
  name: string,
  schedule: string,
  run: (runtime: Runtime) => Promise<void>,
): Job => ({ name, schedule, run });

/** Returns a function that tells whether `timeoutMs` has passed on `clock` since this call. */
export function startRunTimeout(clock: Clock, timeoutMs: number) {
  const deadlineMs = clock.now().getTime() + timeoutMs;
  return () => clock.now().getTime() >= deadlineMs;
}

/** Goes through all of them even if some fail, so that one team's trouble holds up no other. */
export async function forEachDespiteFailures<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
) {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) {
    throw new AggregateError(
      failures,
      `${failures.length} of ${items.length} failed, the first with ${String(failures[0])}`,
    );
  }
}
