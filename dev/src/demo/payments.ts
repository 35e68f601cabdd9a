import type { SeedStep } from './seedStep';

export const createPaymentSeedSteps = (): SeedStep[] => [];
