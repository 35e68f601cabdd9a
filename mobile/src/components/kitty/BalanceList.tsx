import type { Kitty } from '@benchpot/domain/contract/kitty';
import { BALANCE_ORDERS, sortBalances, type BalanceOrder } from '@benchpot/domain/rules/balances';
import { matchesSearch } from '@benchpot/domain/rules/names';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { FormerMembersRow } from '../team/FormerMembersRow';
import { Button } from '../ui/Button';
import { TickRow } from '../ui/Choices';
import { SearchBox } from '../ui/Input';
import { RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BalanceRow } from './BalanceRow';
import { useShareBalances } from './useShareBalances';

const MIN_SEARCHABLE_COUNT = 12;
// The list shares a scroll view with other sections, so it renders in batches instead of virtualising.
const BATCH_SIZE = 40;
// Enough to fill a phone's screen. The rest of the first batch renders after these are visible.
const INITIAL_ROW_COUNT = 4;

function SortButton({
  order,
  onChange,
}: {
  order: BalanceOrder;
  onChange: (order: BalanceOrder) => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        look="plain"
        icon={ArrowDownUp}
        label={t('kitty.sort')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('kitty.sortBy')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {BALANCE_ORDERS.map(option => (
              <TickRow
                key={option}
                single
                title={t(`kitty.orders.${option}`)}
                checked={option === order}
                onChange={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

export function BalanceList({ kitty }: { kitty: Kitty }) {
  const { t } = useTranslation();
  const team = useTeam();
  const shareBalances = useShareBalances(kitty);
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<BalanceOrder>('amount');
  const [rowLimit, setRowLimit] = useState(BATCH_SIZE);
  const renderedRowCount = useDeferredValue(rowLimit, INITIAL_ROW_COUNT);

  const balances = kitty.members.map(balance => ({ ...balance, seq: team.member(balance.id).seq }));
  const sortedBalances = sortBalances(balances, order, team.today);
  const matches = sortedBalances.filter(balance => matchesSearch(balance.name, search));
  const { formerMembers } = kitty;
  const hasFormerMembersRow = !search && formerMembers.balanceCents + formerMembers.creditCents > 0;

  return (
    <Section
      title={t('kitty.whoOwesWhat')}
      action={
        !kitty.setup && { label: t('common.share'), onPress: () => shareBalances(sortedBalances) }
      }
    >
      {(balances.length >= MIN_SEARCHABLE_COUNT || search !== '') && (
        <Inline gap={8}>
          <Stack grow>
            <SearchBox label={t('common.findMember')} value={search} onChangeText={setSearch} />
          </Stack>
          <SortButton order={order} onChange={setOrder} />
        </Inline>
      )}
      {matches.length === 0 ? (
        <Text colour="muted">{t('common.noMatches')}</Text>
      ) : (
        <RowGroup>
          {matches.slice(0, renderedRowCount).map(balance => (
            <BalanceRow key={balance.id} balance={balance} />
          ))}
          {hasFormerMembersRow && (
            <FormerMembersRow
              amountCents={formerMembers.balanceCents}
              creditCents={formerMembers.creditCents}
            />
          )}
        </RowGroup>
      )}
      {matches.length > rowLimit && (
        <Button
          look="plain"
          label={t('kitty.showMore')}
          onPress={() => setRowLimit(rowLimit + BATCH_SIZE)}
        />
      )}
    </Section>
  );
}
