import { goalsJobs } from './goals';
import { housekeepingJobs } from './housekeeping';
import { mailJobs } from './mail';
import { noticesJobs } from './notices';
import { paymentsJobs } from './payments';
import { remindersJobs } from './reminders';
import { teamsJobs } from './teams';

export const jobs = [
  ...mailJobs,
  ...noticesJobs,
  ...remindersJobs,
  ...paymentsJobs,
  ...goalsJobs,
  ...teamsJobs,
  ...housekeepingJobs,
];
