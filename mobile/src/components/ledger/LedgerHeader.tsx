import {
  LEDGER_FILTERS,
  type LedgerBalance,
  type LedgerFilter,
} from '@benchpot/domain/contract/ledger';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { sizes } from '../../theme';
import { useIsCramped } from '../../theme/layout';
import { BalancePill } from '../kitty/BalanceRow';
import { Avatar } from '../ui/Avatar';
import { FilterChips } from '../ui/FilterChips';
import { HeroText } from '../ui/HeroText';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CreditPanel } from './CreditPanel';

interface Props {
  balance: LedgerBalance;
  filter: LedgerFilter;
  onFilterChange: (filter: LedgerFilter) => void;
}

export function LedgerHeader({ balance, filter, onFilterChange }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const avatarSize = useIsCramped() ? 48 : 60;
  const hasCredit = balance.creditCents > 0;
  const filterOptions = LEDGER_FILTERS.filter(
    value => value !== 'credit' || hasCredit || value === filter,
  ).map(value => ({ value, label: t(`ledger.filters.${value}`, { total: balance.unpaidCount }) }));
  return (
    <>
      <Inline wrap justify="space-between">
        <Inline shrink>
          <Avatar of={team.member(balance.id)} size={avatarSize} />
          <Stack gap={0} shrink>
            <Text variant="label">
              {t(balance.id === team.myMemberId ? 'kitty.mine.title' : 'ledger.owes')}
            </Text>
            <HeroText reservedWidth={avatarSize + sizes.gutter}>
              {formatMoney(balance.balanceCents)}
            </HeroText>
          </Stack>
        </Inline>
        <BalancePill balance={balance} showsDayCount />
      </Inline>
      {hasCredit && <CreditPanel balance={balance} />}
      <FilterChips
        label={t('ledger.filter')}
        options={filterOptions}
        value={filter}
        onChange={onFilterChange}
      />
    </>
  );
}
