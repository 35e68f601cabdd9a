import { Router } from 'express';
import type { Runtime } from '../runtime';

export const unsubscribeRoutes = (_runtime: Runtime) => Router();
