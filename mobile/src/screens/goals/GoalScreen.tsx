import type { Goal } from '@benchpot/domain/contract/goals';
import { getProgressPercent } from '@benchpot/domain/rules/goals';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoal } from '../../api/goals';
import { UnpaidReminder } from '../../components/costs/UnpaidReminder';
import { ContributorList, getOwedCents } from '../../components/goals/ContributorList';
import { GoalOutlook } from '../../components/goals/GoalOutlook';
import { ManageGoalSheet, ReactivateGoalSheet } from '../../components/goals/GoalSheets';
import { Button, IconButton } from '../../components/ui/Button';
import { HeroPanel } from '../../components/ui/HeroPanel';
import { IconTile } from '../../components/ui/Icon';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Meter } from '../../components/ui/Meter';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { useDates, useMoney } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function GoalHeader({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const dates = useDates();
  const percent = getProgressPercent(goal);
  return (
    <>
      <HeroPanel
        colour={goal.status === 'active' ? 'lime' : 'tint'}
        label={goal.name}
        value={formatMoney(goal.savedCents)}
        detail={t('goals.ofTargetBy', {
          target: formatMoney(goal.targetCents),
          deadline: dates.day(goal.deadline, 'withYear'),
        })}
        trailing={<Pill label={t('goals.percent', { percent })} />}
      >
        <Meter
          label={t('goals.percentSaved', { percent })}
          total={goal.targetCents}
          parts={[{ value: goal.savedCents, colour: 'blue' }]}
        />
      </HeroPanel>
      <GoalOutlook goal={goal} />
      {goal.nextContributionOn !== null && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Repeat} colour="lime" />}
            title={t(`goals.rates.${goal.period}`, { amount: formatMoney(goal.contributionCents) })}
            detail={t('goals.detail.next', {
              count: goal.remainingPeriodCount,
              date: dates.day(goal.nextContributionOn, 'withWeekday'),
            })}
          />
        </RowGroup>
      )}
      <UnpaidReminder unpaid={goal.contributors.filter(row => getOwedCents(row) > 0)} />
    </>
  );
}

function GoalDetail({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin, me } = useTeam();
  const [sheet, setSheet] = useState<'manage' | 'reactivate'>();
  const closeSheet = () => setSheet(undefined);

  const canReactivate = isAdmin && goal.status === 'inactive';
  const isOwing = goal.contributors.some(row => row.memberId === me.id && getOwedCents(row) > 0);
  const footer = canReactivate ? (
    <Button label={t('goals.reactivate.action')} onPress={() => setSheet('reactivate')} />
  ) : (
    isOwing && <Button label={t('goals.detail.pay')} onPress={() => navigator.navigate('Pay')} />
  );
  const actions = isAdmin && goal.status !== 'cancelled' && (
    <>
      <IconButton
        icon={Pencil}
        label={t('goals.edit')}
        onPress={() => navigator.navigate('EditGoal', { goalId: goal.id })}
      />
      <IconButton icon={Ellipsis} label={t('goals.manage')} onPress={() => setSheet('manage')} />
    </>
  );
  return (
    <Screen title={t('goals.goal')} scrolls={false} actions={actions} footer={footer}>
      <ContributorList goal={goal} header={<GoalHeader goal={goal} />} />
      {sheet === 'manage' && <ManageGoalSheet goal={goal} onClose={closeSheet} />}
      {sheet === 'reactivate' && <ReactivateGoalSheet goal={goal} onClose={closeSheet} />}
    </Screen>
  );
}

export default function GoalScreen() {
  const { t } = useTranslation();
  const read = useGoal(useParams<'Goal'>().goalId);
  return (
    <LoadedScreen title={t('goals.goal')} read={read} skeleton={{ cards: [136, 74, 58] }}>
      {goal => <GoalDetail goal={goal} />}
    </LoadedScreen>
  );
}
