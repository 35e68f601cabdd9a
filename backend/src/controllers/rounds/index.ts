import type { Handler } from '../handler';

export const roundsHandlers: Handler[] = [];
