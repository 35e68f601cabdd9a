import { MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '@benchpot/domain/rules/signIn';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../form/Field';
import { PasswordField, TextField } from '../form/TextField';
import type { InputProps } from '../ui/Input';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> & Partial<InputProps>;

export function NameField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.name')}
      hint={t('auth.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.currentPassword')}
      hint={t('account.password.forgotten')}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.code.label')}
      placeholder={t('auth.code.placeholder', { length: SIGN_IN_CODE_LENGTH })}
      inputMode="numeric"
      autoComplete="one-time-code"
      onSubmitEditing={props.form.submit}
      {...props}
    />
  );
}
