import type { ShareProgress } from '@benchpot/domain/contract/shares';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import { isAnyOf } from '../db/expressions';
import type { MemberScope, TeamScope } from '../db/scope';
import type { MemberRow } from '../db/tables/teams';
import { excuseCharges } from './money/chargeChanges';
import { listChargesBySource } from './money/charges';
import { notify } from './notices/notify';

/** The charges of the given rounds or receipts in creation order, void ones included. */
const selectShares = ({ db, team }: TeamScope, sourceIds: readonly string[]) =>
  db
    .selectFrom('charges')
    .innerJoin('members', 'members.id', 'charges.memberId')
    .select(['sourceId', 'memberId', 'amountCents', 'paidCents'])
    .select(['charges.status', 'members.status as memberStatus'])
    .where('charges.teamId', '=', team.id)
    .where(isAnyOf('sourceId', sourceIds))
    .orderBy('charges.seq');

/** Only the columns that a summary needs: a page of rounds has about a thousand shares. */
export const listShareAmounts = (scope: TeamScope, sourceIds: readonly string[]) =>
  selectShares(scope, sourceIds).execute();

export const listShares = (scope: TeamScope, sourceId: string) =>
  selectShares(scope, [sourceId])
    .select(['charges.id', 'overdueFrom', 'contest', 'heldBy', 'eventId'])
    .execute();

export type ShareAmounts = Awaited<ReturnType<typeof listShareAmounts>>[number];
export type ShareRow = Awaited<ReturnType<typeof listShares>>[number];

export function getShareProgress(shares: readonly ShareAmounts[]): ShareProgress {
  const counted = shares.filter(share => share.status !== 'void');
  return {
    shareCount: counted.length,
    paidCount: counted.filter(share => share.status === 'paid').length,
    chargedCents: sumOf(counted, share => share.amountCents),
    paidCents: sumOf(counted, share => share.paidCents),
  };
}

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
