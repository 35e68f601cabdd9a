import type { Job } from './job';

export const housekeepingJobs: Job[] = [];
