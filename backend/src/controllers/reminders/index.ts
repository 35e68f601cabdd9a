import type { Handler } from '../handler';

export const remindersHandlers: Handler[] = [];
