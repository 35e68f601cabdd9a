import type { Duty } from '@benchpot/domain/contract/duties';
import Car from 'lucide-react-native/icons/car';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDuties } from '../../api/duties';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Empty } from '../ui/Empty';
import { IconTile } from '../ui/Icon';
import { PagedList } from '../ui/PagedList';
import { Panel } from '../ui/Panel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DUTY_ICONS } from './DutyIcon';
import { DutyRow } from './DutyRow';
import { DutySheet } from './DutySheet';

const isOpenFor = (duty: Duty, memberId: string) =>
  !duty.isCancelled &&
  duty.assignments.some(assignment => assignment.memberId === memberId && !assignment.done);

interface Props {
  period: 'upcoming' | 'past';
  header: ReactNode;
}

export function DutyRoster({ period, header }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  const { data, error, refetch } = useDuties(period);
  const [selectedDutyId, setSelectedDutyId] = useState<string>();
  const selectedDuty = data?.items.find(duty => duty.id === selectedDutyId);
  const myNextDuty = data?.items.find(duty => isOpenFor(duty, team.me.id));
  const formatOccasion = ({ date, eventTitle }: Duty) =>
    [dates.day(date, 'withWeekday'), eventTitle].filter(Boolean).join(' · ');

  return (
    <>
      <PagedList
        list={{ data: data?.items, error, refetch }}
        header={
          <>
            {header}
            {period === 'upcoming' && myNextDuty && (
              <Panel colour="purple" raised onPress={() => setSelectedDutyId(myNextDuty.id)}>
                <Inline gap={14}>
                  <IconTile icon={DUTY_ICONS[myNextDuty.icon].icon} size={52} />
                  <Stack gap={0} grow>
                    <Text variant="label" colour="ink">
                      {t('duties.yourNextTurn')}
                    </Text>
                    <Text variant="title">{myNextDuty.name}</Text>
                    <Text>{formatOccasion(myNextDuty)}</Text>
                  </Stack>
                </Inline>
              </Panel>
            )}
          </>
        }
        headingOf={formatOccasion}
        renderRow={duty => <DutyRow duty={duty} onPress={() => setSelectedDutyId(duty.id)} />}
        empty={
          <Empty
            icon={Car}
            colour="purple"
            title={t(`duties.empty.${period}.title`)}
            message={t(`duties.empty.${period}.message`)}
          />
        }
      />
      {selectedDuty && (
        <DutySheet duty={selectedDuty} onClose={() => setSelectedDutyId(undefined)} />
      )}
    </>
  );
}
