import { Router } from 'express';
import type { StandInContext } from './context';

export const createPaymentsStandIn = (_context: StandInContext) => ({
  adapter: undefined,
  pages: Router(),
});
