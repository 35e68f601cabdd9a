import { useTranslation } from 'react-i18next';
import { completeSignIn, useRequestPasswordReset, useResetPasswordWithCode } from '../../api/auth';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { CodeField, NewPasswordField } from '../../components/auth/fields';
import { SubmitButton } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { useParams } from '../../navigation/hooks';

export default function ResetCodeScreen() {
  const { t } = useTranslation();
  const { email } = useParams<'ResetCode'>();
  const request = useRequestPasswordReset();
  const form = useWriteForm(useResetPasswordWithCode(), {
    defaultValues: { email, code: '', password: '' },
    onSaved: completeSignIn,
  });
  return (
    <CodeScreen
      email={email}
      sendMail={request.send}
      footer={<SubmitButton form={form} label={t('auth.reset.submit')} />}
    >
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="password" />
    </CodeScreen>
  );
}
