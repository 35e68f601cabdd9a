import { Router } from 'express';
import type { Runtime } from '../runtime';

export const createExportRouter = (_runtime: Runtime) => Router();
