import { useTranslation } from 'react-i18next';
import { completeSignIn, useSignIn } from '../../api/auth';
import { LinkPrompt } from '../../components/auth/LinkPrompt';
import { MagicLinkButton } from '../../components/auth/MagicLinkButton';
import { WelcomeScreen } from '../../components/auth/WelcomeScreen';
import { SubmitButton } from '../../components/form/FormFooter';
import { EmailField, PasswordField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { useNavigator } from '../../navigation/hooks';

export default function SignInScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const form = useWriteForm(useSignIn(), {
    defaultValues: { email: '', password: '' },
    onSaved: completeSignIn,
  });
  const email = form.watch('email').trim();
  return (
    <WelcomeScreen title={t('auth.signIn')}>
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        action={{
          label: t('auth.forgotPassword'),
          onPress: () => navigator.navigate('ForgotPassword', email ? { email } : undefined),
        }}
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
      <MagicLinkButton
        recipient={{ email }}
        validateEmail={() => form.trigger('email', { shouldFocus: true })}
      />
      <LinkPrompt
        question={t('auth.newHere')}
        label={t('auth.goToSignUp')}
        onPress={() => navigator.navigate('SignUp')}
      />
    </WelcomeScreen>
  );
}
