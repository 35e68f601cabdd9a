import type { SeedStep } from './seedStep';

export const createCalendarSeedSteps = (): SeedStep[] => [];
