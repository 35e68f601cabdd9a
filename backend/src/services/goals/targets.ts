import type { TeamScope } from '../../db/scope';
import { notify } from '../notices/notify';
import { savedCentsExpression } from './queries';

/** Notifies the admins, once per target, of each goal whose paid contributions have reached it. */
export async function notifyReachedTargets(scope: TeamScope) {
  const reachedGoals = await scope.db
    .updateTable('goals')
    .set(builder => ({ notifiedTargetCents: builder.ref('targetCents') }))
    .where('teamId', '=', scope.team.id)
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
