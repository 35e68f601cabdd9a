import type { attendanceContract } from '@benchpot/domain/contract/attendance';
import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import { isAdmin } from '@benchpot/domain/rules/permissions';
import type { MemberScope } from '../../db/scope';
import { conflict } from '../../refusals';
import { acceptsAnswers, findUncancelledEvent } from '../../services/calendar/events';
import { listParticipants } from '../../services/calendar/participants';
import { notify } from '../../services/notices/notify';
import { resolveMemberId } from './resolveMemberId';

export async function saveAnswer(
  scope: MemberScope,
  { eventId, answer, reason, ...input }: ParsedInputOf<typeof attendanceContract.answer>,
) {
  const { db, team, now } = scope;
  const event = await findUncancelledEvent(scope, eventId);
  const memberId = await resolveMemberId(scope, input.memberId);
  if (!acceptsAnswers(event, now) && !isAdmin(scope)) throw conflict('answersClosed');

  if (answer) {
    const values = { answer, reason, absenceId: null, updatedAt: now };
    await db
      .insertInto('rsvps')
      .values({ ...values, teamId: team.id, eventId, memberId })
      .onConflict(onConflict => onConflict.columns(['eventId', 'memberId']).doUpdateSet(values))
      .execute();
  } else {
    await db
      .deleteFrom('rsvps')
      .where('eventId', '=', eventId)
      .where('memberId', '=', memberId)
      .execute();
  }
  return {};
}

export async function nudgeSilentMembers(scope: MemberScope, eventId: string) {
  const event = await findUncancelledEvent(scope, eventId);
  if (!acceptsAnswers(event, scope.now)) throw conflict('nudgeTooLate');
  if (event.nudgedOn === scope.today) throw conflict('alreadyNudged');
  const recipientIds = (await listParticipants(scope, event))
    .filter(({ answer, userId, memberId }) => !answer && userId && memberId !== scope.actor.id)
    .map(participant => participant.memberId);
  if (recipientIds.length === 0) throw conflict('nobodyToNudge');

  await scope.db
    .updateTable('events')
    .set({ nudgedOn: scope.today })
    .where('id', '=', eventId)
    .execute();
  await notify(scope, {
    kind: 'eventNudge',
    category: 'events',
    important: true,
    to: recipientIds,
    params: { title: event.title, day: event.startsOn },
    path: `events/${eventId}`,
  });
  return { nudgedCount: recipientIds.length };
}
