import type { Scene } from './story';

export const teamsScenes = (): Scene[] => [];
