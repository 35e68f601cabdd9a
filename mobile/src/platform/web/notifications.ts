import type { Notifications, PermissionStatus } from '../notifications';

const displayedNotifications = new Set<Notification>();
let pressHandler: ((path: string) => void) | undefined;

const toPermissionStatus = (permission: NotificationPermission): PermissionStatus =>
  permission === 'default' ? 'undecided' : permission;

export const notifications: Notifications = {
  // Safari on iOS defines `Notification` only for a web app on the home screen.
  getPermission: () =>
    Promise.resolve(
      'Notification' in window ? toPermissionStatus(Notification.permission) : 'unsupported',
    ),
  requestPermission: () => Notification.requestPermission().then(toPermissionStatus),
  show({ id, teamName, title, body, path }) {
    const notification = new Notification(title, { tag: id, body: `${teamName}\n${body}` });
    displayedNotifications.add(notification);
    notification.addEventListener('close', () => displayedNotifications.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      pressHandler?.(path);
    });
    return Promise.resolve();
  },
  clear() {
    displayedNotifications.forEach(notification => notification.close());
    return Promise.resolve();
  },
  onPress(handler) {
    pressHandler = handler;
    return Promise.resolve();
  },
};
