import { accountContract as account } from '@benchpot/domain/contract/account';
import { attendanceContract as attendance } from '@benchpot/domain/contract/attendance';
import { cashBookContract as cashBook } from '@benchpot/domain/contract/cashBook';
import { chargesContract as charges } from '@benchpot/domain/contract/charges';
import { dutiesContract as duties } from '@benchpot/domain/contract/duties';
import type { Endpoint } from '@benchpot/domain/contract/endpoint';
import { eventsContract as events } from '@benchpot/domain/contract/events';
import { finesContract as fines } from '@benchpot/domain/contract/fines';
import { goalsContract as goals } from '@benchpot/domain/contract/goals';
import { invitesContract as invites } from '@benchpot/domain/contract/invites';
import { ledgerContract as ledger } from '@benchpot/domain/contract/ledger';
import { membersContract as members } from '@benchpot/domain/contract/members';
import { noticesContract as notices } from '@benchpot/domain/contract/notices';
import { paymentsContract as payments } from '@benchpot/domain/contract/payments';
import { premiumContract as premium } from '@benchpot/domain/contract/premium';
import { receiptsContract as receipts } from '@benchpot/domain/contract/receipts';
import { roundsContract as rounds } from '@benchpot/domain/contract/rounds';
import { teamSettingsContract as teamSettings } from '@benchpot/domain/contract/teamSettings';
import { getLastPlannableDay, normalizeDutyKey } from '@benchpot/domain/rules/duties';
import type { QueryClient } from '@tanstack/react-query';
import { parseMonthParam } from '../navigation/parseMonthParam';
import type { TabParams, TeamParams } from '../navigation/routes';
import type { Sent } from './client';
import { getPagedReadOptions, getReadOptions } from './readOptions';

type Read = (client: QueryClient, teamId: string) => Promise<unknown>;

// A cached response of any age will do: the screen that shows it refetches it.
const staleTime = 'static';

function defineRead<E extends Endpoint>(endpoint: E, input: Sent<E>): Read {
  return (client, teamId) =>
    client.query({ ...getReadOptions(endpoint, input, teamId), staleTime });
}

function definePagedRead<E extends Endpoint>(endpoint: E, input: Sent<E>): Read {
  return (client, teamId) =>
    client.infiniteQuery({ ...getPagedReadOptions(endpoint, input, teamId), staleTime });
}

type ScreenParams = TabParams & TeamParams;
type ListReads<Params> = (params: Params, today: string) => Read[];

