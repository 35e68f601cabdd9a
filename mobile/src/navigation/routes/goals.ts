import type { RouteTable } from '../routeTable';

export type GoalParams = {
  Goals: undefined;
  Goal: { goalId: string };
  NewGoal: undefined;
  EditGoal: { goalId: string };
  /** With a `feature`, the screen returns to the previous one after a purchase. */
  Premium: { feature?: 'goals' | 'photos' } | undefined;
};

export const goalRoutes: RouteTable<GoalParams> = {
  Goals: { path: 'goals', load: () => import('../../screens/goals/GoalsScreen') },
  NewGoal: { path: 'goals/new', load: () => import('../../screens/goals/NewGoalScreen') },
  Goal: { path: 'goals/:goalId', load: () => import('../../screens/goals/GoalScreen') },
  EditGoal: {
    path: 'goals/:goalId/edit',
    load: () => import('../../screens/goals/EditGoalScreen'),
  },
  Premium: { path: 'premium', load: () => import('../../screens/premium/PremiumScreen') },
};
