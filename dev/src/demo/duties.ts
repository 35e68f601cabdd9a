import type { SeedStep } from './seedStep';

export const createDutySeedSteps = (): SeedStep[] => [];
