import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonLook } from '../ui/Button';
import { ErrorText } from '../ui/Callout';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { WriteForm } from './useWriteForm';

interface Props<Values extends FieldValues> {
  form: WriteForm<Values>;
  /** Says what will happen: "Give 3 fines · €7.50". */
  label: string;
  look?: ButtonLook;
}

/** The button that sends a form, under whatever went wrong. */
export function SubmitButton<Values extends FieldValues>({ form, label, look }: Props<Values>) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <ErrorText message={form.failure} />
      <Button label={label} look={look} busy={isSubmitting} onPress={form.submit} />
    </>
  );
}

/** The footer of a form that fills a screen. It also asks before what was typed is left behind. */
export function FormFooter<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, failure, hasUnsavedChanges } = props.form;
  const { errors, isDirty } = useFormState({ control });
  const [leaving, setLeaving] = useState<NavigationAction>();

  // A swipe back on iOS cannot be held up for a question, so it waits until nothing is at stake.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDirty }), [navigation, isDirty]);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!isDirty || !hasUnsavedChanges()) return;
        event.preventDefault();
        setLeaving(event.data.action);
      }),
    [navigation, isDirty, hasUnsavedChanges],
  );

  return (
    <>
      {!failure && Object.keys(errors).length > 0 && (
        <ErrorText message={t('errors.invalidInput')} />
      )}
      <SubmitButton {...props} />
      {leaving && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          look="danger"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
