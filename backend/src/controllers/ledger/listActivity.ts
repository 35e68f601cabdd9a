import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { afterCursor, PAGE_LIMIT, toPage } from '../../db/expressions';
import { isMemberVisible } from '../../services/money/visibility';
import { dayIn } from '../../support/zones';
import { handle } from '../handler';
import { selectActivities } from '../../services/money/queries';

export const listActivity = handle(ledgerContract.listActivity, async (scope, { cursor }) => {
  const rows = await selectActivities(scope)
    .select(isMemberVisible(scope, 'activities.memberId').as('isVisible'))
    .where(afterCursor(cursor, 'activities.seq'))
    .orderBy('activities.seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  const activities = rows.map(row => ({
    ...row,
    ...(!row.isVisible && { memberId: null, subjectId: null, note: null }),
    day: dayIn(scope.team.timeZone, row.createdAt),
  }));
  return toPage(activities, activity => [activity.seq]);
});
