import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { useDutyTypes } from '../../api/duties';
import { DutyRoster } from '../../components/duties/DutyRoster';
import { DutyTally } from '../../components/duties/DutyTally';
import { NoDutyTypes } from '../../components/duties/NoDutyTypes';
import { Button, IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Segmented } from '../../components/ui/Segmented';
import { Inline } from '../../components/ui/Stack';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

const VIEWS = ['upcoming', 'past', 'tally'] as const;

export default function DutiesScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useTeam();
  const navigator = useNavigator();
  const params = useParams<'Duties'>();
  const dutyTypes = useDutyTypes().data?.items;
  const view = VIEWS.find(name => name === params.view) ?? 'upcoming';

  if (dutyTypes?.length === 0) {
    return (
      <Screen title={t('duties.title')}>
        <NoDutyTypes />
      </Screen>
    );
  }

  const viewSelector = (
    <Segmented
      label={t('duties.view')}
      options={VIEWS.map(value => ({ value, label: t(`duties.views.${value}`) }))}
      value={view}
      onChange={selectedView => navigator.setParams({ view: selectedView })}
    />
  );
  return (
    <Screen
      title={t('duties.title')}
      scrolls={false}
      actions={
        isAdmin && (
          <IconButton
            icon={Settings2}
            label={t('duties.types')}
            onPress={() => navigator.navigate('DutyTypes')}
          />
        )
      }
      footer={
        isAdmin && (
          <Inline>
            <Button
              grow
              look="plain"
              label={t('duties.plan')}
              onPress={() => navigator.navigate('PlanDuties')}
            />
            <Button
              grow
              label={t('duties.assign')}
              onPress={() => navigator.navigate('AssignDuty')}
            />
          </Inline>
        )
      }
    >
      {view === 'tally' ? (
        <DutyTally dutyTypes={dutyTypes ?? []} header={viewSelector} />
      ) : (
        <DutyRoster period={view} header={viewSelector} />
      )}
    </Screen>
  );
}
