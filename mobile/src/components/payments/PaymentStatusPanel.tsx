import type { PaymentSummary } from '@benchpot/domain/contract/payments';
import type { PaymentStatus } from '@benchpot/domain/rules/payments';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../i18n/formats';
import { IconTile, type Glyph } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Confetti } from './Confetti';
import { STATUS_COLOURS } from './PaymentStatusPill';
import { getPendingMethod } from './PendingPaymentRow';

const STATUS_ICONS: Record<PaymentStatus, Glyph> = {
  pending: Hourglass,
  succeeded: Check,
  failed: X,
  rejected: X,
  expired: TimerOff,
  cancelled: Ban,
  reversed: Undo2,
};

interface Props {
  payment: Pick<PaymentSummary, 'method' | 'status' | 'amountCents' | 'currency'>;
  /** Only the payer gets confetti. */
  isPayer: boolean;
  /** Replaces the default message, which addresses the payer. */
  message?: string;
}

export function PaymentStatusPanel({ payment, isPayer, message }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney(payment.currency);
  const { status } = payment;
  const state = status === 'pending' ? (`${getPendingMethod(payment)}Pending` as const) : status;
  return (
    <Panel raised colour={STATUS_COLOURS[status]} style={styles.panel}>
      <Stack align="center">
        {isPayer && status === 'succeeded' && <Confetti />}
        <View style={styles.rotated}>
          <IconTile icon={STATUS_ICONS[status]} size={56} />
        </View>
      </Stack>
      <Stack gap={2} aria-live="polite">
        <Text variant="title" role="heading" aria-level={2} align="center">
          {t(`pay.payment.states.${state}.title`)}
        </Text>
        <Text variant="hero" align="center">
          {formatMoney(payment.amountCents)}
        </Text>
        <Text align="center">{message ?? t(`pay.payment.states.${state}.message`)}</Text>
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 24, paddingBottom: 20, gap: 14 },
  rotated: { transform: [{ rotate: '-7deg' }] },
});
