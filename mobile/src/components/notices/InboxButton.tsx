import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../api/startScreens';
import { useNavigator } from '../../navigation/hooks';
import { fill, outline } from '../../theme';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

const MAX_BADGE_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const count = useUnreadCount().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? t('notices.inbox.withUnread', { count }) : t('notices.inbox.title')}
        onPress={() => navigator.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" colour="ink" allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...outline,
    ...fill('orange'),
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 3,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
