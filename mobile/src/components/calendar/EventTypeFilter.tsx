import { EVENT_TYPES, type EventType } from '@benchpot/domain/rules/events';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../ui/FilterChips';

interface Props {
  /** Null selects every type. */
  value: EventType | null;
  onChange: (type: EventType | null) => void;
}

export function EventTypeFilter(props: Props) {
  const { t } = useTranslation();
  const options = EVENT_TYPES.map(type => ({ value: type, label: t(`calendar.types.${type}`) }));
  return (
    <FilterChips
      {...props}
      label={t('calendar.filterByType')}
      options={[{ value: null, label: t('common.all') }, ...options]}
    />
  );
}
