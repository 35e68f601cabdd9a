import X from 'lucide-react-native/icons/x';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { platform } from '../../platform';
import type { DateInputProps } from '../../platform/dateInput';
import { IconButton } from '../ui/Button';
import { InputFrame } from '../ui/Input';
import { Field, useField, type FieldProps } from './Field';

type Picking = Partial<Pick<DateInputProps, 'mode' | 'min' | 'max'>> & { clearable?: boolean };

interface PickerProps extends Picking {
  label: string;
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  invalid?: boolean;
}

/** The phone's own date or time picker, or the browser's. */
export function DatePicker({
  label,
  value,
  onChange,
  mode = 'date',
  min,
  max,
  clearable,
  invalid,
}: PickerProps) {
  const { t } = useTranslation();
  const { DateInput } = platform();
  return (
    <InputFrame invalid={invalid}>
      <DateInput
        mode={mode}
        min={min}
        max={max}
        label={label}
        value={value ?? ''}
        onChange={picked => onChange(picked || null)}
      />
      {clearable && !!value && (
        <IconButton icon={X} label={t('common.clear', { label })} onPress={() => onChange(null)} />
      )}
    </InputFrame>
  );
}

/** Holds `YYYY-MM-DD` or `HH:mm`, and null when emptied. */
export function DateField<Values extends FieldValues>(props: FieldProps<Values> & Picking) {
  const { value, onChange, error } = useField(props.form, props.name);
  return (
    <Field {...props} error={error}>
      <DatePicker {...props} value={value as string | null} onChange={onChange} invalid={!!error} />
    </Field>
  );
}
