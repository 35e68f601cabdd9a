import type { Handler } from '../handler';

export const noticesHandlers: Handler[] = [];
