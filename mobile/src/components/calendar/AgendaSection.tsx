import type { MemberDuty } from '@benchpot/domain/contract/duties';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { DutyIcon } from '../duties/DutyIcon';
import type { Action } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { AgendaEntry } from './agendaEntries';
import { DateTile } from './DateTile';
import { EventCard } from './EventCard';

function DutyCard({ duty }: { duty: MemberDuty }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Panel onPress={() => navigator.navigate('Duties')}>
      <Inline>
        <DateTile day={duty.date} colour="purple" />
        <Stack gap={1} grow>
          <Text variant="strong">{duty.name}</Text>
          <Text variant="detail">{t(duty.done ? 'calendar.dutyDone' : 'calendar.yourDuty')}</Text>
        </Stack>
        <DutyIcon icon={duty.icon} />
      </Inline>
    </Panel>
  );
}

interface Props {
  title: string;
  action?: Action | false;
  entries: readonly AgendaEntry[];
}

export function AgendaSection({ entries, ...section }: Props) {
  const { t } = useTranslation();
  return (
    <Section {...section}>
      <Stack>
        {entries.map(entry =>
          'event' in entry ? (
            <EventCard key={entry.id} event={entry.event} />
          ) : (
            <DutyCard key={entry.id} duty={entry.duty} />
          ),
        )}
        {entries.length === 0 && (
          <Panel colour="tint">
            <Text colour="muted">{t('calendar.emptyDay')}</Text>
          </Panel>
        )}
      </Stack>
    </Section>
  );
}
