import type { NoticeKind } from '@benchpot/domain/i18n/en/notices';
import type { MessageParams } from '@benchpot/domain/i18n/translator';
import type { PaymentRow } from '../../db/tables/money';
import type { Notice } from '../notices/notify';

/** Creates a notice for the payer that opens the payment's screen. */
export const createPayerNotice = (
  kind: NoticeKind,
  payment: PaymentRow,
  params?: MessageParams,
): Notice => ({
  kind,
  to: [payment.memberId],
  category: null,
  params: { amount: payment.amountCents, ...params },
  path: `payments/${payment.id}`,
});
