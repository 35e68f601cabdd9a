import type { ParsedEventInput } from '@benchpot/domain/contract/events';
import { findScheduleProblem } from '@benchpot/domain/rules/events';
import type { TeamScope } from '../../db/scope';
import { invalidField } from '../../refusals';
import { parseSchedule } from '../../services/calendar/schedule';

/** Splits `input` into a validated schedule and the columns that are stored as given. */
export function parseEventInput({ team }: TeamScope, input: ParsedEventInput) {
  const schedule = parseSchedule(team.timeZone, input);
  const problem = findScheduleProblem(schedule);
  if (problem) throw invalidField(problem.field, problem.code, problem.params);
  const { title, type, location, note, playersNeeded } = input;
  return { schedule, details: { title, type, location, note, playersNeeded } };
}
