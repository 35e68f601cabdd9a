import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { CHARGE_KINDS, COLLECTED_KINDS } from '@benchpot/domain/rules/charges';
import { sql } from 'kysely';
import { chargeIsUnpaid, toPage } from '../../db/expressions';
import { isMemberVisible } from '../../services/money/visibility';
import { handle } from '../handler';
import { selectChargePage } from '../../services/money/queries';

const FIGURES = {
  collected: {
    kinds: COLLECTED_KINDS,
    column: 'paidCents',
    condition: sql<boolean>`paid_cents > 0`,
  },
  outstanding: { kinds: CHARGE_KINDS, column: 'unpaidCents', condition: chargeIsUnpaid },
} as const;

export const getBreakdown = handle(ledgerContract.getBreakdown, async (scope, input) => {
  const { kinds, column, condition } = FIGURES[input.figure];
  const isVisible = isMemberVisible(scope, 'memberId');
  const selectedKinds = input.kind ? [input.kind] : kinds;

  const totalRows = await scope.db
    .selectFrom('chargeTotals')
    .select(['kind', `${column} as amountCents`, isVisible.as('isVisible')])
    .where('teamId', '=', scope.team.id)
    .where('kind', 'in', kinds)
    .execute();
  const charges = await selectChargePage(scope, input.cursor)
    .where(condition)
    .where(isVisible)
    .where('kind', 'in', kinds)
    .where('kind', 'in', selectedKinds)
    .execute();

  const totals = kinds.map(kind => ({
    kind,
    amountCents: sumOf(
      totalRows.filter(row => row.kind === kind),
      row => row.amountCents,
    ),
  }));
  const hiddenRows = totalRows.filter(row => !row.isVisible && selectedKinds.includes(row.kind));
  return {
    ...toPage(charges, charge => [charge.chargedOn, charge.seq]),
    totals: totals.filter(total => total.amountCents > 0),
    formerMembersCents: sumOf(hiddenRows, row => row.amountCents),
  };
});
