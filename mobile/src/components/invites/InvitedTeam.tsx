import type { InvitePreview } from '@benchpot/domain/contract/invites';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSport } from '../teams/labels';
import { Avatar } from '../ui/Avatar';
import { Callout } from '../ui/Callout';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const BENEFITS = [
  { key: 'kitty', icon: PiggyBank, colour: 'yellow' },
  { key: 'calendar', icon: CalendarDays, colour: 'green' },
  { key: 'duties', icon: Car, colour: 'purple' },
] as const;

export function InvitedTeam({ preview }: { preview: InvitePreview }) {
  const { t } = useTranslation();
  const { team, memberName, isMember } = preview;
  return (
    <>
      <Panel colour="blue" raised style={styles.card}>
        <Avatar of={team} square size={72} />
        <Stack gap={2} style={styles.caption}>
          <Text variant="label" colour="paper" align="center">
            {t(isMember ? 'invites.alreadyMember' : 'invites.invitedTo')}
          </Text>
          <Text variant="total" colour="paper" align="center" role="heading" aria-level={2}>
            {team.name}
          </Text>
          <Text colour="paper" align="center">
            {t('teams.about', { sport: formatSport(t, team.sport), count: team.memberCount })}
          </Text>
        </Stack>
      </Panel>
      {!isMember && memberName !== null && (
        <Callout
          title={t('invites.joinAsTitle', { name: memberName })}
          message={t('invites.joinAsMessage')}
        />
      )}
      <RowGroup>
        {BENEFITS.map(({ key, icon, colour }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} colour={colour} />}
            title={t(`invites.benefits.${key}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 28, gap: 16 },
  caption: { alignSelf: 'stretch' },
});
