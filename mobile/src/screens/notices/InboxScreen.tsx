import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../api/notices';
import { CategoryIcon } from '../../components/notices/CategoryIcon';
import { PermissionPrompt } from '../../components/notices/PermissionPrompt';
import { IconButton } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { useDayHeading } from '../../i18n/useDayHeading';
import { useNavigator } from '../../navigation/hooks';
import { usePushPath } from '../../navigation/usePushPath';
import { useCanRequestPermission } from '../../stores/push';
import { useNewNoticeIds } from './useNewNoticeIds';

export default function InboxScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const pushPath = usePushPath();
  const formatDayHeading = useDayHeading();
  const canRequestPermission = useCanRequestPermission();
  const notices = useNotices();
  const newIds = useNewNoticeIds(notices.data);
  return (
    <Screen
      title={t('notices.inbox.title')}
      scrolls={false}
      actions={
        <IconButton
          icon={Settings}
          label={t('notices.settings.title')}
          onPress={() => navigator.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        list={notices}
        header={canRequestPermission && <PermissionPrompt />}
        headingOf={notice => formatDayHeading(notice.createdOn)}
        renderRow={notice => (
          <ListRow
            leading={<CategoryIcon category={notice.category} />}
            title={notice.title}
            detail={notice.body}
            badge={newIds.has(notice.id) && <Pill label={t('notices.inbox.new')} colour="blue" />}
            chevron={!newIds.has(notice.id)}
            onPress={() => pushPath(notice.path)}
          />
        )}
        empty={
          <Empty
            icon={Bell}
            title={t('notices.inbox.emptyTitle')}
            message={t('notices.inbox.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
