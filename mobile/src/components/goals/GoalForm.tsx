import type { Goal } from '@benchpot/domain/contract/goals';
import { getLatestDeadline, GOAL_PERIODS } from '@benchpot/domain/rules/goals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveGoal } from '../../api/goals';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceFields';
import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';
import { FormFooter } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Hint } from '../ui/Callout';
import { Screen } from '../ui/Screen';
import { ContributionSuggestion } from './ContributionSuggestion';

function getStoredValues(goal: Goal) {
  const { id, name, targetCents, deadline, contributionCents, period, startsOn } = goal;
  return { goalId: id, name, targetCents, deadline, contributionCents, period, startsOn };
}

interface Props {
  /** The goal being edited. */
  goal?: Goal;
  /** Shown above the fields. */
  banner?: ReactNode;
  onSaved: (goalId: string) => void;
}

export function GoalForm({ goal, banner, onSaved }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { today } = useTeam();
  const formatMoney = useMoney();
  const form = useWriteForm(useSaveGoal(!goal), {
    defaultValues: goal ? getStoredValues(goal) : { name: '', period: 'monthly', startsOn: today },
    followsDefaults: goal !== undefined,
    onSaved: ({ id }) => onSaved(id),
    onRefused(error) {
      if (error.code !== 'goalNeedsPremium') return false;
      navigator.navigate('Premium', { feature: 'goals' });
      return true;
    },
  });
  const values = form.watch();
  const hasStarted = goal !== undefined && goal.startsOn <= today;
  const startLabel = values.contributionCents
    ? t('goals.form.startWithAmount', { amount: formatMoney(values.contributionCents) })
    : t('goals.form.start');

  function setContribution(contributionCents: number) {
    form.clearErrors('contributionCents');
    form.setValue('contributionCents', contributionCents, { shouldDirty: true });
  }

  return (
    <Screen
      title={t(goal ? 'goals.edit' : 'goals.new')}
      footer={<FormFooter form={form} label={goal ? t('common.save') : startLabel} />}
    >
      {banner}
      <TextField
        form={form}
        name="name"
        label={t('goals.form.name')}
        placeholder={t('goals.form.namePlaceholder')}
      />
      <FieldRow>
        <AmountField form={form} name="targetCents" label={t('goals.form.target')} />
        <DateField
          form={form}
          name="deadline"
          label={t('goals.form.deadline')}
          min={today}
          max={getLatestDeadline(today)}
        />
      </FieldRow>
      {!hasStarted && (
        <FieldRow>
          <ChoiceField
            form={form}
            name="period"
            label={t('goals.form.period')}
            options={GOAL_PERIODS.map(value => ({ value, label: t(`goals.periods.${value}`) }))}
          />
          <DateField form={form} name="startsOn" label={t('goals.form.startsOn')} min={today} />
        </FieldRow>
      )}
      <AmountField form={form} name="contributionCents" label={t('goals.form.contribution')} />
      <ContributionSuggestion values={values} goal={goal} onAccept={setContribution} />
      {hasStarted && <Hint>{t('goals.form.scheduleFixed')}</Hint>}
      {!hasStarted && values.startsOn === today && <Hint>{t('goals.form.chargedToday')}</Hint>}
    </Screen>
  );
}
