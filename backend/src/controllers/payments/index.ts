import type { Handler } from '../handler';

export const paymentsHandlers: Handler[] = [];
