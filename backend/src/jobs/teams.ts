import { asSystem } from '../db/asSystem';
import type { Runtime } from '../runtime';
import { restoreDeadline } from '../services/deletedTeams';
import { forEachDespiteFailures, onSchedule } from './job';

/** Deletes the teams that can no longer be restored, one per transaction. Their rows cascade. */
async function purgeDeletedTeams(runtime: Runtime) {
  const now = runtime.clock.now().toISOString();
  const teams = await asSystem(runtime, ({ db }) =>
    db.selectFrom('teams').select('id').where(restoreDeadline, '<=', now).execute(),
  );
  await forEachDespiteFailures(teams, team =>
    asSystem(runtime, ({ db }) =>
      db.deleteFrom('teams').where('id', '=', team.id).where(restoreDeadline, '<=', now).execute(),
    ),
  );
}

export const teamsJobs = [onSchedule('purge_deleted_teams', '40 3 * * *', purgeDeletedTeams)];
