import { Router } from 'express';
import type { Runtime } from '../runtime';

export const createAvatarRouter = (_runtime: Runtime) => Router();
