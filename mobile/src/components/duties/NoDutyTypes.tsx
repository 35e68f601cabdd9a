import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Empty } from '../ui/Empty';

export function NoDutyTypes() {
  const { t } = useTranslation();
  const { isAdmin } = useTeam();
  const navigator = useNavigator();
  return (
    <Empty
      icon={ClipboardList}
      colour="purple"
      title={t('duties.typesEmptyTitle')}
      message={t(isAdmin ? 'duties.typesEmptyMessage' : 'duties.empty.upcoming.message')}
      action={
        isAdmin && { label: t('duties.setUpTypes'), onPress: () => navigator.navigate('DutyTypes') }
      }
    />
  );
}
