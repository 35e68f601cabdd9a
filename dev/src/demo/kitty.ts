import type { SeedStep } from './seedStep';

export const createKittySeedSteps = (): SeedStep[] => [];
