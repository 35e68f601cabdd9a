import type { Scene } from './story';

export const paymentsScenes = (): Scene[] => [];