/** What each screen of a team first requests, beyond the reads of `prefetchTeam`. */
const READS_BY_SCREEN: {
  [Name in keyof ScreenParams]?: ListReads<NonNullable<ScreenParams[Name]>>;
} = {
  Fines: ({ view }) =>
    view === 'ranking'
      ? [defineRead(fines.getStatistics, { period: 'season' })]
      : [
          definePagedRead(charges.list, { kind: 'fine' }),
          defineRead(fines.getCounts, {}),
          defineRead(fines.listRules, {}),
        ],
  GiveFine: ({ eventId }) => [
    defineRead(fines.listRules, {}),
    defineRead(events.listOptions, { includeId: eventId }),
  ],
  StarterRules: () => [defineRead(fines.listRules, {})],

  Costs: () => [
    definePagedRead(rounds.list, { status: 'open' }),
    definePagedRead(receipts.list, {}),
  ],
  NewReceipt: ({ eventId }) => [defineRead(events.listOptions, { includeId: eventId })],
  Receipt: ({ receiptId }) => [defineRead(receipts.get, { receiptId })],
  EditReceipt: ({ receiptId }) => [
    defineRead(receipts.get, { receiptId }),
    defineRead(events.listOptions, { receiptId }),
  ],
  Rounds: () => [definePagedRead(rounds.list, {})],
  Round: ({ roundId }) => [defineRead(rounds.get, { roundId })],

  Calendar: ({ month }, today) => [defineRead(events.list, parseMonthParam(month, today))],
  Event: ({ eventId }) => [
    defineRead(events.get, { eventId }),
    defineRead(duties.listForEvent, { eventId }),
  ],
  EditEvent: ({ eventId }) => [defineRead(events.get, { eventId })],
  DuplicateEvent: ({ eventId }) => [defineRead(events.get, { eventId })],
  EventAnswers: ({ eventId }) => [defineRead(events.get, { eventId })],
  RollCall: ({ eventId }) => [defineRead(events.get, { eventId })],
  RollCallFines: ({ eventId }) => [
    defineRead(attendance.listOffences, { eventId }),
    defineRead(attendance.listRollCallRules, {}),
  ],
  RollCallRules: () => [defineRead(attendance.listRollCallRules, {})],
  Absences: () => [defineRead(attendance.listAbsences, {})],
  Attendance: () => [defineRead(attendance.getStatistics, {})],
  CalendarFeed: () => [defineRead(events.getFeed, {})],

  Duties: ({ view = 'upcoming' }) => [
    defineRead(duties.listTypes, {}),
    view === 'tally' ? defineRead(duties.getTally, {}) : defineRead(duties.list, { period: view }),
  ],
  DutyTypes: () => [defineRead(duties.listTypes, {})],
  AssignDuty: ({ dutyTypeId, eventId, date }, today) => [
    defineRead(duties.listTypes, {}),
    defineRead(events.listOptions, { includeId: eventId, to: getLastPlannableDay(today) }),
    defineRead(
      duties.listCandidates,
      normalizeDutyKey({ dutyTypeId, eventId, date: date ?? today }),
    ),
  ],
  PlanDuties: () => [defineRead(duties.listTypes, {}), defineRead(duties.previewPlan, {})],

  Breakdown: ({ figure }) => [definePagedRead(ledger.getBreakdown, { figure })],
  Ledger: ({ memberId }) => [definePagedRead(ledger.list, { memberId, filter: 'all' })],
  Charge: ({ chargeId }) => [defineRead(ledger.getCharge, { chargeId })],
  RecordPayment: ({ memberId }) => [defineRead(ledger.getPayableCharges, { memberId })],
  CashBook: ({ filter = 'all' }) => [
    defineRead(cashBook.getSummary, {}),
    definePagedRead(cashBook.list, { filter }),
  ],
  NewCashEntry: () => [defineRead(cashBook.getSummary, {})],
  Activity: () => [definePagedRead(ledger.listActivity, {})],

  Pay: () => [defineRead(payments.getOverview, {})],
  Transfer: () => [defineRead(payments.getOverview, {})],
  Payments: () => [definePagedRead(payments.list, { view: 'mine' })],
  Payment: ({ paymentId }) => [defineRead(payments.get, { paymentId })],
  ProviderAccount: () => [defineRead(payments.getProviderAccount, {})],

  Goal: ({ goalId }) => [defineRead(goals.get, { goalId })],
  EditGoal: ({ goalId }) => [defineRead(goals.get, { goalId })],
  Premium: () => [defineRead(premium.getAvailability, {})],

  More: () => [defineRead(account.get, {})],
  TeamDetails: () => [
    defineRead(teamSettings.listOptions, {}),
    defineRead(teamSettings.getRestrictions, {}),
  ],
  DeleteTeam: () => [defineRead(teamSettings.getRestrictions, {})],
  Members: () => [defineRead(members.list, {})],
  Member: () => [defineRead(members.list, {})],
  MergeMember: ({ memberId, targetMemberId }) =>
    targetMemberId ? [defineRead(members.previewMerge, { memberId, targetMemberId })] : [],
  Invite: () => [defineRead(invites.list, {})],
  Inbox: () => [definePagedRead(notices.list, {})],
  NotificationSettings: () => [defineRead(notices.getPreferences, {})],
};

export interface ScreenRoute {
  name: string;
  params?: object;
}

export function listScreenReads({ name, params = {} }: ScreenRoute, today: string) {
  const listReads = READS_BY_SCREEN[name as keyof ScreenParams] as ListReads<object> | undefined;
  return listReads?.(params, today) ?? [];
}
