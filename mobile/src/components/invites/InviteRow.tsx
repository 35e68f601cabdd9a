import type { Invite } from '@benchpot/domain/contract/invites';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeInvite } from '../../api/invites';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function InviteRow({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  const revoke = useRevokeInvite();
  const [isConfirming, setIsConfirming] = useState(false);
  const member = invite.memberId ? team.member(invite.memberId) : null;
  const title = member?.label ?? t('invites.teamLink');
  return (
    <>
      <ListRow
        leading={member ? <Avatar of={member} /> : <IconTile icon={Link} colour="yellow" />}
        title={title}
        detail={t('invites.expiresAt', { moment: dates.moment(invite.expiresAt) })}
        controls={
          <Button
            compact
            look="plain"
            label={t('invites.revoke')}
            spokenLabel={t('invites.revokeInvite', { invite: title })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('invites.revokeTitle')}
          message={t('invites.revokeMessage')}
          confirmLabel={t('invites.revokeConfirm')}
          look="danger"
          onConfirm={() => revoke.run({ inviteId: invite.id })}
          successMessage={t('invites.revoked')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
