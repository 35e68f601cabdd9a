import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { completeSignIn, useResetPasswordWithLink } from '../../api/auth';
import { NewPasswordField } from '../../components/auth/fields';
import { SignInLinkLoader } from '../../components/auth/SignInLinkLoader';
import { SubmitButton } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { useParams } from '../../navigation/hooks';

export default function ResetLinkScreen() {
  const { t } = useTranslation();
  const { token } = useParams<'ResetLink'>();
  const title = t('auth.newPassword');
  const form = useWriteForm(useResetPasswordWithLink(), {
    defaultValues: { token, password: '' },
    onSaved: completeSignIn,
  });
  return (
    <SignInLinkLoader title={title} token={token}>
      {({ email }) => (
        <Screen title={title} footer={<SubmitButton form={form} label={t('auth.reset.submit')} />}>
          <Callout icon={KeyRound} title={email} message={t('auth.reset.linkMessage')} />
          <NewPasswordField form={form} name="password" />
        </Screen>
      )}
    </SignInLinkLoader>
  );
}
