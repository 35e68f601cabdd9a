import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useActivity } from '../../api/ledger';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { useMonthHeading } from '../../components/ledger/useMonthHeading';
import { Empty } from '../../components/ui/Empty';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';

export default function ActivityScreen() {
  const { t } = useTranslation();
  const formatMonth = useMonthHeading();
  const activities = useActivity();
  return (
    <Screen title={t('kitty.activity.title')} scrolls={false}>
      <PagedList
        list={activities}
        headingOf={activity => formatMonth(activity.day)}
        renderRow={activity => <ActivityRow activity={activity} />}
        empty={
          <Empty
            icon={ScrollText}
            title={t('cashBook.activity.emptyTitle')}
            message={t('cashBook.activity.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
