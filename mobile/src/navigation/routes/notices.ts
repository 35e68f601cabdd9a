import type { RouteTable } from '../routeTable';

export type NoticeParams = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const noticeRoutes: RouteTable<NoticeParams> = {};
