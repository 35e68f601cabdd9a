import { goalsJobs } from './goals';
import { housekeepingJobs } from './housekeeping';
import { mailJobs } from './mail';
import { noticesJobs } from './notices';
import { paymentsJobs } from './payments';
import { remindersJobs } from './reminders';

export const jobs = [
  ...mailJobs,
  ...noticesJobs,
  ...remindersJobs,
  ...paymentsJobs,
  ...goalsJobs,
  ...housekeepingJobs,
];
