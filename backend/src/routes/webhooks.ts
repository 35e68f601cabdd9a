import { Router } from 'express';
import type { Runtime } from '../runtime';

export const createWebhookRouter = (_runtime: Runtime) => Router();
