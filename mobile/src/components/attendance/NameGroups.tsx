import type { Participant } from '@benchpot/domain/contract/events';
import { byName } from '@benchpot/domain/rules/names';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '../../stores/team';
import type { Colour } from '../../theme';
import { RowGroup } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface NameGroup {
  label: string;
  colour?: Colour;
  participants: readonly Participant[];
}

interface Props {
  groups: readonly NameGroup[];
  showsReasons?: boolean;
}

/** One row per status, with the names of the members who have it. */
export function NameGroups({ groups, showsReasons }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatNames = (participants: readonly Participant[]) =>
    participants
      .map(({ memberId, reason }) => ({ ...team.member(memberId), reason }))
      .sort(byName)
      .map(({ shortName, reason }) =>
        showsReasons && reason ? `${shortName} (${reason})` : shortName,
      )
      .join(', ');
  return (
    <RowGroup>
      {groups.map(({ participants, ...pill }) => (
        <Inline key={pill.label} role="group" aria-label={pill.label} style={styles.row}>
          <View style={styles.status}>
            <Pill {...pill} />
          </View>
          <Text colour={participants.length > 0 ? 'ink' : 'muted'} grow>
            {formatNames(participants) || t('common.nobody')}
          </Text>
        </Inline>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 9 },
  status: { minWidth: 68, alignItems: 'flex-start' },
});
