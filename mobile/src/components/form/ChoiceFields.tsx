import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '../ui/Chip';
import { SwitchRow } from '../ui/Choices';
import { Segmented } from '../ui/Segmented';
import { Stepper } from '../ui/Stepper';
import { Field, useField, type FieldProps } from './Field';

interface Choice {
  options: readonly Option<string | number | null>[];
  /** Chips wrap, for more options than fit one bar. */
  chips?: boolean;
}

export function ChoiceField<Values extends FieldValues>({
  options,
  chips,
  ...props
}: FieldProps<Values> & Choice) {
  const { value, onChange, error } = useField(props.form, props.name);
  const Control = chips ? ChipGroup : Segmented;
  return (
    <Field {...props} error={error}>
      <Control label={props.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function StepperField<Values extends FieldValues>({
  min,
  max,
  ...props
}: FieldProps<Values> & { min: number; max: number }) {
  const { value, onChange, error } = useField(props.form, props.name);
  return (
    <Field {...props} error={error}>
      <Stepper
        label={props.label}
        value={Number(value ?? min)}
        onChange={onChange}
        min={min}
        max={max}
      />
    </Field>
  );
}

/** Belongs in a `RowGroup`. */
export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { value, onChange, error } = useField(form, name);
  return <SwitchRow title={label} detail={error ?? hint} checked={!!value} onChange={onChange} />;
}
