import type { Scene } from './story';

export const kittyScenes = (): Scene[] => [];
