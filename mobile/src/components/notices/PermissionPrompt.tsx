import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { showFailure } from '../../feedback/toasts';
import { requestPermission } from '../../stores/push';
import { Callout } from '../ui/Callout';

/** Explains push notifications before the system's prompt, which iOS shows only once. */
export function PermissionPrompt() {
  const { t } = useTranslation();
  return (
    <Callout
      icon={BellRing}
      colour="yellow"
      title={t('notices.push.promptTitle')}
      message={t('notices.push.promptMessage')}
      action={{
        label: t('notices.push.turnOn'),
        onPress: () => void requestPermission().catch(showFailure),
      }}
    />
  );
}
