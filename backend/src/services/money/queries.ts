import { charge } from '@benchpot/domain/contract/charges';
import { ledgerPayment } from '@benchpot/domain/contract/ledger';
import type { PaymentStatus } from '@benchpot/domain/rules/payments';
import { afterCursor, PAGE_LIMIT } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';

const CHARGE_COLUMNS = charge.keyof().options;
const PAYMENT_COLUMNS = ledgerPayment.keyof().options;

/** One page of the team's charges after `cursor`, newest first. */
export const selectChargePage = ({ db, team }: TeamScope, cursor: string | undefined) =>
  db
    .selectFrom('charges')
    .select([...CHARGE_COLUMNS, 'seq'])
    .where('teamId', '=', team.id)
    .where(afterCursor(cursor, 'chargedOn', 'seq'))
    .orderBy('chargedOn', 'desc')
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT);

/** Excludes reservations, which no user sees. */
export const selectPayments = ({ db, team }: TeamScope) =>
  db
    .selectFrom('payments')
    .select([...PAYMENT_COLUMNS, 'seq'])
    .where('teamId', '=', team.id)
    .where('status', '<>', 'reserved')
    .$narrowType<{ status: PaymentStatus }>();

/** `method` is null unless the activity is about a payment. */
export const selectActivities = ({ db, team }: TeamScope) =>
  db
    .selectFrom('activities')
    .selectAll()
    .select(builder =>
      builder
        .selectFrom('payments')
        .select('method')
        .whereRef('payments.id', '=', 'activities.subjectId')
        .as('method'),
    )
    .where('teamId', '=', team.id);
