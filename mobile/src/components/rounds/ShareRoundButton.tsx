import type { Round } from '@benchpot/domain/contract/rounds';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { shareText } from '../../feedback/sharing';
import { platform } from '../../platform';
import { useTeam } from '../../stores/team';
import { IconButton } from '../ui/Button';
import { useRoundTerms } from './useRoundTerms';

export function ShareRoundButton({ round }: { round: Round }) {
  const { t } = useTranslation();
  const team = useTeam();
  const terms = useRoundTerms(round);

  function shareRound() {
    const openShares = round.shares.filter(share => share.status === 'open');
    // The text goes to the whole team, so it names active members only.
    const names = team.members
      .filter(member => openShares.some(share => share.memberId === member.id))
      .map(member => member.shortName)
      .join(', ');
    const lines = [
      round.title,
      terms.withDueDate,
      names && t('costs.rounds.unpaidNames', { names }),
      `${platform().serverUrl}/teams/${team.id}/rounds/${round.id}`,
    ];
    shareText(lines.filter(Boolean).join('\n'));
  }

  return <IconButton icon={Share2} label={t('common.share')} onPress={shareRound} />;
}
