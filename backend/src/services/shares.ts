import { sumOf } from '@benchpot/domain/rules/amounts';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { sql } from 'kysely';
import { sumOrZero } from '../db/expressions';
import type { MemberScope, TeamScope } from '../db/scope';
import type { MemberRow } from '../db/tables/teams';
import { excuseCharges } from './money/chargeChanges';
import { listChargesBySource } from './money/charges';
import { notify } from './notices/notify';

const selectShares = ({ db, team }: TeamScope) =>
  db.selectFrom('charges').where('charges.teamId', '=', team.id);

/** The charges of a round or receipt in creation order, void ones included. */
export const listShares = (scope: TeamScope, sourceId: string) =>
  selectShares(scope)
    .innerJoin('members', 'members.id', 'charges.memberId')
    .where('members.teamId', '=', scope.team.id)
    .select(['charges.id', 'memberId', 'amountCents', 'paidCents', 'charges.status'])
    .select(['members.status as memberStatus', 'overdueFrom', 'contest', 'heldBy', 'eventId'])
    .where('sourceId', '=', sourceId)
    .orderBy('charges.seq')
    .execute();

export type ShareRow = Awaited<ReturnType<typeof listShares>>[number];

/** Aggregates non-void charges into one `ShareProgress` row. The caller adds which charges. */
export const selectShareProgress = (scope: TeamScope) =>
  selectShares(scope)
    .select([
      sql<number>`count(*)`.as('shareCount'),
      sql<number>`count(*) filter (where charges.status = 'paid')`.as('paidCount'),
      sumOrZero('charges.amountCents').as('chargedCents'),
      sumOrZero('charges.paidCents').as('paidCents'),
    ])
    .where('charges.status', '<>', 'void');

interface MemberAmounts {
  memberStatus: MemberRow['status'];
  status?: ShareRow['status'];
  amountCents: number;
  paidCents: number;
}

/** Admins get every row. Other members get the rows of removed members as one sum. */
export function collapseFormerMembers<Row extends MemberAmounts>(scope: MemberScope, rows: Row[]) {
  if (isAdmin(scope)) return { rows, formerMembers: null };
  const formerRows = rows.filter(row => row.memberStatus === 'removed' && row.status !== 'void');
  const total = {
    amountCents: sumOf(formerRows, row => row.amountCents),
    paidCents: sumOf(formerRows, row => row.paidCents),
  };
  return {
    rows: rows.filter(row => row.memberStatus === 'active'),
    formerMembers: formerRows.length > 0 ? total : null,
  };
}

/** Voids every charge of a round or goal, credits what was paid and notifies the members. */
export async function cancelShares(
  scope: TeamScope,
  source: { id: string; title: string; path: string },
) {
  const charges = await listChargesBySource(scope, source.id);
  await excuseCharges(scope, charges);
  await notify(scope, {
    kind: 'collectionCancelled',
    category: 'rounds',
    to: [...new Set(charges.map(charge => charge.memberId))],
    params: { title: source.title },
    path: source.path,
  });
}
