import type { TeamScope } from '../../db/scope';
import type { ChargeRow } from '../../db/tables/money';

const listPerMemberCharges = ({ db, team }: TeamScope, memberId: string) =>
  db
    .selectFrom('charges')
    .selectAll()
    .where('teamId', '=', team.id)
    .where('memberId', '=', memberId)
    .where('status', '<>', 'void')
    .where('kind', 'in', ['round', 'contribution'])
    .where('sourceId', 'is not', null)
    // Shares of a receipt that the kitty paid also have the kind 'round', but add up to its total.
    .where(
      'sourceId',
      'not in',
      db.selectFrom('receipts').select('id').where('teamId', '=', team.id),
    )
    .orderBy('chargedOn')
    .orderBy('seq')
    .execute();

/** A member owes one charge per round, and one per goal and period. */
const getChargeKey = ({ kind, sourceId, chargedOn }: ChargeRow) =>
  kind === 'contribution' ? `${sourceId} ${chargedOn}` : sourceId;

/** The charge with less paid on it; on a tie, one that no pending payment holds. */
function chooseChargeToVoid(sourceCharge: ChargeRow, targetCharge: ChargeRow) {
  if (sourceCharge.paidCents !== targetCharge.paidCents) {
    return sourceCharge.paidCents < targetCharge.paidCents ? sourceCharge : targetCharge;
  }
  return sourceCharge.heldBy ? targetCharge : sourceCharge;
}

/** For each round or contribution period that charges both members, the charge to void. */
export async function listDuplicateCharges(scope: TeamScope, sourceId: string, targetId: string) {
  const sourceCharges = await listPerMemberCharges(scope, sourceId);
  const targetCharges = await listPerMemberCharges(scope, targetId);
  const targetChargesByKey = new Map(targetCharges.map(charge => [getChargeKey(charge), charge]));
  return sourceCharges.flatMap(sourceCharge => {
    const targetCharge = targetChargesByKey.get(getChargeKey(sourceCharge));
    return targetCharge ? [chooseChargeToVoid(sourceCharge, targetCharge)] : [];
  });
}
