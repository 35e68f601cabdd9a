import ListFilter from 'lucide-react-native/icons/list-filter';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFineCounts, useFineRules } from '../../../api/fines';
import { useDates } from '../../../i18n/formats';
import { useTeam } from '../../../stores/team';
import { useIsCramped } from '../../../theme/layout';
import { Chip } from '../../ui/Chip';
import { IconTile } from '../../ui/Icon';
import { SearchBox } from '../../ui/Input';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Inline } from '../../ui/Stack';
import { FilterSheet } from './FilterSheet';
import { isFilterActive, type FineFilter, type FineFilterProps } from './fineFilter';

/** One removable chip for each active filter that has no permanent chip in the bar. */
function ActiveFilterChips({ filter, onFilterChange }: FineFilterProps) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  const rules = useFineRules().data?.items;
  const { status, memberId, sourceId, from, to } = filter;
  const labelsByKey = {
    status: status && status !== 'unpaid' && t(`charge.states.${status}`),
    memberId: memberId && memberId !== team.me.id && team.member(memberId).shortName,
    sourceId: rules?.find(rule => rule.id === sourceId)?.name,
    from: from && t('fines.filter.fromDate', { date: dates.day(from, 'withYear') }),
    to: to && t('fines.filter.toDate', { date: dates.day(to, 'withYear') }),
  };
  return Object.entries(labelsByKey).map(([key, label]) =>
    label ? (
      <Chip
        key={key}
        role="checkbox"
        selected
        icon={X}
        label={label}
        onPress={() => onFilterChange({ ...filter, [key]: undefined })}
      />
    ) : null,
  );
}

export function FilterBar(props: FineFilterProps) {
  const { t } = useTranslation();
  const { me, isAdmin } = useTeam();
  const { unpaidCount = 0, contestedCount = 0 } = useFineCounts().data ?? {};
  const isCramped = useIsCramped();
  const hasUnpaidCount = unpaidCount > 0 && !isCramped;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { filter, onFilterChange } = props;
  const updateFilter = (changes: FineFilter) => onFilterChange({ ...filter, ...changes });
  const isUnpaidOnly = filter.status === 'unpaid';
  const isMineOnly = filter.memberId === me.id;
  const isSearchOpen = filter.search !== undefined;

  return (
    <>
      <Inline gap={isCramped ? 4 : 8} wrap>
        <Chip
          role="checkbox"
          label={t('common.all')}
          selected={!isFilterActive(filter)}
          onPress={() => onFilterChange({})}
        />
        <Chip
          role="checkbox"
          label={
            hasUnpaidCount ? t('fines.filter.unpaid', { unpaidCount }) : t('charge.states.unpaid')
          }
          selected={isUnpaidOnly}
          onPress={() => updateFilter({ status: isUnpaidOnly ? undefined : 'unpaid' })}
        />
        <Chip
          role="checkbox"
          label={t('fines.filter.mine')}
          selected={isMineOnly}
          onPress={() => updateFilter({ memberId: isMineOnly ? undefined : me.id })}
        />
        <Chip
          iconOnly
          icon={ListFilter}
          label={t('fines.filter.title')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          iconOnly
          icon={Search}
          label={t('common.search')}
          selected={isSearchOpen}
          onPress={() => updateFilter({ search: isSearchOpen ? undefined : '' })}
        />
        <ActiveFilterChips {...props} />
      </Inline>
      {isSearchOpen && (
        <SearchBox
          autoFocus={filter.search === ''}
          label={t('fines.filter.searchLabel')}
          value={filter.search}
          onChangeText={search => updateFilter({ search })}
        />
      )}
      {isAdmin && contestedCount > 0 && !isFilterActive(filter) && (
        <Panel flush colour="tint">
          <ListRow
            chevron
            leading={<IconTile icon={Scale} colour="purple" />}
            title={t('fines.list.contested', { count: contestedCount })}
            detail={t('fines.list.contestedDetail')}
            onPress={() => onFilterChange({ status: 'contested' })}
          />
        </Panel>
      )}
      {isSheetOpen && <FilterSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
