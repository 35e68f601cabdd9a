export type CostsTables = Record<never, never>;
