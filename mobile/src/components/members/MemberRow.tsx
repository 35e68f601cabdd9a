import type { Membership } from '@benchpot/domain/contract/members';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { RolePill } from './RolePill';
import { useMembershipCaption } from './useMembershipCaption';

export function MemberRow({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const caption = useMembershipCaption(membership);
  const member = team.member(membership.id);

  function getTrailingProps() {
    if (member.status === 'active')
      return { badge: member.hasAccount && <RolePill member={member} /> };
    const { balanceCents, creditCents } = membership;
    if (balanceCents > 0) {
      const badge = <Pill label={t('members.owes')} colour="orange" />;
      return { badge, amount: formatMoney(balanceCents) };
    }
    if (creditCents > 0) {
      const badge = <Pill label={t('members.getsBack')} colour="purple" />;
      return { badge, amount: formatMoney(creditCents) };
    }
    return { badge: <Pill label={t('members.settled')} colour="green" /> };
  }

  return (
    <ListRow
      leading={<Avatar of={member} />}
      title={member.id === team.me.id ? t('common.you', { name: member.label }) : member.label}
      detail={caption}
      {...getTrailingProps()}
      onPress={() => navigator.navigate('Member', { memberId: member.id })}
    />
  );
}
