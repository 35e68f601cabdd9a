import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../api/auth';
import { SubmitButton } from '../../components/form/FormFooter';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Screen } from '../../components/ui/Screen';
import { beginSession } from '../../stores/session';

export default function SignInScreen() {
  const { t } = useTranslation();
  const form = useWriteForm(useSignIn(), {
    defaultValues: { email: '', password: '' },
    onSaved: beginSession,
  });
  return (
    <Screen title={t('auth.signIn')}>
      <EmailField form={form} name="email" label={t('auth.email')} />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
    </Screen>
  );
}
