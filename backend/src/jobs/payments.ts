import type { Job } from './job';

export const paymentsJobs: Job[] = [];
