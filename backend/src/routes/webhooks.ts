import { Router } from 'express';
import type { Runtime } from '../runtime';

export const webhookRoutes = (_runtime: Runtime) => Router();
