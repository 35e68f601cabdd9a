import type { Notifications } from '../notifications';

export const notifications: Notifications = {
  permission: () =>
    Promise.resolve(Notification.permission === 'default' ? 'undecided' : Notification.permission),
};
