import type { Account } from '@benchpot/domain/contract/account';
import { useTranslation } from 'react-i18next';
import { useChangeEmail } from '../../api/account';
import { useAccount } from '../../api/startScreens';
import { CurrentPasswordField } from '../../components/auth/fields';
import { FormFooter } from '../../components/form/FormFooter';
import { EmailField } from '../../components/form/TextField';
import { useWriteForm } from '../../components/form/useWriteForm';
import { DetailRow } from '../../components/ui/DetailRow';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack } from '../../navigation/hooks';

function EmailForm({ account }: { account: Account }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useWriteForm(useChangeEmail(), {
    defaultValues: { email: '', currentPassword: '' },
    onSaved(_output, { email }) {
      showSuccess(t('account.email.sent', { email }));
      goBack();
    },
  });
  return (
    <Screen
      title={t('account.email.title')}
      footer={<FormFooter form={form} label={t('account.email.submit')} />}
    >
      <Panel colour="tint" flush>
        <DetailRow label={t('account.email.current')} value={account.email} />
      </Panel>
      <EmailField
        form={form}
        name="email"
        label={t('account.email.label')}
        hint={t('account.email.hint')}
      />
      {account.hasPassword && <CurrentPasswordField form={form} name="currentPassword" />}
    </Screen>
  );
}

export default function ChangeEmailScreen() {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('account.email.title')} read={useAccount()}>
      {account => <EmailForm account={account} />}
    </LoadedScreen>
  );
}
