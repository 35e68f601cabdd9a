import type { CashSummary } from '@benchpot/domain/contract/cashBook';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../i18n/formats';
import { useSignedMoney } from '../../i18n/useSignedMoney';
import { palette } from '../../theme';
import { HeroPanel } from '../ui/HeroPanel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PotChart } from './PotChart';

export function PotSummary({ summary }: { summary: CashSummary }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const formatSignedMoney = useSignedMoney();
  return (
    <HeroPanel
      colour="paper"
      label={t('cashBook.pot')}
      value={formatMoney(summary.potCents)}
      detail={t(summary.potCents < 0 ? 'cashBook.negativePot' : 'cashBook.potDescription')}
    >
      <PotChart history={summary.history} />
      {summary.totals.length > 0 && (
        <Stack gap={4} style={styles.totals}>
          {summary.totals.map(({ kind, amountCents }) => (
            <Inline key={kind}>
              <Text grow>{t(`cashBook.totals.${kind}`)}</Text>
              <Text variant="strong">{formatSignedMoney(amountCents)}</Text>
            </Inline>
          ))}
        </Stack>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.line },
});
