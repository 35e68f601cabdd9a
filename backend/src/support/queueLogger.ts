import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export const queueLogger = (logger: Logger) =>
  new QueueLogger(() => (level, message) => logger[LEVELS[level]](message));
