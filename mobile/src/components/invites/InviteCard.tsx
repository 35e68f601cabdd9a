import type { Invite } from '@benchpot/domain/contract/invites';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { copyText, shareText } from '../../feedback/sharing';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';
import { DetailRow } from '../ui/DetailRow';
import { RowGroup } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { QrCode } from '../ui/QrCode';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Returns a function that translates the team or personal variant of a text about `invite`. */
function useInviteText({ memberId, url, expiresAt }: Invite) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  return (key: 'heading' | 'hint' | 'shareMessage') =>
    t(`invites.${memberId ? 'personal' : 'team'}.${key}`, {
      url,
      team: team.name,
      name: memberId ? team.member(memberId).name : '',
      moment: dates.moment(expiresAt),
    });
}

export function InviteCard({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const getText = useInviteText(invite);
  return (
    <>
      <Panel colour="blue" raised>
        <Text variant="title" colour="paper" align="center">
          {getText('heading')}
        </Text>
        <QrCode value={invite.url} label={t('invites.qrCode')} />
        <Text colour="paper" align="center">
          {getText('hint')}
        </Text>
      </Panel>
      <RowGroup>
        <DetailRow label={t('invites.link')} value={invite.url} />
      </RowGroup>
    </>
  );
}

export function InviteShareButtons({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const getText = useInviteText(invite);
  return (
    <Inline>
      <Button
        grow
        look="plain"
        icon={Copy}
        label={t('invites.copy')}
        onPress={() => copyText(invite.url)}
      />
      <Button
        grow
        icon={Share2}
        label={t('invites.share')}
        onPress={() => shareText(getText('shareMessage'))}
      />
    </Inline>
  );
}
