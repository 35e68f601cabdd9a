import type { RoundSummary } from '@benchpot/domain/contract/rounds';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { useIsCramped } from '../../theme/layout';
import { ShareMeter } from '../costs/ShareMeter';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RoundStatusPill } from './RoundStatusPill';
import { useRoundTerms } from './useRoundTerms';

const MAX_AVATAR_COUNT = 3;

function UnpaidMembers({ memberIds }: { memberIds: string[] }) {
  const { t } = useTranslation();
  const team = useTeam();
  const hiddenCount = memberIds.length - MAX_AVATAR_COUNT;
  return (
    <Inline gap={8}>
      <Text variant="detail">{t('costs.shares.unpaid')}</Text>
      <Inline gap={2}>
        {memberIds.slice(0, MAX_AVATAR_COUNT).map(memberId => (
          <Avatar key={memberId} of={team.member(memberId)} size={28} />
        ))}
      </Inline>
      {hiddenCount > 0 && <Text variant="small">+{hiddenCount}</Text>}
    </Inline>
  );
}

interface Props {
  round: RoundSummary;
  /** The leading card is raised, and shows who still has to pay. */
  isLeading: boolean;
}

export function RoundCard({ round, isLeading }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const terms = useRoundTerms(round);
  const isCramped = useIsCramped();
  const { paidCount, shareCount } = round.progress;
  return (
    <Panel raised={isLeading} onPress={() => navigator.navigate('Round', { roundId: round.id })}>
      <Inline>
        {!isCramped && <IconTile icon={Users} colour="yellow" />}
        <Stack gap={0} grow>
          <Text variant={isLeading ? 'heading' : 'strong'}>{round.title}</Text>
          <Text variant="detail">{isLeading ? terms.withDueDate : terms.withProgress}</Text>
        </Stack>
        <RoundStatusPill round={round} />
      </Inline>
      <ShareMeter progress={round.progress} />
      {isLeading && (
        <Inline wrap justify="space-between">
          <Text variant="small">{t('costs.paidCount', { paidCount, shareCount })}</Text>
          {round.unpaidMemberIds.length > 0 && <UnpaidMembers memberIds={round.unpaidMemberIds} />}
        </Inline>
      )}
    </Panel>
  );
}
