import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordReset } from '../../api/auth';
import { SubmitButton } from '../../components/form/FormFooter';
import { EmailField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useDestination } from '../../stores/destination';

export default function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const params = useParams<'ForgotPassword'>();
  const destination = useDestination(state => state.path);
  const form = useWriteForm(useRequestPasswordReset(), {
    defaultValues: { email: params.email ?? '' },
    prepare: values => ({ ...values, destination }),
    onSaved: (_output, { email }) => navigator.navigate('ResetCode', { email: email.trim() }),
  });
  return (
    <Screen
      title={t('auth.reset.title')}
      footer={<SubmitButton form={form} label={t('auth.reset.request')} />}
    >
      <Callout icon={KeyRound} message={t('auth.reset.message')} />
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
