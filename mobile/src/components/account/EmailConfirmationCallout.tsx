import type { Account } from '@benchpot/domain/contract/account';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';
import { useResendConfirmation } from '../../api/startScreens';
import { showSuccess } from '../../feedback/toasts';
import { Callout } from '../ui/Callout';

/** Renders nothing unless `account` has an unconfirmed or pending address. */
export function EmailConfirmationCallout({ account }: { account: Account }) {
  const { t } = useTranslation();
  const resend = useResendConfirmation();
  if (account.isEmailConfirmed && !account.pendingEmail) return null;
  const email = account.pendingEmail ?? account.email;
  const state = account.pendingEmail ? 'pending' : 'unconfirmed';
  return (
    <Callout
      icon={MailWarning}
      title={t(`account.email.${state}Title`)}
      message={t(`account.email.${state}Message`, { email })}
      action={{
        label: t('account.email.resend'),
        onPress: () => resend.send({}, () => showSuccess(t('account.email.sent', { email }))),
      }}
    />
  );
}
