import type { Handler } from '../handler';

export const receiptsHandlers: Handler[] = [];
