import type { Scene } from './story';

export const goalsScenes = (): Scene[] => [];
