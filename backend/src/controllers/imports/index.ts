import type { Handler } from '../handler';

export const importsHandlers: Handler[] = [];
