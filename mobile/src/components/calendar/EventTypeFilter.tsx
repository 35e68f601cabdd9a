import { EVENT_TYPES, type EventType } from '@benchpot/domain/rules/events';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { ChipGroup } from '../ui/Chip';

interface Props {
  /** Null selects every type. */
  value: EventType | null;
  onChange: (type: EventType | null) => void;
}

export function EventTypeFilter(props: Props) {
  const { t } = useTranslation();
  const options = EVENT_TYPES.map(type => ({ value: type, label: t(`calendar.types.${type}`) }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        {...props}
        label={t('calendar.filterByType')}
        options={[{ value: null, label: t('common.all') }, ...options]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.gutter, marginVertical: -4 },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: 4 },
});
