import type { Handler } from '../handler';

export const bookkeepingHandlers: Handler[] = [];
