import type { RouteTable } from '../routeTable';

export type GoalParams = {
  Goals: undefined;
  Goal: { goalId: string };
  NewGoal: undefined;
  Premium: undefined;
};

export const goalRoutes: RouteTable<GoalParams> = {};
