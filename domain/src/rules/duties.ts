import { addDays } from './days';
import { byName, type Named } from './names';

export const DUTY_ICON_NAMES = [
  'car',
  'shirt',
  'flag',
  'drinks',
  'food',
  'equipment',
  'other',
] as const;
export type DutyIconName = (typeof DUTY_ICON_NAMES)[number];

export const TURN_WINDOW_DAYS = 90;
export const MAX_ASSIGNEE_COUNT = 30;
const PLANNING_DAYS_AHEAD = 365;

export const getLastPlannableDay = (today: string) => addDays(today, PLANNING_DAYS_AHEAD);

interface DutyKeyFields {
  dutyTypeId?: string;
  eventId?: string | null;
  date?: string | null;
}

/** Drops `date` when there is an `eventId`, so that one duty always has the same key. */
export const normalizeDutyKey = ({ dutyTypeId, eventId, date }: DutyKeyFields) =>
  eventId ? { dutyTypeId, eventId } : { dutyTypeId, date };

/** A member's history for one duty type. */
export interface TurnStats {
  /** Assignments from `TURN_WINDOW_DAYS` days ago onward, planned ones included. */
  turnCount: number;
  /** The date of the latest assignment, however old. Null if there never was one. */
  lastTurnOn: string | null;
}

export interface DutyMember extends Named, TurnStats {
  memberId: string;
}

/** In order of preference. `busy`: has another duty there. `declined`: answered No, or is away. */
export const AVAILABILITIES = ['free', 'busy', 'declined'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export interface DutyConstraints {
  declinedMemberIds: readonly string[];
  busyMemberIds: readonly string[];
}

function getAvailability(memberId: string, constraints: DutyConstraints): Availability {
  if (constraints.declinedMemberIds.includes(memberId)) return 'declined';
  return constraints.busyMemberIds.includes(memberId) ? 'busy' : 'free';
}

function compareLastTurns(a: TurnStats, b: TurnStats) {
  if (a.lastTurnOn === b.lastTurnOn) return 0;
  if (a.lastTurnOn === null) return -1;
  if (b.lastTurnOn === null) return 1;
  return a.lastTurnOn < b.lastTurnOn ? -1 : 1;
}

/** Sorts `members` by availability, then fewest turns, then longest wait, then name. */
export const rankCandidates = (members: readonly DutyMember[], constraints: DutyConstraints) =>
  members
    .map(member => ({ ...member, availability: getAvailability(member.memberId, constraints) }))
    .sort(
      (a, b) =>
        AVAILABILITIES.indexOf(a.availability) - AVAILABILITIES.indexOf(b.availability) ||
        a.turnCount - b.turnCount ||
        compareLastTurns(a, b) ||
        byName(a, b),
    );

/** The first `count` of `rankedCandidates` who have not declined. */
export const pickCandidates = <Candidate extends { availability: Availability }>(
  rankedCandidates: readonly Candidate[],
  count: number,
) => rankedCandidates.filter(candidate => candidate.availability !== 'declined').slice(0, count);

function addTurn(member: DutyMember, date: string): DutyMember {
  const isLatest = member.lastTurnOn === null || member.lastTurnOn < date;
  return {
    ...member,
    turnCount: member.turnCount + 1,
    lastTurnOn: isLatest ? date : member.lastTurnOn,
  };
}

export interface DutyOccasion extends DutyConstraints {
  date: string;
  /** The number of members needed, those already assigned included. */
  assigneeCount: number;
  assignedMemberIds: readonly string[];
}

/** Suggests members for each of `occasions`, in order. Each suggestion counts for later ones. */
export function planDuties<Occasion extends DutyOccasion>(
  members: readonly DutyMember[],
  occasions: readonly Occasion[],
) {
  const membersById = new Map(members.map(member => [member.memberId, member]));
  return occasions.map(occasion => {
    const { assignedMemberIds, assigneeCount, date } = occasion;
    const unassigned = [...membersById.values()].filter(
      member => !assignedMemberIds.includes(member.memberId),
    );
    const missingCount = Math.max(0, assigneeCount - assignedMemberIds.length);
    const suggestions = pickCandidates(rankCandidates(unassigned, occasion), missingCount);
    for (const member of suggestions) membersById.set(member.memberId, addTurn(member, date));
    return { ...occasion, suggestedMemberIds: suggestions.map(member => member.memberId) };
  });
}
