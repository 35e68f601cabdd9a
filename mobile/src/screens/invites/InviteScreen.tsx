import { INVITE_VALID_DAYS } from '@benchpot/domain/rules/invites';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { useCreateInvite, useInvites } from '../../api/invites';
import { InviteCard, InviteShareButtons } from '../../components/invites/InviteCard';
import { InviteRow } from '../../components/invites/InviteRow';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Callout';
import { Empty } from '../../components/ui/Empty';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

/** The team's invite link, or with `memberId` the personal invite of that member. */
function InviteOverview() {
  const { t } = useTranslation();
  const { memberId } = useParams<'Invite'>();
  const team = useTeam();
  const invites = useInvites();
  const create = useCreateInvite();
  const kind = memberId ? 'personal' : 'team';
  const openInvites = invites.data?.items ?? [];
  const listedInvites = openInvites.filter(invite => !memberId || invite.memberId === memberId);
  const newestInvite = openInvites.find(invite => invite.memberId === (memberId ?? null));
  const createInvite = () => create.send({ memberId });

  const footer = newestInvite ? (
    <InviteShareButtons invite={newestInvite} />
  ) : (
    <Button
      icon={Link}
      label={t('invites.create')}
      busy={create.isPending}
      onPress={createInvite}
    />
  );
  return (
    <Screen title={t(`invites.${kind}.title`)} footer={invites.data && footer}>
      <Loaded read={invites} skeleton={{ cards: [290, 60], rows: 1 }}>
        {() =>
          newestInvite ? (
            <InviteCard invite={newestInvite} />
          ) : (
            <Empty
              icon={Link}
              title={t(`invites.${kind}.emptyTitle`)}
              message={t(`invites.${kind}.emptyMessage`, {
                days: INVITE_VALID_DAYS,
                name: memberId ? team.member(memberId).name : '',
              })}
            />
          )
        }
      </Loaded>
      {listedInvites.length > 0 && (
        <Section
          title={t('invites.openInvites')}
          action={newestInvite && { label: t('invites.newLink'), onPress: createInvite }}
        >
          <RowGroup>
            {listedInvites.map(invite => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        </Section>
      )}
      {kind === 'team' && newestInvite && team.members.some(member => !member.hasAccount) && (
        <Hint>{t('invites.addedByNameHint')}</Hint>
      )}
      {kind === 'team' && newestInvite && team.formerMembers.length > 0 && (
        <Hint>{t('invites.formerMemberHint')}</Hint>
      )}
    </Screen>
  );
}

export default function InviteScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('invites.team.title')}>
      <InviteOverview />
    </AdminOnly>
  );
}
