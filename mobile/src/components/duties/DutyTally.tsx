import type { DutyType } from '@benchpot/domain/contract/duties';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { TURN_WINDOW_DAYS } from '@benchpot/domain/rules/duties';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDutyTally } from '../../api/duties';
import { useTeam, type Teammate } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { Hint } from '../ui/Callout';
import { ChipGroup } from '../ui/Chip';
import { Meter } from '../ui/Meter';
import { PagedList } from '../ui/PagedList';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { toDutyTypeOption } from './DutyIcon';

const ALL_TYPES = 'all';

interface RowProps {
  member: Teammate & { turnCount: number };
  maxTurnCount: number;
}

function TallyRow({ member, maxTurnCount }: RowProps) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const turns = t('duties.turnCount', { count: member.turnCount });
  return (
    <Inline style={styles.row}>
      <Avatar of={member} />
      <Stack gap={4} grow>
        <Inline>
          <Text variant="strong" grow>
            {member.id === me.id ? t('common.you', { name: member.label }) : member.label}
          </Text>
          <Text variant="strong">{turns}</Text>
        </Inline>
        <Meter
          label={turns}
          total={maxTurnCount}
          parts={[{ value: member.turnCount, colour: 'purple' }]}
        />
      </Stack>
    </Inline>
  );
}

export function DutyTally({ dutyTypes, header }: { dutyTypes: DutyType[]; header: ReactNode }) {
  const { t } = useTranslation();
  const team = useTeam();
  const { data, error, refetch } = useDutyTally();
  const [typeFilter, setTypeFilter] = useState(ALL_TYPES);
  const entries = (data?.items ?? []).filter(entry => entry.turnCount > 0);
  const listedTypes = dutyTypes.filter(
    ({ id, archived }) => !archived || entries.some(entry => entry.dutyTypeId === id),
  );

  function countTurns(memberId: string) {
    const memberEntries = entries
      .filter(entry => entry.memberId === memberId)
      .filter(entry => typeFilter === ALL_TYPES || entry.dutyTypeId === typeFilter);
    return sumOf(memberEntries, entry => entry.turnCount);
  }

  const rows = team.members
    .map(member => ({ ...member, turnCount: countTurns(member.id) }))
    .sort((a, b) => b.turnCount - a.turnCount);
  const maxTurnCount = rows[0]?.turnCount ?? 0;
  return (
    <PagedList
      list={{ data: data && rows, error, refetch }}
      header={
        <>
          {header}
          <ChipGroup
            label={t('duties.duty')}
            options={[
              { value: ALL_TYPES, label: t('common.all') },
              ...listedTypes.map(toDutyTypeOption),
            ]}
            value={typeFilter}
            onChange={setTypeFilter}
          />
          <Hint>{t('duties.tallyHint', { days: TURN_WINDOW_DAYS })}</Hint>
        </>
      }
      renderRow={member => <TallyRow member={member} maxTurnCount={maxTurnCount} />}
      empty={null}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 12, paddingVertical: 9 } });
