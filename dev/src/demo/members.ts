import type { SeedStep } from './seedStep';

export const createMemberSeedSteps = (): SeedStep[] => [];
