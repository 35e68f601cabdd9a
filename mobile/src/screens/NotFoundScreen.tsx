import Goal from 'lucide-react-native/icons/goal';
import { useTranslation } from 'react-i18next';
import { Empty } from '../components/ui/Empty';
import { Screen } from '../components/ui/Screen';
import { openPath } from '../navigation/container';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <Empty
        icon={Goal}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goHome'), onPress: () => openPath('/') }}
      />
    </Screen>
  );
}
