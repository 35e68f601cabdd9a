import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/client';
import { describeFailure, showFailure } from '../../feedback/toasts';
import { platform } from '../../platform';
import { syncDeviceRegistration } from '../../push/deviceRegistration';
import { usePushState } from '../../stores/push';
import { Callout } from '../ui/Callout';
import { PermissionPrompt } from './PermissionPrompt';

/** Why this device receives no pushes, and how to fix that. Renders nothing when it does. */
export function PushStatus() {
  const { t } = useTranslation();
  const { permission, registrationError } = usePushState();
  const { push, notifications } = platform();
  const { openSettings } = notifications;

  if (!push || permission === 'unsupported' || isRefusal(registrationError, 'pushUnavailable')) {
    return <Callout icon={BellOff} message={t('notices.push.unavailable')} />;
  }
  if (permission === 'denied') {
    return (
      <Callout
        icon={BellOff}
        colour="yellow"
        title={t('notices.push.deniedTitle')}
        message={t(openSettings ? 'notices.push.deniedMessage' : 'notices.push.deniedInBrowser')}
        action={
          openSettings && {
            label: t('notices.push.openSettings'),
            onPress: () => void openSettings().catch(showFailure),
          }
        }
      />
    );
  }
  if (permission === 'granted' && registrationError) {
    return (
      <Callout
        icon={BellOff}
        colour="yellow"
        title={t('notices.push.failedTitle')}
        message={describeFailure(registrationError)}
        action={{ label: t('common.retry'), onPress: syncDeviceRegistration }}
      />
    );
  }
  return permission === 'undecided' && <PermissionPrompt />;
}
