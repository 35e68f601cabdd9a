import { Router } from 'express';
import type { Runtime } from '../runtime';

export const createPhotoRouter = (_runtime: Runtime) => Router();
