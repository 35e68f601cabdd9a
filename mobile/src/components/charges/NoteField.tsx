import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../form/Field';
import { TextField } from '../form/TextField';

export function NoteField<Values extends FieldValues>(props: Omit<FieldProps<Values>, 'label'>) {
  const { t } = useTranslation();
  return <TextField {...props} label={t('charge.note')} placeholder={t('common.optional')} />;
}
