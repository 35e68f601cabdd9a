import type { RouteTable } from '../routeTable';

export type CalendarParams = {
  Event: { eventId: string };
  NewEvent: undefined;
  Attendance: undefined;
  CalendarFeed: undefined;
  ImportFixtures: undefined;
};

export const calendarRoutes: RouteTable<CalendarParams> = {};
