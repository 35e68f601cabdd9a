import type { Kitty } from '@benchpot/domain/contract/kitty';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKitty } from '../../api/startScreens';
import { GoalsSection } from '../../components/goals/GoalsSection';
import { BalanceList } from '../../components/kitty/BalanceList';
import { ActivityLink, PotLink, TeamFigures } from '../../components/kitty/TeamFigures';
import { LazyNextEventCard } from '../../components/kitty/LazyNextEventCard';
import { MyBalancePanel } from '../../components/kitty/MyBalancePanel';
import { SetupChecklist, SkippedSetupSteps } from '../../components/kitty/SetupChecklist';
import { PendingPaymentsBanner } from '../../components/payments/PendingPaymentsBanner';
import { TabScreen } from '../../components/team/TabScreen';
import { Failed } from '../../components/ui/Loaded';
import { Skeleton } from '../../components/ui/Skeleton';
import { Inline, Stack } from '../../components/ui/Stack';
import { useTeam } from '../../stores/team';
import { sizes } from '../../theme';
import { useIsWide } from '../../theme/layout';

function renderSections(kitty: Kitty | undefined, isAdmin: boolean) {
  if (!kitty) {
    return {
      summary: <Skeleton cards={[132]} rows={0} />,
      figures: <Skeleton cards={[64, 58]} rows={0} />,
      balances: <Skeleton />,
    };
  }
  const balances = <BalanceList kitty={kitty} />;
  if (kitty.setup && isAdmin) {
    return {
      summary: <SetupChecklist setup={kitty.setup} />,
      figures: kitty.potCents !== 0 && <PotLink kitty={kitty} />,
      balances,
    };
  }
  return {
    summary: <MyBalancePanel kitty={kitty} />,
    figures: (
      <>
        <TeamFigures kitty={kitty} />
        {isAdmin && <SkippedSetupSteps kitty={kitty} />}
      </>
    ),
    balances,
  };
}

/** Mounts the other features' sections while `kitty` loads, so that all requests start together. */
function KittyLayout({ kitty }: { kitty: Kitty | undefined }) {
  const isWide = useIsWide();
  const { summary, figures, balances } = renderSections(kitty, useTeam().isAdmin);
  const activityLink = !kitty?.setup && <ActivityLink />;
  // Both layouts share one tree, so the list keeps its search and order when a tablet rotates.
  return (
    <Inline align="flex-start" gap={24}>
      <Stack gap={sizes.gutter} style={styles.mainColumn}>
        {summary}
        {!isWide && (
          <>
            <PendingPaymentsBanner />
            {figures}
            <GoalsSection />
          </>
        )}
        {balances}
        {!isWide && activityLink}
      </Stack>
      {isWide && (
        <Stack gap={sizes.gutter} style={styles.sideColumn}>
          {figures}
          <PendingPaymentsBanner />
          <GoalsSection />
          <LazyNextEventCard />
          {activityLink}
        </Stack>
      )}
    </Inline>
  );
}

export function KittyScreen() {
  const { t } = useTranslation();
  const { data: kitty, error, refetch } = useKitty();
  return (
    <TabScreen title={t('common.tabs.Kitty')} wide={useIsWide()}>
      {!kitty && error ? <Failed error={error} onRetry={refetch} /> : <KittyLayout kitty={kitty} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  mainColumn: { flex: 3, minWidth: 0 },
  sideColumn: { flex: 2, minWidth: 280 },
});
