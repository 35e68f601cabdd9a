import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useRounds } from '../../api/rounds';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Callout } from '../ui/Callout';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { RoundCard } from './RoundCard';

const MAX_CARD_COUNT = 4;

function OpenRounds() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin } = useTeam();
  const { firstPage, error, refetch } = useRounds('open');

  if (!firstPage && error) {
    const retry = { label: t('costs.rounds.reload'), onPress: () => void refetch() };
    return <Callout message={t('costs.rounds.loadFailed')} action={retry} />;
  }
  if (!firstPage) return <Skeleton cards={[130]} rows={0} />;

  const { items, totalCount } = firstPage;
  const visibleRounds = [
    ...items.filter(round => round.myStatus === 'open'),
    ...items.filter(round => round.myStatus !== 'open'),
  ].slice(0, MAX_CARD_COUNT);
  const isEmpty = visibleRounds.length === 0;
  const hasMore = totalCount > visibleRounds.length;
  return (
    <Stack gap={14}>
      {visibleRounds.map((round, index) => (
        <RoundCard key={round.id} round={round} isLeading={index === 0} />
      ))}
      {(isEmpty || hasMore) && (
        <RowGroup>
          {isEmpty && (
            <ListRow
              leading={<IconTile icon={Users} colour="yellow" />}
              title={t('costs.rounds.emptyTitle')}
              detail={t(isAdmin ? 'costs.rounds.emptyDetail' : 'costs.rounds.emptyDetailMember')}
              chevron={isAdmin}
              onPress={isAdmin ? () => navigator.navigate('NewRound') : undefined}
            />
          )}
          {hasMore && (
            <ListRow
              leading={<IconTile icon={History} colour="tint" />}
              title={t('costs.rounds.all', { count: totalCount })}
              chevron
              onPress={() => navigator.navigate('Rounds')}
            />
          )}
        </RowGroup>
      )}
    </Stack>
  );
}

export function OpenRoundsSection() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin } = useTeam();
  const newRound = { label: t('costs.rounds.new'), onPress: () => navigator.navigate('NewRound') };
  return (
    <Section title={t('costs.rounds.title')} action={isAdmin && newRound}>
      <OpenRounds />
    </Section>
  );
}
