import type { StatementResult } from '@benchpot/domain/contract/imports';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { Button } from '../ui/Button';
import { ResultPanel } from '../ui/ResultPanel';
import { Screen } from '../ui/Screen';

/** The last step of a statement import: what was recorded. */
export function StatementSummary({
  result,
  onRestart,
}: {
  result: StatementResult;
  onRestart: () => void;
}) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const navigator = useNavigator();
  const { paymentCount, paymentCents, confirmedClaimCount, cashLineCount, skippedCount } = result;
  const hasPayments = paymentCount > 0;
  const details = [
    { key: 'claims', count: confirmedClaimCount },
    { key: 'cashLines', count: cashLineCount },
    { key: 'skipped', count: skippedCount },
  ] as const;
  return (
    <Screen
      title={t('imports.result.title')}
      footer={
        <Button
          label={t('imports.result.openKitty')}
          onPress={() => navigator.popTo('Tabs', { screen: 'Kitty' })}
        />
      }
    >
      <ResultPanel
        icon={Check}
        colour="green"
        title={
          hasPayments ? t('imports.result.payments', { count: paymentCount }) : t('common.done')
        }
        amount={hasPayments ? formatMoney(paymentCents) : undefined}
        messages={details
          .filter(({ count }) => count > 0)
          .map(({ key, count }) => t(`imports.result.${key}`, { count }))}
        hasConfetti={hasPayments}
      />
      <Button look="plain" label={t('imports.anotherFile')} onPress={onRestart} />
    </Screen>
  );
}
