import type { Handler } from '../handler';

export const eventsHandlers: Handler[] = [];
