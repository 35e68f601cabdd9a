import { useTranslation } from 'react-i18next';
import { completeSignIn, useSignUp } from '../../api/auth';
import { NameField, NewPasswordField } from '../../components/auth/fields';
import { LinkPrompt } from '../../components/auth/LinkPrompt';
import { MagicLinkButton } from '../../components/auth/MagicLinkButton';
import { WelcomeScreen } from '../../components/auth/WelcomeScreen';
import { SubmitButton } from '../../components/form/FormFooter';
import { EmailField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { useNavigator } from '../../navigation/hooks';

export default function SignUpScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const form = useWriteForm(useSignUp(), {
    defaultValues: { displayName: '', email: '', password: '' },
    onSaved: completeSignIn,
  });
  const [email, displayName] = form.watch(['email', 'displayName']);
  return (
    <WelcomeScreen title={t('auth.signUp')} hasLongForm>
      <NameField form={form} name="displayName" />
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
      />
      <NewPasswordField form={form} name="password" label={t('auth.password')} />
      <SubmitButton form={form} label={t('auth.signUp')} />
      <MagicLinkButton
        recipient={{ email: email.trim(), displayName }}
        validateEmail={() => form.trigger('email', { shouldFocus: true })}
      />
      <LinkPrompt
        question={t('auth.haveAccount')}
        label={t('auth.goToSignIn')}
        onPress={() => navigator.popTo('SignIn')}
      />
    </WelcomeScreen>
  );
}
