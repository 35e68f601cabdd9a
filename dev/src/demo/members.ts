import type { Scene } from './story';

export const membersScenes = (): Scene[] => [];
