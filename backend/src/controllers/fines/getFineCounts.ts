import { finesContract } from '@benchpot/domain/contract/fines';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { chargeIsUnpaid } from '../../db/expressions';
import { handle } from '../handler';

export const getFineCounts = handle(finesContract.getCounts, scope => {
  const { db, team } = scope;
  const removedMemberIds = db
    .selectFrom('members')
    .select('id')
    .where('teamId', '=', team.id)
    .where('status', '=', 'removed');
  const unpaidCount = db
    .selectFrom('charges')
    .select(db.fn.countAll<number>().as('count'))
    .where('teamId', '=', team.id)
    .where('kind', '=', 'fine')
    .where(chargeIsUnpaid)
    .$if(!isAdmin(scope), query => query.where('memberId', 'not in', removedMemberIds));
  const contestedCount = unpaidCount.where('contest', 'is not', null);
  return db
    .selectNoFrom([
      unpaidCount.$asScalar().$notNull().as('unpaidCount'),
      contestedCount.$asScalar().$notNull().as('contestedCount'),
    ])
    .executeTakeFirstOrThrow();
});
