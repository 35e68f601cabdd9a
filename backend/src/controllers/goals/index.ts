import type { Handler } from '../handler';

export const goalsHandlers: Handler[] = [];
