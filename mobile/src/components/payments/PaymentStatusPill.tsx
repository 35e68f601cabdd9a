import type { PaymentStatus } from '@benchpot/domain/rules/payments';
import { useTranslation } from 'react-i18next';
import type { Colour } from '../../theme';
import { Pill } from '../ui/Pill';

export const STATUS_COLOURS: Record<PaymentStatus, Colour> = {
  pending: 'yellow',
  succeeded: 'green',
  failed: 'red',
  rejected: 'red',
  expired: 'tint',
  cancelled: 'tint',
  reversed: 'tint',
};

export function PaymentStatusPill({ status }: { status: PaymentStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`pay.statuses.${status}`)} colour={STATUS_COLOURS[status]} />;
}
