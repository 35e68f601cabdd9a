import { isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { notify } from '../notices/notify';
import { savedCentsExpression } from './queries';

/** Notifies the admins, once per target, of each of `goalIds` whose contributions have reached it. */
export async function notifyReachedTargets(scope: TeamScope, goalIds: readonly string[]) {
  if (goalIds.length === 0) return;
  const reachedGoals = await scope.db
    .updateTable('goals')
    .set(builder => ({ notifiedTargetCents: builder.ref('targetCents') }))
    .where('teamId', '=', scope.team.id)
    .where(isAnyOf('id', goalIds))
    .whereRef('notifiedTargetCents', '<', 'targetCents')
    .where('targetCents', '<=', savedCentsExpression)
    .returning(['id', 'name', 'targetCents'])
    .execute();
  // Without an actor, the admin who recorded the last payment is notified too.
  const systemScope = { ...scope, actor: null };
  for (const { id, name, targetCents } of reachedGoals) {
    await notify(systemScope, {
      kind: 'goalReached',
      category: 'rounds',
      to: 'admins',
      params: { name, amount: targetCents },
      path: `goals/${id}`,
    });
  }
}
