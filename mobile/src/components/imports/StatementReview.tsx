import type { StatementPreview, StatementTransaction } from '@benchpot/domain/contract/imports';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { buildConfirmation, getSignedCents } from '@benchpot/domain/rules/statementReview';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Landmark from 'lucide-react-native/icons/landmark';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { IconButton } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { HeroPanel } from '../ui/HeroPanel';
import { PagedList } from '../ui/PagedList';
import { Pill } from '../ui/Pill';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { FileNotes } from './FileNotes';
import { ImportFooter } from './ImportFooter';
import { ReviewFilters } from './ReviewFilters';
import { listReviewItems, toSearchText, type ReviewFilter, type ReviewItem } from './reviewItems';
import { ExcludedRow, TransactionRow } from './StatementRows';
import { TransactionSheet } from './TransactionSheet';
import type { Decisions } from './useDecisions';
import { useDefaultTitles } from './useDefaultTitles';

export type Confirmation = ReturnType<typeof buildConfirmation>;

function TickedTotals({ lines, totalCount }: { lines: Confirmation['lines']; totalCount: number }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const incomingCents = sumOf(lines, line => Math.max(0, getSignedCents(line)));
  const outgoingCents = sumOf(lines, line => Math.max(0, -getSignedCents(line)));
  return (
    <HeroPanel
      label={t('imports.review.incoming')}
      value={formatMoney(incomingCents)}
      detail={t('imports.review.ticked', { tickedCount: lines.length, count: totalCount })}
      trailing={
        outgoingCents > 0 && (
          <Pill
            colour="orange"
            label={t('imports.review.outgoing', { amount: formatMoney(outgoingCents) })}
          />
        )
      }
    />
  );
}

function useSubmitLabel({ lines }: Confirmation) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  if (lines.length === 0) return t('imports.review.nothingTicked');
  const hasOnlyPayments = lines.every(line => line.kind === 'payment');
  return t(hasOnlyPayments ? 'imports.review.recordPayments' : 'imports.review.recordLines', {
    count: lines.length,
    amount: formatMoney(sumOf(lines, getSignedCents)),
  });
}

interface Props {
  preview: StatementPreview;
  decisions: Decisions;
  onConfirm: (confirmation: Confirmation) => Promise<void>;
  onEditColumns: () => void;
  onRestart: () => void;
}

export function StatementReview({
  preview,
  decisions,
  onConfirm,
  onEditColumns,
  onRestart,
}: Props) {
  const { t } = useTranslation();
  const { currency } = useTeam();
  const defaultTitles = useDefaultTitles();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const [search, setSearch] = useState('');
  const [openTransaction, setOpenTransaction] = useState<StatementTransaction>();
  const { getDecision, updateDecisions } = decisions;

  const items = useMemo(() => listReviewItems(preview, currency), [preview, currency]);
  const visibleItems = useMemo(() => {
    const searchText = toSearchText(search);
    return items.filter(
      item => (filter === 'all' || item.group === filter) && item.searchText.includes(searchText),
    );
  }, [items, filter, search]);
  const confirmation = useMemo(
    () => buildConfirmation(preview.transactions, getDecision, defaultTitles),
    [preview, getDecision, defaultTitles],
  );
  const submitLabel = useSubmitLabel(confirmation);

  function renderRow(item: ReviewItem) {
    if ('excludedLine' in item) return <ExcludedRow line={item.excludedLine} />;
    const { transaction } = item;
    const decision = getDecision(transaction);
    return (
      <TransactionRow
        transaction={transaction}
        decision={decision}
        onToggle={() => updateDecisions([transaction], { isTicked: !decision.isTicked })}
        onOpen={() => setOpenTransaction(transaction)}
      />
    );
  }

  const header = items.length > 0 && (
    <>
      <TickedTotals lines={confirmation.lines} totalCount={items.length} />
      <FileNotes notes={preview.notes} />
      <ReviewFilters
        items={items}
        visibleItems={visibleItems}
        filter={filter}
        onFilterChange={setFilter}
        search={search}
        onSearchChange={setSearch}
        decisions={decisions}
      />
    </>
  );
  const emptyStatement = (
    <Empty
      icon={Landmark}
      title={t('imports.review.emptyTitle')}
      message={t('imports.review.emptyMessage')}
      action={{ label: t('imports.anotherFile'), onPress: onRestart }}
    />
  );
  return (
    <Screen
      title={t('imports.review.title')}
      scrolls={false}
      actions={
        preview.table && (
          <IconButton
            icon={Columns3}
            label={t('imports.review.changeColumns')}
            onPress={onEditColumns}
          />
        )
      }
      footer={
        <ImportFooter
          label={submitLabel}
          isDisabled={confirmation.lines.length === 0}
          onSubmit={() => onConfirm(confirmation)}
        />
      }
    >
      <PagedList
        list={{ data: visibleItems, error: null, refetch: onRestart }}
        headingOf={item => t(`imports.review.groups.${item.group}`)}
        renderRow={renderRow}
        header={header}
        empty={
          items.length > 0 ? <Text colour="muted">{t('common.noMatches')}</Text> : emptyStatement
        }
      />
      {openTransaction && (
        <TransactionSheet
          transaction={openTransaction}
          decision={getDecision(openTransaction)}
          onChange={change => updateDecisions([openTransaction], change)}
          onClose={() => setOpenTransaction(undefined)}
        />
      )}
    </Screen>
  );
}
