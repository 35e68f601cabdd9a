import type { Handler } from '../handler';

export const dutiesHandlers: Handler[] = [];
