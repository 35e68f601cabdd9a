export type DutiesTables = Record<never, never>;
