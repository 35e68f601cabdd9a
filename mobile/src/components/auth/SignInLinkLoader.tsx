import type { SignInLink } from '@benchpot/domain/contract/auth';
import { SIGN_IN_TOKEN_MINUTES } from '@benchpot/domain/rules/signIn';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInLink } from '../../api/auth';
import { isRefusal } from '../../api/client';
import { openPath } from '../../navigation/container';
import { Empty } from '../ui/Empty';
import { LoadedScreen } from '../ui/LoadedScreen';
import { Screen } from '../ui/Screen';

interface Props {
  title: string;
  token: string;
  children: (link: SignInLink) => ReactNode;
}

/** Renders the screen of a valid link. Mail scanners load it too, so it never consumes `token`. */
export function SignInLinkLoader({ title, token, children }: Props) {
  const { t } = useTranslation();
  const link = useSignInLink(token);
  if (isRefusal(link.error, 'signInLinkInvalid')) {
    return (
      <Screen title={title}>
        <Empty
          icon={Unlink}
          colour="red"
          title={t('auth.invalidLink.title')}
          message={t('auth.invalidLink.message', { minutes: SIGN_IN_TOKEN_MINUTES })}
          action={{ label: t('common.goHome'), onPress: () => openPath('/') }}
        />
      </Screen>
    );
  }
  return (
    <LoadedScreen title={title} read={link} skeleton={{ cards: [88], rows: 0 }}>
      {children}
    </LoadedScreen>
  );
}
