import MailCheck from 'lucide-react-native/icons/mail-check';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useEmailConfirmation } from '../../api/account';
import { isRefusal } from '../../api/client';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { describeFailure } from '../../feedback/toasts';
import { openPath } from '../../navigation/container';
import { useParams } from '../../navigation/hooks';

export default function ConfirmEmailScreen() {
  const { t } = useTranslation();
  const { token } = useParams<'ConfirmEmail'>();
  const confirmation = useEmailConfirmation(token);
  const { error } = confirmation;
  const isLinkInvalid =
    isRefusal(error, 'confirmationLinkInvalid') || isRefusal(error, 'emailInUse');
  return (
    <Screen title={t('account.confirmEmail.title')}>
      {isLinkInvalid ? (
        <Empty
          icon={Unlink}
          colour="red"
          title={t('account.confirmEmail.invalidTitle')}
          message={describeFailure(error)}
          action={{
            label: t('account.confirmEmail.openAccount'),
            onPress: () => openPath('/account'),
          }}
        />
      ) : (
        <Loaded read={confirmation} skeleton={{ cards: [220], rows: 0 }}>
          {({ email }) => (
            <Empty
              icon={MailCheck}
              colour="green"
              title={t('account.confirmEmail.doneTitle')}
              message={t('account.confirmEmail.doneMessage', { email })}
              action={{ label: t('common.allTeams'), onPress: () => openPath('/') }}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
