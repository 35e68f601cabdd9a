import type { Handler } from '../handler';

export const statementsHandlers: Handler[] = [];
