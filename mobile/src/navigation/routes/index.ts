import type { RouteTable } from '../routeTable';
import { accountRoutes, type AccountParams } from './account';
import { signInRoutes, type SignInParams, mailLinkRoutes, type MailLinkParams } from './auth';
import { calendarRoutes, type CalendarParams } from './calendar';
import { costRoutes, type CostParams } from './costs';
import { dutyRoutes, type DutyParams } from './duties';
import { fineRoutes, type FineParams } from './fines';
import { goalRoutes, type GoalParams } from './goals';
import { importRoutes, type ImportParams } from './imports';
import { kittyRoutes, type KittyParams } from './kitty';
import { joinRoutes, type JoinParams, memberRoutes, type MemberParams } from './members';
import { noticeRoutes, type NoticeParams } from './notices';
import {
  statementRoutes,
  type StatementParams,
  paymentRoutes,
  type PaymentParams,
} from './payments';
import {
  teamListRoutes,
  type TeamListParams,
  teamSettingsRoutes,
  type TeamSettingsParams,
} from './teams';

export type RootParams = SignInParams &
  AccountParams &
  TeamListParams &
  MailLinkParams &
  JoinParams &
  StatementParams & { Team: { teamId: string } };

export type TeamParams = TeamSettingsParams &
  MemberParams &
  KittyParams &
  PaymentParams &
  FineParams &
  CostParams &
  GoalParams &
  CalendarParams &
  DutyParams &
  NoticeParams &
  ImportParams;

export type TabParams = {
  Kitty: undefined;
  Fines: { view?: 'fines' | 'ranking' | 'rules' } | undefined;
  Costs: undefined;
  Calendar: { month?: string } | undefined;
  More: undefined;
};

export const signedOutRoutes = signInRoutes;

export const signedInRoutes = { ...teamListRoutes, ...accountRoutes };

/** Reachable with or without a session. */
export const openRoutes = {
  ...mailLinkRoutes,
  ...joinRoutes,
  ...statementRoutes,
  NotFound: { path: '*', load: () => import('../../screens/NotFoundScreen') },
};

/** Below `/teams/:teamId`, like the tabs. */
export const teamRoutes = {
  ...teamSettingsRoutes,
  ...memberRoutes,
  ...kittyRoutes,
  ...paymentRoutes,
  ...fineRoutes,
  ...costRoutes,
  ...goalRoutes,
  ...calendarRoutes,
  ...dutyRoutes,
  ...noticeRoutes,
  ...importRoutes,
};

export const tabRoutes: RouteTable<TabParams> = {
  Fines: { path: 'fines', load: () => import('../../screens/fines/FinesScreen') },
  Costs: { path: 'costs', load: () => import('../../screens/costs/CostsScreen') },
  Calendar: { path: 'calendar', load: () => import('../../screens/calendar/CalendarScreen') },
  More: { path: 'more', load: () => import('../../screens/more/MoreScreen') },
};

const MORE_TAB_ROUTE_NAMES = [
  ...Object.keys({ ...teamSettingsRoutes, ...memberRoutes, ...dutyRoutes, ...importRoutes }),
  ...(['NotificationSettings', 'Premium', 'ProviderAccount'] satisfies (keyof TeamParams)[]),
];

/** The tab that a screen of `teamRoutes` belongs to. */
export function getParentTab(routeName: string): keyof TabParams {
  if (routeName in fineRoutes) return 'Fines';
  if (routeName in costRoutes) return 'Costs';
  if (routeName in calendarRoutes) return 'Calendar';
  if (MORE_TAB_ROUTE_NAMES.includes(routeName)) return 'More';
  return 'Kitty';
}
