import type { Charge } from '@benchpot/domain/contract/charges';
import Gavel from 'lucide-react-native/icons/gavel';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCharges } from '../../../api/charges';
import { useFineRules } from '../../../api/fines';
import { useMoney } from '../../../i18n/formats';
import { useDayHeading } from '../../../i18n/useDayHeading';
import { useNavigator } from '../../../navigation/hooks';
import { useTeam } from '../../../stores/team';
import { chargeTitle } from '../../charges/chargeLook';
import { ChargeStatePill } from '../../charges/ChargeStatePill';
import { Avatar } from '../../ui/Avatar';
import { Empty } from '../../ui/Empty';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { FilterBar } from './FilterBar';
import { isFilterActive, type FineFilterProps } from './fineFilter';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

function FineRow({ fine }: { fine: Charge }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const member = team.member(fine.memberId);
  const reason = chargeTitle(t, fine);
  return (
    <ListRow
      leading={<Avatar of={member} />}
      title={member.label}
      detail={fine.note ? t('fines.list.reasonWithNote', { reason, note: fine.note }) : reason}
      badge={<ChargeStatePill charge={fine} today={team.today} whenOpen="unpaid" />}
      amount={formatMoney(fine.amountCents)}
      struck={fine.status === 'void'}
      onPress={() => navigator.navigate('Charge', { chargeId: fine.id })}
    />
  );
}

function NoFines() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { isAdmin } = useTeam();
  const hasNoRules = useFineRules().data?.items.length === 0;
  const starterAction = {
    label: t('fines.starter.open'),
    onPress: () => navigator.navigate('StarterRules'),
  };
  return (
    <Empty
      hasFloatingButton
      icon={Gavel}
      colour="orange"
      title={t('fines.list.emptyTitle')}
      message={t('fines.list.emptyMessage')}
      action={isAdmin && hasNoRules && starterAction}
    />
  );
}

export function FineList({ header, ...filterProps }: FineFilterProps & { header: ReactNode }) {
  const { t } = useTranslation();
  const { filter, onFilterChange } = filterProps;
  const formatDayHeading = useDayHeading();
  const search = useDebouncedValue(filter.search?.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const appliedFilter = { ...filter, search };
  const fines = useCharges({ ...appliedFilter, kind: 'fine' });
  return (
    <PagedList
      list={fines}
      header={
        <>
          {header}
          <FilterBar {...filterProps} />
        </>
      }
      headingOf={fine => formatDayHeading(fine.chargedOn)}
      renderRow={fine => <FineRow fine={fine} />}
      empty={
        isFilterActive(appliedFilter) ? (
          <Empty
            hasFloatingButton
            icon={SearchX}
            title={t('fines.list.noMatchesTitle')}
            message={t('fines.list.noMatchesMessage')}
            action={{ label: t('fines.filter.clear'), onPress: () => onFilterChange({}) }}
          />
        ) : (
          <NoFines />
        )
      }
    />
  );
}
