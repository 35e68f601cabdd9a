import {
  CASH_BOOK_FILTERS,
  type CashEntry,
  type ManualCashKind,
} from '@benchpot/domain/contract/cashBook';
import Minus from 'lucide-react-native/icons/minus';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCashEntries, useCashSummary } from '../../api/cashBook';
import { CashEntryRow } from '../../components/cashBook/CashEntryRow';
import { CashEntrySheet } from '../../components/cashBook/CashEntrySheet';
import { PotSummary } from '../../components/cashBook/PotSummary';
import { FilterChips } from '../../components/ui/FilterChips';
import { useMonthHeading } from '../../components/ledger/useMonthHeading';
import { Button, IconButton } from '../../components/ui/Button';
import { Empty } from '../../components/ui/Empty';
import { Loaded } from '../../components/ui/Loaded';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { Inline } from '../../components/ui/Stack';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

export default function CashBookScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin } = useTeam();
  const formatMonth = useMonthHeading();
  const params = useParams<'CashBook'>();
  const [filter, setFilter] = useState(
    CASH_BOOK_FILTERS.find(value => value === params.filter) ?? 'all',
  );
  const [selectedEntry, setSelectedEntry] = useState<CashEntry>();
  const summary = useCashSummary();
  const entries = useCashEntries(filter);
  const isBookEmpty = filter === 'all' && entries.data?.length === 0;
  const hasListFailed = filter === 'all' && !entries.data && entries.error !== null;
  const openForm = (kind: ManualCashKind) => navigator.navigate('NewCashEntry', { kind });

  const header = (
    <>
      <Loaded read={summary} skeleton={{ cards: [320], rows: 0 }}>
        {data => <PotSummary summary={data} />}
      </Loaded>
      <FilterChips
        label={t('ledger.filter')}
        options={CASH_BOOK_FILTERS.map(value => ({ value, label: t(`cashBook.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const footer = (
    <Inline align="stretch">
      <Button
        grow
        look="plain"
        icon={Plus}
        label={t('cashBook.kinds.income')}
        spokenLabel={t('cashBook.form.income.title')}
        onPress={() => openForm('income')}
      />
      <Button
        grow
        icon={Minus}
        label={t('cashBook.kinds.spending')}
        spokenLabel={t('cashBook.form.spending.title')}
        onPress={() => openForm('spending')}
      />
    </Inline>
  );
  return (
    <Screen
      title={t('cashBook.title')}
      actions={
        <IconButton
          icon={ScrollText}
          label={t('kitty.activity.title')}
          onPress={() => navigator.navigate('Activity')}
        />
      }
      scrolls={false}
      footer={isAdmin && footer}
    >
      <PagedList
        list={entries}
        header={!isBookEmpty && !hasListFailed && header}
        headingOf={entry => formatMonth(entry.bookedOn)}
        renderRow={entry => <CashEntryRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
        empty={
          <Empty
            icon={PiggyBank}
            title={t(isBookEmpty ? 'cashBook.emptyTitle' : 'cashBook.noMatchesTitle')}
            message={t(isBookEmpty ? 'cashBook.emptyMessage' : 'cashBook.noMatchesMessage')}
            action={
              isBookEmpty &&
              isAdmin && {
                label: t('cashBook.form.opening.title'),
                onPress: () => openForm('opening'),
              }
            }
          />
        }
      />
      {selectedEntry && (
        <CashEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(undefined)} />
      )}
    </Screen>
  );
}
