import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the address: addresses carry invite, statement and feed tokens. */
export const requestLog =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - startedAt);
      logger.info({ method: request.method, route, status: response.statusCode, ms }, 'request');
    });
    next();
  };
