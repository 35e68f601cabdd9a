import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Callout';
import { FilterChips } from '../ui/FilterChips';
import { SearchBox } from '../ui/Input';
import { REVIEW_GROUPS, type ReviewFilter, type ReviewItem } from './reviewItems';
import type { Decisions } from './useDecisions';

const MIN_SEARCHABLE_COUNT = 30;
// Possible duplicates are ticked one by one, never in bulk.
const BULK_FILTERS: readonly ReviewFilter[] = ['guessed', 'matched', 'other'];

interface Props {
  items: readonly ReviewItem[];
  visibleItems: readonly ReviewItem[];
  filter: ReviewFilter;
  onFilterChange: (filter: ReviewFilter) => void;
  search: string;
  onSearchChange: (search: string) => void;
  decisions: Decisions;
}

export function ReviewFilters({
  items,
  visibleItems,
  filter,
  onFilterChange,
  search,
  onSearchChange,
  decisions,
}: Props) {
  const { t } = useTranslation();
  const groupOptions = REVIEW_GROUPS.flatMap(group => {
    const count = items.filter(item => item.group === group).length;
    const label = t('imports.review.filterLabel', {
      group: t(`imports.review.groups.${group}`),
      count,
    });
    return count > 0 ? { value: group, label } : [];
  });
  const bulkTransactions = BULK_FILTERS.includes(filter)
    ? visibleItems.flatMap(item => ('transaction' in item ? item.transaction : []))
    : [];
  const areAllTicked = bulkTransactions.every(
    transaction => decisions.getDecision(transaction).isTicked,
  );
  return (
    <>
      <FilterChips<ReviewFilter>
        label={t('imports.review.filter')}
        options={[{ value: 'all', label: t('common.all') }, ...groupOptions]}
        value={filter}
        onChange={onFilterChange}
      />
      {items.length >= MIN_SEARCHABLE_COUNT && (
        <SearchBox
          label={t('imports.review.search')}
          value={search}
          onChangeText={onSearchChange}
        />
      )}
      <Hint>{t(`imports.review.hints.${filter}`)}</Hint>
      {bulkTransactions.length > 1 && (
        <Button
          look="plain"
          compact
          label={t(areAllTicked ? 'imports.review.untickAll' : 'imports.review.tickAll')}
          onPress={() => decisions.updateDecisions(bulkTransactions, { isTicked: !areAllTicked })}
        />
      )}
    </>
  );
}
