import type { RouteTable } from '../routeTable';

export type NoticeParams = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const noticeRoutes: RouteTable<NoticeParams> = {
  Inbox: { path: 'inbox', load: () => import('../../screens/notices/InboxScreen') },
  NotificationSettings: {
    path: 'notifications',
    load: () => import('../../screens/notices/NotificationSettingsScreen'),
  },
};
