import type { Player } from '@benchpot/dev/apiClient';
import type { createRandom } from '@benchpot/dev/random';
import type { ScratchServer } from '@benchpot/dev/scratchServer';
import type { MoneyModel } from './model';

type Random = ReturnType<typeof createRandom>;

export interface ActionContext {
  server: ScratchServer;
  admin: Player;
  /** In alphabetical order, like `model.memberIds`. The first is `admin`. */
  players: Player[];
  model: MoneyModel;
  random: Random;
}

export interface Action<Target = unknown> {
  name: string;
  /** The relative probability of being picked. Defaults to 1. */
  weight?: number;
  /** What the action can be applied to now. The runner skips an action without targets. */
  listTargets(model: MoneyModel): Target[];
  /** Applies the action to the server through the API, and to `context.model`. */
  run(context: ActionContext, target: Target): Promise<void>;
}

/** Infers the type of `run`'s target from `listTargets`. */
export const defineAction = <Target>(action: Action<Target>): Action => action;

/** An integer from 1 to `maxCents`. */
export const pickAmount = (random: Random, maxCents: number) => 1 + random.below(maxCents);

/** A non-empty subset of `items`, in their original order. */
export function pickSubset<Item>(random: Random, items: readonly Item[]) {
  const requiredItem = random.pick(items);
  return items.filter(item => item === requiredItem || random.below(2) === 0);
}
