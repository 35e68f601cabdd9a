import type { TeamScope } from '../../db/scope';
import type { EventRow } from '../../db/tables/calendar';
import type { DutyTypeRow } from '../../db/tables/duties';
import { notify, type Notice } from '../../services/notices/notify';

export interface Turn {
  memberId: string;
  date: string;
  event: EventRow | null;
}

function buildAssignedNotice(dutyType: DutyTypeRow, firstTurn: Turn, turnCount: number): Notice {
  const { memberId, date, event } = firstTurn;
  const notice = { to: [memberId], category: 'duties', path: 'duties' } as const;
  const params = { duty: dutyType.name, date };
  if (turnCount > 1) return { ...notice, kind: 'dutiesAssigned', params: { ...params, turnCount } };
  if (!event) return { ...notice, kind: 'dutyAssignedOnDate', params };
  return {
    ...notice,
    kind: 'dutyAssignedAtEvent',
    params: { ...params, event: event.title },
    path: `events/${event.id}`,
  };
}

/** Sends one notice per member, except for past turns. `turns` must be sorted by date. */
export async function notifyAssigned(
  scope: TeamScope,
  dutyType: DutyTypeRow,
  turns: readonly Turn[],
) {
  const summaries = new Map<string, { firstTurn: Turn; turnCount: number }>();
  for (const turn of turns.filter(({ date }) => date >= scope.today)) {
    const summary = summaries.get(turn.memberId) ?? { firstTurn: turn, turnCount: 0 };
    summaries.set(turn.memberId, { ...summary, turnCount: summary.turnCount + 1 });
  }
  const notices = [...summaries.values()].map(({ firstTurn, turnCount }) =>
    buildAssignedNotice(dutyType, firstTurn, turnCount),
  );
  await notify(scope, ...notices);
}

export async function notifyUnassigned(
  scope: TeamScope,
  { dutyType, date }: { dutyType: DutyTypeRow; date: string },
  memberIds: readonly string[],
) {
  if (date < scope.today) return;
  await notify(scope, {
    kind: 'dutyUnassigned',
    to: memberIds,
    category: 'duties',
    params: { duty: dutyType.name, date },
    path: 'duties',
  });
}
