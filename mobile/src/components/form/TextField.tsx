import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/Button';
import { Input, type InputProps } from '../ui/Input';
import { Field, useField, type FieldProps } from './Field';

type Props<Values extends FieldValues> = FieldProps<Values> & InputProps;

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  action,
  grow,
  ...input
}: Props<Values>) {
  const { value, onChange, onBlur, ref, error } = useField(form, name);
  return (
    <Field label={input.label} hint={hint} action={action} grow={grow} error={error}>
      <Input
        {...input}
        ref={ref}
        value={(value ?? '') as string}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={!!error}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      after={toggle}
      onSubmitEditing={props.form.submit}
      {...props}
    />
  );
}
