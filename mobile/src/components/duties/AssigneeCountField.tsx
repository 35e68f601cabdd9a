import { MAX_ASSIGNEE_COUNT } from '@benchpot/domain/rules/duties';
import { useTranslation } from 'react-i18next';
import { Field } from '../form/Field';
import { Stepper } from '../ui/Stepper';

interface Props {
  value: number;
  onChange: (value: number) => void;
}

export function AssigneeCountField(props: Props) {
  const { t } = useTranslation();
  const label = t('duties.assigneeCount');
  return (
    <Field label={label}>
      <Stepper {...props} label={label} min={1} max={MAX_ASSIGNEE_COUNT} />
    </Field>
  );
}
