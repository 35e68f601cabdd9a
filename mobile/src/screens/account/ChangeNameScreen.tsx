import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../api/account';
import { useAccount } from '../../api/startScreens';
import { NameField } from '../../components/auth/fields';
import { FormFooter } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useGoBack } from '../../navigation/hooks';

function NameForm({ displayName }: { displayName: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useWriteForm(useUpdateAccount(), {
    defaultValues: { displayName },
    onSaved() {
      showSuccess(t('common.saved'));
      goBack();
    },
  });
  return (
    <Screen
      title={t('account.name')}
      footer={<FormFooter form={form} label={t('account.saveName')} />}
    >
      <NameField
        form={form}
        name="displayName"
        hint={t('account.nameHint')}
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}

export default function ChangeNameScreen() {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('account.name')} read={useAccount()} skeleton={{ fields: 1, rows: 0 }}>
      {account => <NameForm displayName={account.displayName} />}
    </LoadedScreen>
  );
}
