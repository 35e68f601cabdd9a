import { Router } from 'express';
import type { Runtime } from '../runtime';

export const feedRoutes = (_runtime: Runtime) => Router();
