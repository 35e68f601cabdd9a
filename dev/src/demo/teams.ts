import type { SeedStep } from './seedStep';

export const createTeamSeedSteps = (): SeedStep[] => [];
