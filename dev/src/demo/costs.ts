import type { Scene } from './story';

export const costsScenes = (): Scene[] => [];
