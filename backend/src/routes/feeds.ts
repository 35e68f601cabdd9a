import { Router } from 'express';
import type { Runtime } from '../runtime';

export const createFeedRouter = (_runtime: Runtime) => Router();
