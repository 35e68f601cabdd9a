import type { Goal } from '@benchpot/domain/contract/goals';
import Ban from 'lucide-react-native/icons/ban';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelGoal, useDeactivateGoal, useReactivateGoal } from '../../api/goals';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { SwitchField } from '../form/ChoiceFields';
import { SubmitButton } from '../form/FormFooter';
import { useWriteForm } from '../form/useWriteForm';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RowGroup } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  goal: Goal;
  onClose: () => void;
}

const ACTIONS = [
  { name: 'deactivate', icon: Pause, colour: 'yellow', look: 'primary' },
  { name: 'cancel', icon: Ban, colour: 'red', look: 'danger' },
] as const;

/** The admin's menu for a goal. Choosing an action replaces it with a confirmation. */
export function ManageGoalSheet({ goal, onClose }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const writes = { deactivate: useDeactivateGoal(), cancel: useCancelGoal() };
  const [selected, setSelected] = useState<(typeof ACTIONS)[number]>();

  if (selected) {
    const { name, look } = selected;
    return (
      <ConfirmSheet
        look={look}
        title={t(`goals.${name}.title`, { name: goal.name })}
        message={t(`goals.${name}.message`, { amount: formatMoney(goal.savedCents) })}
        confirmLabel={t(`goals.${name}.action`)}
        successMessage={t(`goals.${name}.done`)}
        onConfirm={() => writes[name].run({ goalId: goal.id })}
        onClose={onClose}
      />
    );
  }
  const actions = ACTIONS.filter(({ name }) => name !== 'deactivate' || goal.status === 'active');
  return (
    <Sheet title={t('goals.manage')} onClose={onClose}>
      <RowGroup>
        {actions.map(action => (
          <MenuRow
            key={action.name}
            icon={action.icon}
            colour={action.colour}
            title={t(`goals.${action.name}.action`)}
            detail={t(`goals.${action.name}.detail`)}
            onPress={() => setSelected(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function ReactivateGoalSheet({ goal, onClose }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const form = useWriteForm(useReactivateGoal(), {
    defaultValues: { goalId: goal.id, chargeMissedPeriods: false },
    onSaved() {
      onClose();
      showSuccess(t('goals.reactivate.done'));
    },
    onRefused(error) {
      if (error.code !== 'goalNeedsPremium') return false;
      onClose();
      navigator.navigate('Premium', { feature: 'goals' });
      return true;
    },
  });
  const missedAmount = formatMoney(goal.missedCents);
  const submitLabel = form.watch('chargeMissedPeriods')
    ? t('goals.reactivate.confirmWithCharges', { amount: missedAmount })
    : t('goals.reactivate.action');
  return (
    <Sheet
      title={t('goals.reactivate.title', { name: goal.name })}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <Text>{t('goals.reactivate.message', { amount: formatMoney(goal.contributionCents) })}</Text>
      {goal.missedCents > 0 && (
        <RowGroup>
          <SwitchField
            form={form}
            name="chargeMissedPeriods"
            label={t('goals.reactivate.chargeMissed', { count: goal.missedPeriodCount })}
            hint={t('goals.reactivate.missedTotal', { amount: missedAmount })}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
