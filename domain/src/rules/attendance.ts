import { sumOf } from './amounts';

export const ANSWERS = ['yes', 'no', 'maybe'] as const;
export type Answer = (typeof ANSWERS)[number];
export type AnswerCounts = Record<Answer, number>;

export const PRESENCES = ['present', 'late', 'absent'] as const;
export type Presence = (typeof PRESENCES)[number];

/** The cases for which a roll call offers a fine. */
export const OFFENCES = ['late', 'noShow', 'noAnswer'] as const;
export type Offence = (typeof OFFENCES)[number];

export const getDefaultPresence = (answer: Answer | null): Presence =>
  answer === 'yes' ? 'present' : 'absent';

interface Attendance {
  answer: Answer | null;
  presence: Presence | null;
  /** False for a member who had no account, or no time, to answer. */
  wasAbleToAnswer: boolean;
}

export function listOffences({ answer, presence, wasAbleToAnswer }: Attendance): Offence[] {
  const offences: Offence[] = [];
  if (presence === 'late') offences.push('late');
  if (presence === 'absent' && answer === 'yes') offences.push('noShow');
  if (presence && !answer && wasAbleToAnswer) offences.push('noAnswer');
  return offences;
}

/** The counts after one member's answer changes from `previous` to `next`. */
export function replaceAnswer(counts: AnswerCounts, previous: Answer | null, next: Answer | null) {
  const updated = { ...counts };
  if (previous) updated[previous] -= 1;
  if (next) updated[next] += 1;
  return updated;
}

export const countMissingPlayers = (event: {
  playersNeeded: number | null;
  counts: AnswerCounts;
}) => Math.max(0, (event.playersNeeded ?? 0) - event.counts.yes);

type AttendanceRecord = Record<`${Presence | 'event'}Count`, number>;

/** Adds up attendance records. Being late counts as attending. */
export function sumAttendance(records: readonly AttendanceRecord[]) {
  const eventCount = sumOf(records, record => record.eventCount);
  const counts = {
    present: sumOf(records, record => record.presentCount),
    late: sumOf(records, record => record.lateCount),
    absent: sumOf(records, record => record.absentCount),
  };
  const attendedCount = counts.present + counts.late;
  const percent = eventCount > 0 ? Math.round((100 * attendedCount) / eventCount) : 0;
  return { eventCount, attendedCount, percent, counts };
}
export type AttendanceTotals = ReturnType<typeof sumAttendance>;
