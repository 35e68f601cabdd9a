import type { Membership } from '@benchpot/domain/contract/members';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';

/** The line under a member's name: when they joined or left, or that they have no account. */
export function useMembershipCaption({ id, joinedOn, removedOn }: Membership) {
  const { t } = useTranslation();
  const dates = useDates();
  const member = useTeam().member(id);
  if (removedOn) return t('members.removedOn', { date: dates.day(removedOn, 'withYear') });
  if (!member.hasAccount) return t('members.noAccount');
  return t('members.joinedOn', { date: dates.day(joinedOn, 'withYear') });
}
