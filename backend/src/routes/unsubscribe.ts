import { Router } from 'express';
import type { Runtime } from '../runtime';

export const createUnsubscribeRouter = (_runtime: Runtime) => Router();
