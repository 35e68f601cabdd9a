import type { MemberBalance } from '@benchpot/domain/contract/kitty';
import { getOverdueDayCount } from '@benchpot/domain/rules/balances';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useMemberLabel } from '../../i18n/useMemberLabel';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

interface Props {
  balance: MemberBalance;
}

/** Renders nothing for a balance that is open and not yet due. */
export function BalancePill({ balance, showsDayCount }: Props & { showsDayCount?: boolean }) {
  const { t } = useTranslation();
  const count = getOverdueDayCount(balance.overdueFrom, useTeam().today);
  if (count > 0) {
    return (
      <Pill
        colour="red"
        label={showsDayCount ? t('kitty.daysOverdue', { count }) : t('charge.states.overdue')}
      />
    );
  }
  if (balance.processingCount > 0)
    return <Pill colour="yellow" label={t('charge.states.processing')} />;
  return balance.balanceCents === 0 ? <Pill colour="green" label={t('kitty.allPaid')} /> : null;
}

export function BalanceRow({ balance }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const formatMemberLabel = useMemberLabel();
  const { id: memberId, balanceCents, creditCents, unpaidCount } = balance;
  const member = team.member(memberId);
  const details = [
    member.status === 'removed' && t('common.formerMember'),
    unpaidCount > 0 && t('kitty.openCharges', { count: unpaidCount }),
    creditCents > 0 && t('kitty.getsBack', { amount: formatMoney(creditCents) }),
  ].filter(Boolean);
  if (details.length === 0 && member.role === 'admin') details.push(t('common.roles.admin'));
  return (
    <ListRow
      leading={<Avatar of={member} />}
      title={formatMemberLabel(member)}
      detail={details.join('\n')}
      badge={<BalancePill balance={balance} />}
      amount={balanceCents > 0 ? formatMoney(balanceCents) : undefined}
      onPress={() => navigator.navigate('Ledger', { memberId })}
    />
  );
}
