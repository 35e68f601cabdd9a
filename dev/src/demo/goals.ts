import type { SeedStep } from './seedStep';

export const createGoalSeedSteps = (): SeedStep[] => [];
