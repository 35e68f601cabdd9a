import { may } from '@benchpot/domain/rules/permissions';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FineFilter } from '../../components/fines/list/fineFilter';
import { FineList } from '../../components/fines/list/FineList';
import { AddRuleButton } from '../../components/fines/rules/AddRuleButton';
import { RuleList } from '../../components/fines/rules/RuleList';
import { Statistics } from '../../components/fines/statistics/Statistics';
import { TabScreen } from '../../components/team/TabScreen';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/Segmented';
import { useNavigator, useParams } from '../../navigation/hooks';
import type { TabParams } from '../../navigation/routes';
import { useTeam } from '../../stores/team';

const VIEWS = ['fines', 'ranking', 'rules'] as const;
type FinesView = (typeof VIEWS)[number];

function MainAction({ view }: { view: FinesView }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (view === 'rules') return <AddRuleButton />;
  return (
    <Button icon={Plus} label={t('fines.give')} onPress={() => navigator.navigate('GiveFine')} />
  );
}

export default function FinesScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Fines'>>();
  const params = useParams<'Fines'>();
  const view = VIEWS.find(candidate => candidate === params.view) ?? 'fines';
  const [filter, setFilter] = useState<FineFilter>({});

  function showFines(nextFilter: FineFilter) {
    setFilter(nextFilter);
    navigation.setParams({ view: 'fines' });
  }

  const hasMainAction =
    (view === 'fines' && may(team.standing, 'giveFines')) || (view === 'rules' && team.isAdmin);
  const viewSwitcher = (
    <Segmented
      label={t('fines.viewLabel')}
      options={VIEWS.map(value => ({ value, label: t(`fines.views.${value}`) }))}
      value={view}
      onChange={nextView => navigation.setParams({ view: nextView })}
    />
  );
  return (
    <TabScreen
      title={t('common.tabs.Fines')}
      scrolls={view !== 'fines'}
      floating={hasMainAction && <MainAction view={view} />}
    >
      {view === 'fines' ? (
        <FineList header={viewSwitcher} filter={filter} onFilterChange={setFilter} />
      ) : (
        viewSwitcher
      )}
      {view === 'ranking' && <Statistics onShowFines={showFines} />}
      {view === 'rules' && <RuleList />}
    </TabScreen>
  );
}
