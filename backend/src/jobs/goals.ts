import type { Job } from './job';

export const goalsJobs: Job[] = [];
