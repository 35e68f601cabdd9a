import { Router } from 'express';
import type { Runtime } from '../runtime';

export const avatarRoutes = (_runtime: Runtime) => Router();
