import { SIGN_IN_TOKEN_MINUTES } from '@benchpot/domain/rules/signIn';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccess } from '../../feedback/toasts';
import { openPath } from '../../navigation/container';
import { useDestination } from '../../stores/destination';
import { Callout } from '../ui/Callout';
import { Screen } from '../ui/Screen';
import { LinkPrompt } from './LinkPrompt';

interface Props {
  email: string;
  sendMail: (input: { email: string; destination: string | null }, onSent: () => void) => void;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout for typing the code that was mailed to `email`. */
export function CodeScreen({ email, sendMail, footer, children }: Props) {
  const { t } = useTranslation();
  const destination = useDestination(state => state.path);
  // `email` comes from the URL's query, which a typed or shortened address lacks.
  useEffect(() => {
    if (!email) openPath('/');
  }, [email]);
  return (
    <Screen title={t('auth.code.title')} footer={footer}>
      <Callout
        icon={MailCheck}
        colour="yellow"
        title={email}
        message={t('auth.code.message', { minutes: SIGN_IN_TOKEN_MINUTES })}
      />
      {children}
      <LinkPrompt
        question={t('auth.code.nothingArrived')}
        label={t('auth.code.resend')}
        onPress={() => sendMail({ email, destination }, () => showSuccess(t('auth.code.resent')))}
      />
    </Screen>
  );
}
