import type { RoundSummary } from '@benchpot/domain/contract/rounds';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useRounds } from '../../api/rounds';
import { RoundStatusPill } from '../../components/rounds/RoundStatusPill';
import { useRoundTerms } from '../../components/rounds/useRoundTerms';
import { Empty } from '../../components/ui/Empty';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useNavigator } from '../../navigation/hooks';

function RoundRow({ round }: { round: RoundSummary }) {
  const navigator = useNavigator();
  const terms = useRoundTerms(round);
  return (
    <ListRow
      leading={<IconTile icon={Users} colour={round.status === 'open' ? 'yellow' : 'paper'} />}
      title={round.title}
      detail={terms.withProgress}
      badge={<RoundStatusPill round={round} />}
      struck={round.status === 'cancelled'}
      onPress={() => navigator.navigate('Round', { roundId: round.id })}
    />
  );
}

export default function RoundsScreen() {
  const { t } = useTranslation();
  const rounds = useRounds();
  return (
    <Screen title={t('costs.rounds.title')} scrolls={false}>
      <PagedList
        list={rounds}
        renderRow={round => <RoundRow round={round} />}
        empty={
          <Empty
            icon={Users}
            title={t('costs.rounds.emptyTitle')}
            message={t('costs.rounds.emptyDetailMember')}
          />
        }
      />
    </Screen>
  );
}
