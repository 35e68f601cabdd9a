import type { EventType } from '@benchpot/domain/rules/events';
import type { RouteTable } from '../routeTable';

export type CalendarParams = {
  Event: { eventId: string };
  NewEvent: { day?: string; type?: EventType } | undefined;
  EditEvent: { eventId: string };
  DuplicateEvent: { eventId: string };
  EventAnswers: { eventId: string };
  RollCall: { eventId: string };
  RollCallFines: { eventId: string };
  RollCallRules: undefined;
  Absences: undefined;
  Attendance: undefined;
  CalendarFeed: undefined;
  ImportFixtures: undefined;
};

export const calendarRoutes: RouteTable<CalendarParams> = {
  NewEvent: { path: 'events/new', load: () => import('../../screens/calendar/NewEventScreen') },
  Event: { path: 'events/:eventId', load: () => import('../../screens/calendar/EventScreen') },
  EditEvent: {
    path: 'events/:eventId/edit',
    load: () => import('../../screens/calendar/EditEventScreen'),
  },
  DuplicateEvent: {
    path: 'events/:eventId/duplicate',
    load: () => import('../../screens/calendar/DuplicateEventScreen'),
  },
  EventAnswers: {
    path: 'events/:eventId/answers',
    load: () => import('../../screens/attendance/EventAnswersScreen'),
  },
  RollCall: {
    path: 'events/:eventId/roll-call',
    load: () => import('../../screens/attendance/RollCallScreen'),
  },
  RollCallFines: {
    path: 'events/:eventId/fines',
    load: () => import('../../screens/attendance/RollCallFinesScreen'),
  },
  RollCallRules: {
    path: 'calendar/roll-call-rules',
    load: () => import('../../screens/attendance/RollCallRulesScreen'),
  },
  Absences: {
    path: 'calendar/away',
    load: () => import('../../screens/attendance/AbsencesScreen'),
  },
  Attendance: {
    path: 'attendance',
    load: () => import('../../screens/attendance/AttendanceScreen'),
  },
  CalendarFeed: {
    path: 'calendar/feed',
    load: () => import('../../screens/calendar/CalendarFeedScreen'),
  },
  ImportFixtures: {
    path: 'calendar/import',
    load: () => import('../../screens/calendar/ImportFixturesScreen'),
  },
};
