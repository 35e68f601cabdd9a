import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '@benchpot/domain/i18n/formats';
import { useMyTeams } from '../../api/startScreens';
import { useLanguage } from '../../i18n/formats';
import { openPath } from '../../navigation/container';
import { useTeam } from '../../stores/team';
import { sizes } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Tick } from '../ui/Choices';
import { Icon } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Press } from '../ui/Press';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function TeamsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const current = useTeam();
  const teams = useMyTeams();
  const go = (path: string) => {
    onClose();
    openPath(path);
  };
  return (
    <Sheet
      title={t('common.switchTitle')}
      onClose={onClose}
      footer={<Button look="plain" label={t('common.allTeams')} onPress={() => go('/')} />}
    >
      <Loaded read={teams} skeleton={{ rows: 2 }}>
        {({ items }) => (
          <RowGroup>
            {items.map(team => (
              <ListRow
                key={team.id}
                leading={<Avatar of={team} square />}
                title={team.name}
                detail={t('teams.youOwe', {
                  amount: formatMoney(team.balanceCents, team.currency, language),
                })}
                badge={team.id === current.id && <Tick checked />}
                onPress={() => go(`/teams/${team.id}`)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}

export function TeamSwitcher() {
  const { t } = useTranslation();
  const team = useTeam();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Press
        aria-label={t('common.switchTeam', { name: team.name })}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Avatar of={team} square />
        <Text variant="title" numberOfLines={1} style={styles.name}>
          {team.name}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Press>
      {open && <TeamsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    minHeight: sizes.touch,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  name: { flexShrink: 1 },
});
