import { asSystem, asSystemInTeam } from '../db/asSystem';
import { listTeamIdsToRemind, sendDueReminders } from '../services/reminders/scheduledReminders';
import { forEachDespiteFailures, onSchedule } from './job';

export const remindersJobs = [
  onSchedule('send_reminders', '5 * * * *', async runtime => {
    const teamIds = await asSystem(runtime, listTeamIdsToRemind);
    await forEachDespiteFailures(teamIds, teamId =>
      asSystemInTeam(runtime, teamId, sendDueReminders),
    );
  }),
];
