import { useTranslation } from 'react-i18next';
import { useConnectProviderAccount } from '../../api/payments';
import { showSuccess } from '../../feedback/toasts';
import { SubmitButton } from '../form/FormFooter';
import { TextField } from '../form/TextField';
import { useWriteForm } from '../form/useWriteForm';
import { Sheet } from '../ui/Sheet';

export function ProviderAccountSheet({
  account,
  onClose,
}: {
  account: string | null;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useWriteForm(useConnectProviderAccount(), {
    defaultValues: { account: account ?? '' },
    onSaved() {
      onClose();
      showSuccess(t('pay.providerAccount.saved'));
    },
  });
  return (
    <Sheet
      title={t(account ? 'pay.providerAccount.change' : 'pay.providerAccount.connect')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('pay.providerAccount.save')} />}
    >
      <TextField
        form={form}
        name="account"
        label={t('pay.providerAccount.account')}
        hint={t('pay.providerAccount.accountHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
