import type { SeedStep } from './seedStep';

export const createFineSeedSteps = (): SeedStep[] => [];
