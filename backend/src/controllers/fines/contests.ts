import { finesContract } from '@benchpot/domain/contract/fines';
import { canContestFine } from '@benchpot/domain/rules/fines';
import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';
import { conflict, forbidden } from '../../refusals';
import { logActivity } from '../../services/money/activity';
import { findCharge } from '../../services/money/charges';
import { notify } from '../../services/notices/notify';
import { handle } from '../handler';

const toActivityFields = (fine: ChargeRow) => ({
  memberId: fine.memberId,
  subjectId: fine.id,
  subject: fine.reason,
  amountCents: fine.amountCents,
});

async function wasUpheld({ db, team }: TeamScope, chargeId: string) {
  const activity = await db
    .selectFrom('activities')
    .select('id')
    .where('teamId', '=', team.id)
    .where('subjectId', '=', chargeId)
    .where('action', '=', 'fine_upheld')
    .executeTakeFirst();
  return activity !== undefined;
}

export const contestFine = handle(finesContract.contest, async (scope, { chargeId, message }) => {
  const fine = await findCharge(scope, chargeId);
  if (fine.kind !== 'fine' || fine.memberId !== scope.actor.id) throw forbidden('notYourFine');
  if (!canContestFine(fine, scope.actor.id)) throw conflict('fineNotContestable');
  if (await wasUpheld(scope, chargeId)) throw conflict('fineAlreadyUpheld');

  await scope.db
    .updateTable('charges')
    .set({ contest: message, adminsNotifiedOn: scope.today })
    .where('id', '=', chargeId)
    .execute();
  await logActivity(scope, { ...toActivityFields(fine), action: 'fine_contested', note: message });
  await notify(scope, {
    kind: 'fineContested',
    to: 'admins',
    category: null,
    important: true,
    params: { amount: fine.amountCents, reason: fine.reason, message },
    path: `charges/${chargeId}`,
  });
  return {};
});

export const upholdFine = handle(finesContract.uphold, async (scope, { chargeId, note }) => {
  const fine = await findCharge(scope, chargeId);
  if (fine.contest === null) throw conflict('fineNotContested');

  await scope.db.updateTable('charges').set({ contest: null }).where('id', '=', chargeId).execute();
  await logActivity(scope, { ...toActivityFields(fine), action: 'fine_upheld', note });
  await notify(scope, {
    kind: note ? 'fineUpheldWithNote' : 'fineUpheld',
    to: [fine.memberId],
    category: 'fines',
    params: { amount: fine.amountCents, reason: fine.reason, note: note ?? '' },
    path: `charges/${chargeId}`,
  });
  return {};
});
