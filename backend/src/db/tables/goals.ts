export type GoalsTables = Record<never, never>;
