import type { Job } from './job';

export const remindersJobs: Job[] = [];
