import { Router } from 'express';
import type { StandInContext } from './context';

export const createStoreStandIn = (_context: StandInContext) => ({
  adapter: undefined,
  pages: Router(),
});
