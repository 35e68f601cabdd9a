import type { Round } from '@benchpot/domain/contract/rounds';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReopenRound, useRound } from '../../api/rounds';
import { findPayableShare, PayShareButton } from '../../components/costs/PayShareButton';
import { ManageRoundSheet } from '../../components/rounds/ManageRoundSheet';
import { CloseRoundSheet } from '../../components/rounds/RoundEndSheets';
import { RoundShares } from '../../components/rounds/RoundShares';
import { ShareRoundButton } from '../../components/rounds/ShareRoundButton';
import { Button, IconButton } from '../../components/ui/Button';
import { LoadedScreen } from '../../components/ui/LoadedScreen';
import { Screen } from '../../components/ui/Screen';
import { showSuccess } from '../../feedback/toasts';
import { useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function RoundDetail({ round }: { round: Round }) {
  const { t } = useTranslation();
  const { isAdmin, me } = useTeam();
  const reopenRound = useReopenRound();
  const [sheet, setSheet] = useState<'manage' | 'close'>();
  const closeSheet = () => setSheet(undefined);

  const myShare = findPayableShare(round.shares, me.id);
  const canManage = isAdmin && round.status === 'open';
  const canReopen = isAdmin && round.status === 'closed';
  const isReadyToClose = canManage && round.progress.paidCount === round.progress.shareCount;
  const footer = (myShare || canReopen || isReadyToClose) && (
    <>
      {myShare && <PayShareButton share={myShare} />}
      {isReadyToClose && (
        <Button label={t('costs.rounds.close.action')} onPress={() => setSheet('close')} />
      )}
      {canReopen && (
        <Button
          look="plain"
          label={t('costs.rounds.reopen.action')}
          busy={reopenRound.isPending}
          onPress={() =>
            reopenRound.send({ roundId: round.id }, () =>
              showSuccess(t('costs.rounds.reopen.done')),
            )
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('costs.rounds.round')}
      scrolls={false}
      footer={footer}
      actions={
        <>
          {round.status === 'open' && <ShareRoundButton round={round} />}
          {canManage && (
            <IconButton
              icon={Ellipsis}
              label={t('costs.rounds.manage')}
              onPress={() => setSheet('manage')}
            />
          )}
        </>
      }
    >
      <RoundShares round={round} />
      {sheet === 'manage' && <ManageRoundSheet round={round} onClose={closeSheet} />}
      {sheet === 'close' && <CloseRoundSheet round={round} onClose={closeSheet} />}
    </Screen>
  );
}

export default function RoundScreen() {
  const { t } = useTranslation();
  const read = useRound(useParams<'Round'>().roundId);
  return (
    <LoadedScreen title={t('costs.rounds.round')} read={read} skeleton={{ cards: [164] }}>
      {round => <RoundDetail round={round} />}
    </LoadedScreen>
  );
}
