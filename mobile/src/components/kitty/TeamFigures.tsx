import type { Kitty } from '@benchpot/domain/contract/kitty';
import type { BreakdownFigure } from '@benchpot/domain/contract/ledger';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useIsCramped } from '../../theme/layout';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export const FIGURE_ICONS = {
  collected: { icon: TrendingUp, colour: 'green' },
  outstanding: { icon: Hourglass, colour: 'orange' },
} as const;

function FigureTile({ figure, amountCents }: { figure: BreakdownFigure; amountCents: number }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const isCramped = useIsCramped();
  return (
    <Panel flush style={styles.tile} onPress={() => navigator.navigate('Breakdown', { figure })}>
      <Inline gap={6} justify="space-between">
        <Stack gap={0}>
          <Text variant="label">{t(`kitty.figures.${figure}.title`)}</Text>
          <Text variant="title">{formatMoney(amountCents)}</Text>
        </Stack>
        {!isCramped && <IconTile {...FIGURE_ICONS[figure]} />}
      </Inline>
    </Panel>
  );
}

export function PotLink({ kitty }: { kitty: Kitty }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  return (
    <Panel flush colour="tint">
      <ListRow
        leading={<IconTile icon={PiggyBank} colour="yellow" />}
        title={t('kitty.inThePot', { amount: formatMoney(kitty.potCents) })}
        detail={
          kitty.spentCents > 0
            ? t('kitty.spent', { amount: formatMoney(kitty.spentCents) })
            : t('kitty.seeCashBook')
        }
        chevron
        onPress={() => navigator.navigate('CashBook')}
      />
    </Panel>
  );
}

export function TeamFigures({ kitty }: { kitty: Kitty }) {
  return (
    <Stack>
      <Inline wrap align="stretch">
        <FigureTile figure="collected" amountCents={kitty.collectedCents} />
        <FigureTile figure="outstanding" amountCents={kitty.outstandingCents} />
      </Inline>
      <PotLink kitty={kitty} />
    </Stack>
  );
}

export function ActivityLink() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={ScrollText} colour="tint" />}
        title={t('kitty.activity.title')}
        detail={t('kitty.activity.description')}
        chevron
        onPress={() => navigator.navigate('Activity')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '46%', paddingHorizontal: 12, paddingVertical: 10 },
});
