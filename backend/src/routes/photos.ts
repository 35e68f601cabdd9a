import { Router } from 'express';
import type { Runtime } from '../runtime';

export const photoRoutes = (_runtime: Runtime) => Router();
