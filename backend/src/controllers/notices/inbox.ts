import { noticesContract } from '@benchpot/domain/contract/notices';
import { afterCursor, PAGE_LIMIT, toPage } from '../../db/expressions';
import type { MemberScope } from '../../db/scope';
import { renderNotice } from '../../services/notices/renderNotice';
import { dayIn } from '../../support/zones';
import { handle } from '../handler';

const selectMyNotices = ({ db, team, user }: MemberScope) =>
  db.selectFrom('notices').where('userId', '=', user.id).where('teamId', '=', team.id);

export const inboxHandlers = [
  handle(noticesContract.list, async (scope, { cursor }) => {
    const rows = await selectMyNotices(scope)
      .select(['id', 'seq', 'teamId', 'kind', 'category', 'path', 'createdAt', 'readAt'])
      .select(['params', 'memberIdsByParam'])
      .where(afterCursor(cursor, 'seq'))
      .orderBy('seq', 'desc')
      .limit(PAGE_LIMIT)
      .execute();
    const notices = rows.map(row => ({
      ...row,
      ...renderNotice(row, scope.language),
      createdOn: dayIn(scope.team.timeZone, row.createdAt),
      isRead: row.readAt !== null,
    }));
    return toPage(notices, notice => [notice.seq]);
  }),

  handle(noticesContract.getUnreadCount, scope =>
    selectMyNotices(scope)
      .select(scope.db.fn.countAll<number>().as('unreadCount'))
      .where('readAt', 'is', null)
      .executeTakeFirstOrThrow(),
  ),

  handle(noticesContract.markRead, async ({ db, team, user, now }, { throughSeq }) => {
    let update = db
      .updateTable('notices')
      .set({ readAt: now })
      .where('userId', '=', user.id)
      .where('teamId', '=', team.id)
      .where('readAt', 'is', null);
    if (throughSeq !== undefined) update = update.where('seq', '<=', throughSeq);
    await update.execute();
    return {};
  }),
];
