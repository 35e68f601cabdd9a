import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifications } from '../src/platform/native/notifications';

const pressEvent = {
  type: EventType.PRESS,
  detail: { notification: { data: { path: '/teams/1/fines' } } },
};

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.DENIED, 'denied'],
])(
  'authorization status %i after the prompt is reported as %s',
  async (authorizationStatus, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    expect(await notifications.requestPermission()).toBe(expected);
  },
);

test('markup in a message is displayed as text', async () => {
  await notifications.show({ id: '1', teamName: 'A', title: 'Fine', body: '<b>Late', path: '/' });
  const expectedBody = Platform.OS === 'android' ? '&lt;b>Late' : '<b>Late';
  expect(notifee.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reports its path',
  async subscription => {
    const onPress = jest.fn();
    await notifications.onPress(onPress);
    await notifee[subscription].mock.calls[0][0](pressEvent);
    expect(onPress.mock.calls).toEqual([['/teams/1/fines']]);
  },
);

test('the notification that launched the app is read on Android only', async () => {
  const onPress = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(pressEvent.detail);
  await notifications.onPress(onPress);
  expect(onPress.mock.calls).toEqual(Platform.OS === 'android' ? [['/teams/1/fines']] : []);
});
