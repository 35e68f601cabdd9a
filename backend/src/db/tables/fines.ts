export type FinesTables = Record<never, never>;
