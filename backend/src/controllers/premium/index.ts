import type { Handler } from '../handler';

export const premiumHandlers: Handler[] = [];
