import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { translator } from '../../i18n';
import { palette } from '../../theme';
import type { Notifications, PermissionStatus } from '../notifications';

const PERMISSION_REQUESTED_KEY = 'benchpot.notificationPermissionRequested';
const isAndroid = Platform.OS === 'android';

// Android renders a notification's text as HTML; iOS shows it verbatim.
const escapeText = (text: string) =>
  isAndroid ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before its prompt was ever shown.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return isAndroid && !wasRequested ? 'undecided' : 'denied';
}

export const notifications: Notifications = {
  getPermission,

  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return getPermission();
  },

  // `openNotificationSettings` is a no-op on iOS.
  openSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),

  async show({ id, teamName, title, body, path }) {
    const channelId = await notifee.createChannel({
      id: 'team-updates',
      name: translator.t('notices.channelName'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      subtitle: escapeText(teamName),
      body: escapeText(body),
      data: { path },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: palette.blue,
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default', threadId: teamName },
    });
  },

  clear: () => notifee.cancelDisplayedNotifications(),

  async onPress(handler) {
    function handlePress(notification: Notification | undefined) {
      const path = notification?.data?.path;
      if (typeof path === 'string') handler(path);
    }
    function handleEvent({ type, detail }: Event) {
      if (type === EventType.PRESS) handlePress(detail.notification);
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
    // On iOS the press that launched the app arrives as a foreground event.
    if (isAndroid) handlePress((await notifee.getInitialNotification())?.notification);
  },
};
