import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventDuties } from '../../api/duties';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { RowGroup } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DutyRow } from './DutyRow';
import { DutySheet } from './DutySheet';

/** The duties section of the event screen. Renders nothing if there is nothing to see or do. */
export function EventDuties({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const duties = useEventDuties(eventId);
  const [selectedDutyId, setSelectedDutyId] = useState<string>();
  const selectedDuty = duties.data?.items.find(duty => duty.id === selectedDutyId);
  const mayAssign = team.isAdmin && !duties.data?.isEventCancelled;

  if (!mayAssign && duties.data?.items.length === 0) return null;
  return (
    <Section
      title={t('duties.title')}
      action={
        mayAssign && {
          label: t('duties.assignFairly'),
          onPress: () => navigator.navigate('AssignDuty', { eventId, suggest: 'true' }),
        }
      }
    >
      <Loaded read={duties} skeleton={{ rows: 1 }}>
        {({ items }) =>
          items.length === 0 ? (
            <Panel colour="tint">
              <Text colour="muted">{t('duties.noneAtEvent')}</Text>
            </Panel>
          ) : (
            <RowGroup>
              {items.map(duty => (
                <DutyRow key={duty.id} duty={duty} onPress={() => setSelectedDutyId(duty.id)} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {selectedDuty && (
        <DutySheet duty={selectedDuty} onClose={() => setSelectedDutyId(undefined)} />
      )}
    </Section>
  );
}
