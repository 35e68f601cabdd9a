import type { Kitty, MemberBalance } from '@benchpot/domain/contract/kitty';
import { getOverdueDayCount } from '@benchpot/domain/rules/balances';
import { CHARGE_KINDS } from '@benchpot/domain/rules/charges';
import { addDays, daysBetween } from '@benchpot/domain/rules/days';
import { findDuplicateMembers } from '@benchpot/domain/rules/names';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Button, LinkButton } from '../ui/Button';
import { HeroPanel } from '../ui/HeroPanel';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BalancePill } from './BalanceRow';

const DAYS_PER_WEEK = 7;

export function MyBalancePanel({ kitty }: { kitty: Kitty }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { members, myMemberId, today } = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const balance = kitty.members.find(member => member.id === myMemberId);
  if (!balance) return null;
  const duplicate = findDuplicateMembers(members).find(({ target }) => target.id === myMemberId);
  const duplicateBalance = kitty.members.find(member => member.id === duplicate?.source.id);

  function formatSummary({ unpaidCount, overdueFrom }: MemberBalance) {
    if (unpaidCount === 0) return t('kitty.mine.settled');
    const charges = CHARGE_KINDS.flatMap(kind =>
      kitty.myUnpaidCounts.filter(item => item.kind === kind),
    )
      .map(({ kind, count }) => t(`kitty.mine.counts.${kind}`, { count }))
      .join(' · ');
    if (!overdueFrom) return charges;
    const overdueDayCount = getOverdueDayCount(overdueFrom, today);
    if (overdueDayCount > 0) return t('kitty.mine.overdue', { charges, count: overdueDayCount });
    const dueOn = addDays(overdueFrom, -1);
    if (dueOn === today) return t('kitty.mine.dueToday', { charges });
    const style = daysBetween(today, dueOn) < DAYS_PER_WEEK ? 'weekday' : 'short';
    return t('kitty.mine.dueOn', { charges, day: dates.day(dueOn, style) });
  }

  const payButton = (
    <Button
      grow
      look="pay"
      label={t('kitty.mine.pay')}
      iconAfter={ArrowRight}
      onPress={() => navigator.navigate('Pay')}
    />
  );
  return (
    <HeroPanel
      label={t('kitty.mine.title')}
      value={formatMoney(balance.balanceCents)}
      trailing={
        balance.unpaidCount > balance.processingCount ? (
          payButton
        ) : (
          <BalancePill balance={balance} />
        )
      }
    >
      <Inline justify="space-between" align="flex-end">
        <Text variant="detail" colour="paper" grow>
          {formatSummary(balance)}
        </Text>
        <LinkButton
          colour="yellow"
          label={t('kitty.mine.openLedger')}
          onPress={() => navigator.navigate('Ledger', { memberId: myMemberId })}
        />
      </Inline>
      {balance.creditCents > 0 && (
        <Text variant="small" colour="paper">
          {t('kitty.mine.credit', { amount: formatMoney(balance.creditCents) })}
        </Text>
      )}
      {duplicateBalance && duplicateBalance.balanceCents > 0 && (
        <Text variant="small" colour="paper">
          {t('kitty.mine.duplicate', {
            name: duplicateBalance.name,
            amount: formatMoney(duplicateBalance.balanceCents),
          })}
        </Text>
      )}
    </HeroPanel>
  );
}
