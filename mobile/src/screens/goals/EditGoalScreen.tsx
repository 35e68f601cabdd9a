import { useTranslation } from 'react-i18next';
import { useGoal } from '../../api/goals';
import { GoalForm } from '../../components/goals/GoalForm';
import { AdminOnly } from '../../components/team/AdminOnly';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack, useParams } from '../../navigation/hooks';

export default function EditGoalScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const read = useGoal(useParams<'EditGoal'>().goalId);

  function handleSaved() {
    showSuccess(t('common.saved'));
    goBack();
  }

  return (
    <AdminOnly title={t('goals.edit')}>
      <LoadedScreen title={t('goals.edit')} read={read} skeleton={{ fields: 3, rows: 0 }}>
        {goal => <GoalForm goal={goal} onSaved={handleSaved} />}
      </LoadedScreen>
    </AdminOnly>
  );
}
