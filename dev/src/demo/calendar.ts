import type { Scene } from './story';

export const calendarScenes = (): Scene[] => [];
