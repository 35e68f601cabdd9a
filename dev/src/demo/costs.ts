import type { SeedStep } from './seedStep';

export const createCostSeedSteps = (): SeedStep[] => [];
