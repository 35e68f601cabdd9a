import { MAX_SELECTED_CHARGES } from '@benchpot/domain/contract/bookkeeping';
import type {
  PaymentDetail,
  PaymentSummary,
  PayOverview,
  TransferTarget,
} from '@benchpot/domain/contract/payments';
import { sumOf } from '@benchpot/domain/rules/amounts';
import type { PaymentStatus } from '@benchpot/domain/rules/payments';
import { sql } from 'kysely';
import { chargeIsUnpaid, isAnyOf } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import type { PaymentRow } from '../../db/tables/money';
import type { MemberRow } from '../../db/tables/teams';
import { found } from '../../refusals';
import { getCreditCents } from '../money/credit';

/** `actor` is the signed-in member, or the member whom a statement link belongs to. */
export interface PayerScope extends TeamScope {
  actor: MemberRow;
}

// A payment that was recorded without a selection has only its allocations.
const coveredChargeIds = sql`case when payments.charge_ids = '{}'
  then array(select charge_id from allocations where payment_id = payments.id)
  else payments.charge_ids end`;

// A join, because row-level security keeps a condition that holds a subquery from using an index.
const firstCharge = sql<PaymentSummary['firstCharge']>`(
  select json_build_object('kind', kind, 'reason', charges.reason, 'times', times)
  from unnest((${coveredChargeIds})[1:1]) as covered (id) join charges using (id))`;

/** Selects the fields of `PaymentSummary` for the team's payments, without reservations. */
export const selectPaymentSummaries = ({ db, team, actor }: PayerScope) =>
  db
    .selectFrom('payments')
    .select([
      'id',
      'seq',
      'memberId',
      'method',
      'status',
      'amountCents',
      'paidOn',
      sql<string>`${team.currency}::text`.as('currency'),
      sql<number>`cardinality(${coveredChargeIds})`.as('chargeCount'),
      firstCharge.as('firstCharge'),
      sql<string | null>`case when status = 'pending' and member_id = ${actor.id} then url end`.as(
        'url',
      ),
    ])
    .where('teamId', '=', team.id)
    .where('status', '<>', 'reserved')
    .$narrowType<{ status: PaymentStatus }>();

const hasAllocations = ({ status }: Pick<PaymentRow, 'status'>) =>
  status === 'succeeded' || status === 'reversed';

function listPaymentCharges(
  { db, team }: TeamScope,
  payment: Pick<PaymentRow, 'id' | 'status' | 'chargeIds'>,
): Promise<PaymentDetail['charges']> {
  const charges = db
    .selectFrom('charges')
    .select(['id', 'kind', 'reason', 'times', 'status', 'chargedOn'])
    .select(['charges.amountCents as chargedCents', 'paidCents'])
    .where('charges.teamId', '=', team.id)
    .orderBy('chargedOn')
    .orderBy('seq');
  if (hasAllocations(payment)) {
    return charges
      .innerJoin('allocations', 'allocations.chargeId', 'charges.id')
      .select('allocations.amountCents')
      .where('allocations.paymentId', '=', payment.id)
      .execute();
  }
  const unpaidCents = sql<number | null>`
    case when ${chargeIsUnpaid} then amount_cents - paid_cents end`;
  return charges
    .select(unpaidCents.as('amountCents'))
    .where(isAnyOf('id', payment.chargeIds))
    .execute();
}

const getTransferTarget = ({ team, actor }: PayerScope): TransferTarget => ({
  accountHolder: team.accountHolder,
  iban: team.iban,
  reference: found(actor.paymentReferences[0]),
});

export async function getPaymentDetail(
  scope: PayerScope,
  paymentId: string,
): Promise<PaymentDetail> {
  const payment = found(
    await selectPaymentSummaries(scope)
      .select(['createdAt', 'expiresAt', 'closedAt', 'closedBy', 'reversedAt', 'reversedBy'])
      .select(['payeeId', 'note', 'reason', 'donatedCents', 'chargeIds'])
      .where('id', '=', paymentId)
      .executeTakeFirst(),
  );
  const charges = await listPaymentCharges(scope, payment);
  const allocatedCents = sumOf(charges, charge => charge.amountCents ?? 0);
  const creditedCents = hasAllocations(payment)
    ? payment.amountCents - allocatedCents - payment.donatedCents
    : 0;
  const isOwnPendingTransfer =
    payment.memberId === scope.actor.id &&
    payment.method === 'transfer' &&
    payment.status === 'pending';
  const transferTarget = isOwnPendingTransfer ? getTransferTarget(scope) : null;
  return { ...payment, charges, creditedCents, transferTarget };
}

export async function getPayOverview(
  scope: PayerScope,
  { recentPaymentCount }: { recentPaymentCount: number },
): Promise<PayOverview> {
  const { db, team, actor, today } = scope;
  const charges = await db
    .selectFrom('charges')
    .select(['id', 'kind', 'reason', 'times', 'status', 'amountCents', 'paidCents', 'contest'])
    .select(['chargedOn', 'dueOn', 'overdueFrom'])
    .where('teamId', '=', team.id)
    .where('memberId', '=', actor.id)
    .where(chargeIsUnpaid)
    .orderBy('chargedOn')
    .orderBy('seq')
    .limit(MAX_SELECTED_CHARGES)
    .execute();
  const ownPayments = selectPaymentSummaries(scope)
    .where('memberId', '=', actor.id)
    .orderBy('paidOn', 'desc')
    .orderBy('seq', 'desc');
  return {
    currency: team.currency,
    today,
    charges,
    creditCents: await getCreditCents(scope, actor.id),
    pendingPayments: await ownPayments.where('status', '=', 'pending').execute(),
    recentPayments: await ownPayments
      .where('status', '<>', 'pending')
      .limit(recentPaymentCount)
      .execute(),
    linkAvailability: getLinkAvailability(scope),
    ...getTransferTarget(scope),
  };
}

function getLinkAvailability({ world, team }: TeamScope): PayOverview['linkAvailability'] {
  if (!world.paymentProvider) return 'noProvider';
  return team.providerAccount ? 'available' : 'noProviderAccount';
}
