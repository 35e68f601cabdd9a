import type { TeamCard as TeamSummary } from '@benchpot/domain/contract/teams';
import { daysBetween } from '@benchpot/domain/rules/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates, useMoney } from '../../i18n/formats';
import { fill, palette, sizes } from '../../theme';
import { useIsCramped } from '../../theme/layout';
import { Avatar } from '../ui/Avatar';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { formatSport } from './labels';

function NextEventText({ team: { nextEvent, today } }: { team: TeamSummary }) {
  const { t } = useTranslation();
  const dates = useDates();
  if (!nextEvent) return null;
  const daysAhead = daysBetween(today, nextEvent.startsOn);
  const startDay = dates.day(nextEvent.startsOn, daysAhead < 7 ? 'shortWeekday' : 'short');
  const day = daysAhead > 0 ? startDay : t('common.today');
  return (
    <Text variant="detail" colour="ink" numberOfLines={1} style={styles.nextEvent}>
      {t('teams.nextEvent', { day, title: nextEvent.title })}
    </Text>
  );
}

export function TeamCard({ team, onPress }: { team: TeamSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const formatMoney = useMoney(team.currency);
  const isCramped = useIsCramped();
  const adminPill = team.role === 'admin' && <Pill label={t('common.roles.admin')} />;
  return (
    <Panel flush raised onPress={onPress}>
      <Inline style={styles.identity}>
        <Avatar of={team} size={52} square />
        <Stack gap={0} grow>
          <Text variant="title">{team.name}</Text>
          <Text variant="detail">
            {t('teams.about', { sport: formatSport(t, team.sport), count: team.memberCount })}
          </Text>
          {isCramped && adminPill && <Inline style={styles.badgeLine}>{adminPill}</Inline>}
        </Stack>
        {!isCramped && adminPill}
      </Inline>
      <Inline
        wrap
        gap={2}
        justify="space-between"
        style={[styles.balance, fill(team.balanceCents > 0 ? 'orange' : 'green')]}
      >
        <Stack gap={0} shrink style={styles.amounts}>
          <Text variant="strong">
            {t('teams.youOwe', { amount: formatMoney(team.balanceCents) })}
          </Text>
          {team.creditCents > 0 && (
            <Text variant="detail" colour="ink">
              {t('teams.youGetBack', { amount: formatMoney(team.creditCents) })}
            </Text>
          )}
        </Stack>
        <NextEventText team={team} />
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  identity: { padding: 14 },
  badgeLine: { marginTop: 4 },
  balance: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderTopWidth: sizes.outline,
    borderTopColor: palette.ink,
  },
  amounts: { marginRight: 8 },
  nextEvent: { flexShrink: 1 },
});
