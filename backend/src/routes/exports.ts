import { Router } from 'express';
import type { Runtime } from '../runtime';

export const exportRoutes = (_runtime: Runtime) => Router();
