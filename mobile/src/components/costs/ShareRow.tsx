import type { Share } from '@benchpot/domain/contract/shares';
import { unpaidCents } from '@benchpot/domain/rules/charges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useMemberLabel } from '../../i18n/useMemberLabel';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { ChargeStatePill } from '../charges/ChargeStatePill';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface Props {
  share: Share;
  /** Replaces the status pill and the amount, which then move to the second line. */
  control?: ReactNode;
  hasAvatar: boolean;
}

export function ShareRow({ share, control, hasAvatar }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const formatMemberLabel = useMemberLabel();
  const member = team.member(share.memberId);
  const amount = formatMoney(share.amountCents);
  const isOwed = share.status === 'open' || share.status === 'processing';
  const listedAmount = isOwed ? formatMoney(unpaidCents(share)) : amount;

  function getDetail() {
    if (share.status === 'paid') return control ? t('costs.shares.paidAmount', { amount }) : null;
    if (share.paidCents > 0) {
      return t('charge.partPaid', { paid: formatMoney(share.paidCents), amount });
    }
    if (!control) return null;
    const isOverdue = share.overdueFrom !== null && share.overdueFrom <= team.today;
    return t(isOverdue ? 'costs.shares.overdue' : 'costs.shares.open', { amount });
  }

  return (
    <ListRow
      leading={hasAvatar && <Avatar of={member} />}
      title={formatMemberLabel(member)}
      detail={getDetail()}
      badge={!control && <ChargeStatePill charge={share} today={team.today} whenOpen="unpaid" />}
      amount={control ? undefined : listedAmount}
      controls={control}
      struck={share.status === 'void'}
      onPress={() => navigator.navigate('Charge', { chargeId: share.id })}
    />
  );
}
