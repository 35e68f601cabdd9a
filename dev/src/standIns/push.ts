import { Router } from 'express';
import type { StandInContext } from './context';

export const createPushStandIn = (_context: StandInContext) => ({
  adapter: undefined,
  pages: Router(),
});
