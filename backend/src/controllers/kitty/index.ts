import type { Handler } from '../handler';

export const kittyHandlers: Handler[] = [];
