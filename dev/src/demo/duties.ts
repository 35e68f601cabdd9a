import type { Scene } from './story';

export const dutiesScenes = (): Scene[] => [];
