import { Router } from 'express';
import type { Runtime } from '../runtime';

export const healthRoutes = ({ pool, logger }: Runtime) =>
  Router()
    .get('/api/alive', (_request, response) => {
      response.json({ alive: true });
    })
    .get('/api/health', async (_request, response) => {
      try {
        await pool.query('select 1');
        response.json({ ready: true });
      } catch (error) {
        logger.warn({ err: error }, 'the database does not answer');
        response.status(503).json({ ready: false });
      }
    });
