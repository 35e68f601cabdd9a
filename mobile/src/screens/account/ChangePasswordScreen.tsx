import { useTranslation } from 'react-i18next';
import { useChangePassword } from '../../api/account';
import { useAccount } from '../../api/startScreens';
import { CurrentPasswordField, NewPasswordField } from '../../components/auth/fields';
import { FormFooter } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Hint } from '../../components/ui/Callout';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack } from '../../navigation/hooks';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useWriteForm(useChangePassword(), {
    defaultValues: { currentPassword: '', newPassword: '' },
    onSaved() {
      showSuccess(t('account.password.saved'));
      goBack();
    },
  });
  return (
    <LoadedScreen title={t('auth.password')} read={useAccount()}>
      {({ hasPassword }) => (
        <Screen
          title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
          footer={<FormFooter form={form} label={t('account.password.submit')} />}
        >
          {hasPassword && <CurrentPasswordField form={form} name="currentPassword" />}
          <NewPasswordField form={form} name="newPassword" />
          <Hint>{t('account.password.notice')}</Hint>
        </Screen>
      )}
    </LoadedScreen>
  );
}
