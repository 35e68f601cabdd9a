import { unpaidCents } from '@benchpot/domain/rules/charges';
import type { DayRange } from '@benchpot/domain/rules/days';
import type { MemberScope } from '../../db/scope';
import type { documents } from '../../i18n/en/documents';
import { getTranslator } from '../../i18n/translate';
import type { CsvCell } from '../../services/files/writeCsv';
import { loadMemberLabels } from './memberLabels';
import { getPotBefore } from './reportFigures';

// Failed, expired, cancelled and rejected payments never held money.
const EXPORTED_PAYMENT_STATUSES = ['pending', 'succeeded', 'reversed'] as const;

function translateHeadings(
  { language, team }: MemberScope,
  columns: (keyof typeof documents.columns)[],
) {
  const translate = getTranslator(language);
  return columns.map(column =>
    translate(`documents.columns.${column}`, { currency: team.currency }),
  );
}

export async function buildChargeTable(
  scope: MemberScope,
  { from, to }: DayRange,
): Promise<CsvCell[][]> {
  const translate = getTranslator(scope.language);
  const getMemberLabel = await loadMemberLabels(scope);
  const charges = await scope.db
    .selectFrom('charges')
    .select(['chargedOn', 'memberId', 'kind', 'reason', 'amountCents', 'paidCents'])
    .select(['status', 'dueOn', 'note'])
    .where('teamId', '=', scope.team.id)
    .where(builder => builder.between('chargedOn', from, to))
    .orderBy('chargedOn')
    .orderBy('seq')
    .execute();
  return [
    translateHeadings(scope, [
      'date',
      'member',
      'kind',
      'reason',
      'amount',
      'paid',
      'unpaid',
      'status',
      'dueDate',
      'note',
    ]),
    ...charges.map(charge => [
      charge.chargedOn,
      getMemberLabel(charge.memberId),
      translate(`documents.chargeKinds.${charge.kind}`),
      charge.reason,
      { cents: charge.amountCents },
      { cents: charge.paidCents },
      { cents: unpaidCents(charge) },
      translate(`documents.chargeStatuses.${charge.status}`),
      charge.dueOn,
      charge.note,
    ]),
  ];
}

export async function buildPaymentTable(
  scope: MemberScope,
  { from, to }: DayRange,
): Promise<CsvCell[][]> {
  const translate = getTranslator(scope.language);
  const getMemberLabel = await loadMemberLabels(scope);
  const payments = await scope.db
    .selectFrom('payments')
    .select(['paidOn', 'memberId', 'method', 'amountCents', 'status', 'note', 'reason'])
    .where('teamId', '=', scope.team.id)
    .where('status', 'in', EXPORTED_PAYMENT_STATUSES)
    .where(builder => builder.between('paidOn', from, to))
    .orderBy('paidOn')
    .orderBy('seq')
    .$narrowType<{ status: (typeof EXPORTED_PAYMENT_STATUSES)[number] }>()
    .execute();
  return [
    translateHeadings(scope, ['date', 'member', 'method', 'amount', 'status', 'note', 'reason']),
    ...payments.map(payment => [
      payment.paidOn,
      getMemberLabel(payment.memberId),
      translate(`documents.paymentMethods.${payment.method}`),
      { cents: payment.amountCents },
      translate(`documents.paymentStatuses.${payment.status}`),
      payment.note,
      payment.reason,
    ]),
  ];
}

export async function buildCashBookTable(
  scope: MemberScope,
  { from, to }: DayRange,
): Promise<CsvCell[][]> {
  const translate = getTranslator(scope.language);
  const getMemberLabel = await loadMemberLabels(scope);
  const entries = await scope.db
    .selectFrom('cashEntries')
    .select([
      'bookedOn',
      'kind',
      'title',
      'memberId',
      'amountCents',
      'reversed',
      'reversesId',
      'reason',
    ])
    .where('teamId', '=', scope.team.id)
    .where(builder => builder.between('bookedOn', from, to))
    .orderBy('bookedOn')
    .orderBy('seq')
    .execute();
  const rows: CsvCell[][] = [
    translateHeadings(scope, [
      'date',
      'kind',
      'description',
      'member',
      'amount',
      'balance',
      'status',
      'reason',
    ]),
  ];
  let balanceCents = await getPotBefore(scope, from);
  for (const entry of entries) {
    balanceCents += entry.amountCents;
    const status = entry.reversesId ? 'reversal' : entry.reversed && 'reversed';
    rows.push([
      entry.bookedOn,
      translate(`documents.cashKinds.${entry.kind}`),
      entry.title,
      getMemberLabel(entry.memberId),
      { cents: entry.amountCents },
      { cents: balanceCents },
      status ? translate(`documents.cashStatuses.${status}`) : null,
      entry.reason,
    ]);
  }
  return rows;
}
