import type { Scene } from './story';

export const finesScenes = (): Scene[] => [];
