import { FREE_GOAL_LIMIT } from '@benchpot/domain/rules/goals';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { useGoals } from '../../api/startScreens';
import { GoalForm } from '../../components/goals/GoalForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Callout } from '../../components/ui/Callout';
import { showSuccess } from '../../feedback/toasts';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function NewGoalForm() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isPremium } = useTeam();
  const activeGoals = useGoals().data?.items.filter(goal => goal.status === 'active') ?? [];
  const needsPremium = !isPremium && activeGoals.length >= FREE_GOAL_LIMIT;
  return (
    <GoalForm
      banner={
        needsPremium && (
          <Callout
            icon={Crown}
            colour="yellow"
            title={t('goals.form.premiumTitle')}
            message={t('goals.form.premiumMessage')}
          />
        )
      }
      onSaved={goalId => {
        showSuccess(t('goals.form.created'));
        navigator.replace('Goal', { goalId });
      }}
    />
  );
}

export default function NewGoalScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('goals.new')}>
      <NewGoalForm />
    </AdminOnly>
  );
}
