import type { StatementResult } from '@benchpot/domain/contract/imports';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { Confetti } from '../payments/Confetti';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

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
      <Panel raised colour="green" style={styles.panel}>
        <Stack align="center">
          {paymentCount > 0 && <Confetti />}
          <IconTile icon={Check} size={56} />
        </Stack>
        <Stack gap={2} aria-live="polite">
          <Text variant="title" role="heading" aria-level={2} align="center">
            {paymentCount > 0
              ? t('imports.result.payments', { count: paymentCount })
              : t('common.done')}
          </Text>
          {paymentCount > 0 && (
            <Text variant="hero" align="center">
              {formatMoney(paymentCents)}
            </Text>
          )}
          {details
            .filter(({ count }) => count > 0)
            .map(({ key, count }) => (
              <Text key={key} align="center">
                {t(`imports.result.${key}`, { count })}
              </Text>
            ))}
        </Stack>
      </Panel>
      <Button look="plain" label={t('imports.anotherFile')} onPress={onRestart} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 56, paddingBottom: 24, gap: 20 },
});
