import { day } from '@benchpot/domain/contract/fields';
import type { Goal, GoalInput } from '@benchpot/domain/contract/goals';
import { addDays } from '@benchpot/domain/rules/days';
import {
  getLatestDeadline,
  getProjectedCents,
  listPeriods,
  suggestContribution,
  type ContributionPlan,
} from '@benchpot/domain/rules/goals';
import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useTeam, type OpenTeam } from '../../stores/team';
import { Callout } from '../ui/Callout';

/** Null until the form has a target and valid dates. */
function buildPlan(team: OpenTeam, values: GoalInput, goal?: Goal): ContributionPlan | null {
  const { today } = team;
  const startsOn = day.safeParse(values.startsOn).data;
  const deadline = day.safeParse(values.deadline).data;
  if (!values.targetCents || !startsOn || !deadline) return null;
  if (deadline > getLatestDeadline(today)) return null;

  const hasStarted = goal !== undefined && goal.startsOn <= today;
  const range = { from: hasStarted ? addDays(today, 1) : today, to: deadline };
  return {
    targetCents: values.targetCents,
    chargedCents: goal?.chargedCents ?? 0,
    remainingPeriodCount: listPeriods({ startsOn, period: values.period }, range).length,
    memberCount: team.members.length,
  };
}

interface Props {
  values: GoalInput;
  /** The goal being edited. */
  goal?: Goal;
  onAccept: (contributionCents: number) => void;
}

/** Offers the contribution that reaches the target, or confirms that the entered one does. */
export function ContributionSuggestion({ values, goal, onAccept }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const plan = buildPlan(useTeam(), values, goal);
  const suggestedCents = plan && suggestContribution(plan);
  if (!plan || !suggestedCents) return null;

  const basis = t('goals.form.basis', {
    count: plan.remainingPeriodCount,
    memberCount: plan.memberCount,
  });
  if (values.contributionCents >= suggestedCents) {
    const total = formatMoney(getProjectedCents(plan, values.contributionCents));
    const title = t('goals.form.enough', { total });
    return <Callout icon={TrendingUp} colour="lime" title={title} message={basis} />;
  }
  const amount = formatMoney(suggestedCents);
  return (
    <Callout
      icon={Target}
      title={t('goals.form.suggestion', { amount })}
      message={basis}
      action={{
        label: t('goals.form.useSuggestion', { amount }),
        onPress: () => onAccept(suggestedCents),
      }}
    />
  );
}
