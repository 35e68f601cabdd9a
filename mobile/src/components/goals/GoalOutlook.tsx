import type { Goal } from '@benchpot/domain/contract/goals';
import { getProjectedCents, suggestContribution } from '@benchpot/domain/rules/goals';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Callout } from '../ui/Callout';

/** Says whether the goal will reach its target, or why it is not running. */
export function GoalOutlook({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { members, isAdmin } = useTeam();
  const formatMoney = useMoney();
  const { status, targetCents } = goal;
  const spendAction = isAdmin &&
    goal.savedCents > 0 && {
      label: t('goals.outlook.spend'),
      onPress: () => navigator.navigate('NewCashEntry', { kind: 'spending', title: goal.name }),
    };

  if (goal.savedCents >= targetCents) {
    return (
      <Callout
        icon={PartyPopper}
        colour="green"
        title={t('goals.outlook.reachedTitle')}
        message={t(
          `goals.outlook.${goal.nextContributionOn ? 'reachedRunning' : 'reachedMessage'}`,
        )}
        action={spendAction}
      />
    );
  }
  if (status !== 'active') {
    return (
      <Callout
        title={t(`goals.outlook.${status}Title`)}
        message={t(`goals.outlook.${status}Message`)}
        action={spendAction}
      />
    );
  }

  const plan = { ...goal, memberCount: members.length };
  const projectedCents = getProjectedCents(plan, goal.contributionCents);
  if (projectedCents >= targetCents) {
    return (
      <Callout
        icon={TrendingUp}
        title={t('goals.outlook.onCourseTitle')}
        message={t('goals.outlook.onCourseMessage', { total: formatMoney(projectedCents) })}
      />
    );
  }
  const suggestedCents = suggestContribution(plan);
  return (
    <Callout
      icon={TrendingDown}
      colour="yellow"
      title={t('goals.outlook.shortTitle', { amount: formatMoney(targetCents - projectedCents) })}
      message={
        suggestedCents
          ? t('goals.outlook.shortMessage', { amount: formatMoney(suggestedCents) })
          : t('goals.outlook.shortNoPeriods')
      }
    />
  );
}
