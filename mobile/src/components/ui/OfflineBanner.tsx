import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOldestFetch } from '../../api/freshness';
import { useDates } from '../../i18n/formats';
import { palette, sizes } from '../../theme';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const dates = useDates();
  const fetchedAt = useOldestFetch();
  return (
    <Inline role="status" style={styles.banner}>
      <Icon icon={WifiOff} size={16} colour="paper" />
      <Text variant="small" colour="paper">
        {t('common.offline')}
      </Text>
      {fetchedAt !== undefined && (
        <Text variant="detail" colour="paper" grow>
          {t('common.offlineSince', { moment: dates.moment(fetchedAt) })}
        </Text>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.gutter, paddingVertical: 8, backgroundColor: palette.ink },
});
