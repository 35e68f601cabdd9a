import type { Job } from './job';

export const noticesJobs: Job[] = [];
