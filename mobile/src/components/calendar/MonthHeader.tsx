import { addMonths } from '@benchpot/domain/rules/days';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDates } from '../../i18n/formats';
import { sizes } from '../../theme';
import { useIsCramped } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { PeriodSwitcher } from './PeriodSwitcher';

interface Props {
  monthStart: string;
  onChangeMonth: (monthStart: string) => void;
  /** Omitted where the grid is always visible. */
  gridToggle?: { isExpanded: boolean; onPress: () => void };
}

export function MonthHeader({ monthStart, onChangeMonth, gridToggle }: Props) {
  const { t } = useTranslation();
  const month = useDates().day(monthStart, 'monthAndYear');
  const title = (
    <Text variant={useIsCramped() ? 'title' : 'figure'} align="center" style={styles.title}>
      {month}
    </Text>
  );
  return (
    <PeriodSwitcher
      previous={{
        label: t('calendar.previousMonth'),
        onPress: () => onChangeMonth(addMonths(monthStart, -1)),
      }}
      next={{
        label: t('calendar.nextMonth'),
        onPress: () => onChangeMonth(addMonths(monthStart, 1)),
      }}
    >
      {gridToggle ? (
        <Press
          aria-label={t('calendar.toggleGrid', { month })}
          aria-expanded={gridToggle.isExpanded}
          onPress={gridToggle.onPress}
          style={styles.toggle}
        >
          {title}
          <Icon icon={gridToggle.isExpanded ? ChevronUp : CalendarDays} colour="blue" />
        </Press>
      ) : (
        title
      )}
    </PeriodSwitcher>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  toggle: {
    flexShrink: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
