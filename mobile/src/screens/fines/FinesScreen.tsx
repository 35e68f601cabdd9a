import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCharges } from '../../api/charges';
import { chargeTitle } from '../../components/charges/chargeLook';
import { ChargeStatePill } from '../../components/charges/ChargeStatePill';
import { TabScreen } from '../../components/team/TabScreen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { useDates, useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

export default function FinesScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const money = useMoney();
  const dates = useDates();
  const fines = useCharges({ kind: 'fine' });
  return (
    <TabScreen
      title={t('common.tabs.Fines')}
      scrolls={false}
      floating={
        <Button
          icon={Plus}
          label={t('fines.give')}
          onPress={() => navigator.navigate('GiveFine')}
        />
      }
    >
      <PagedList
        list={fines}
        headingOf={fine => dates.day(fine.chargedOn, 'long')}
        renderRow={fine => (
          <ListRow
            leading={<Avatar of={team.member(fine.memberId)} />}
            title={team.member(fine.memberId).label}
            detail={chargeTitle(t, fine)}
            badge={<ChargeStatePill charge={fine} today={team.today} whenOpen="unpaid" />}
            amount={money(fine.amountCents)}
          />
        )}
        empty={
          <Empty
            icon={Gavel}
            colour="orange"
            title={t('fines.emptyTitle')}
            message={t('fines.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}
