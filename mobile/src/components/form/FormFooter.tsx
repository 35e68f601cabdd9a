import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonLook } from '../ui/Button';
import { ErrorText } from '../ui/Callout';
import { useSheetDiscardGuard } from '../ui/Sheet';
import { DiscardGuard } from './DiscardGuard';
import type { WriteForm } from './useWriteForm';

interface Props<Values extends FieldValues> {
  form: WriteForm<Values>;
  /** Says what will happen: "Give 3 fines · €7.50". */
  label: string;
  look?: ButtonLook;
}

/** Submits `form` and shows its error. In a sheet, it also guards the form against dismissal. */
export function SubmitButton<Values extends FieldValues>({ form, label, look }: Props<Values>) {
  const { isSubmitting } = useFormState({ control: form.control });
  useSheetDiscardGuard(form.hasUnsavedChanges);
  return (
    <>
      <ErrorText message={form.failure} />
      <Button label={label} look={look} busy={isSubmitting} onPress={form.submit} />
    </>
  );
}

/** The footer of a full-screen form. Asks for confirmation before unsaved input is discarded. */
export function FormFooter<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const { control, failure, hasUnsavedChanges } = props.form;
  const { errors, isDirty } = useFormState({ control });
  return (
    <>
      {!failure && Object.keys(errors).length > 0 && (
        <ErrorText message={t('errors.invalidInput')} />
      )}
      <SubmitButton {...props} />
      <DiscardGuard isDirty={isDirty} hasUnsavedChanges={hasUnsavedChanges} />
    </>
  );
}
