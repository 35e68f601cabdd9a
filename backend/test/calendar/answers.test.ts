import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { eventsContract } from '@benchpot/domain/contract/events';
import { membersContract } from '@benchpot/domain/contract/members';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  createCalendarTeam,
  createEvent,
  createTeamWithMatch,
  getEvent,
  listEventNotices,
  listEvents,
  MATCH,
  saveAnswer,
} from './support';

const server = useServer();

describe('answers', () => {
  test("the detail holds the counts and each member's answer and reason", async () => {
    const { admin, ben, cas, eventId } = await createTeamWithMatch(server);
    await saveAnswer(ben, eventId, 'yes');
    await saveAnswer(cas, eventId, 'no', 'knee');
    expect(await getEvent(ben, eventId)).toMatchObject({
      counts: { yes: 1, no: 1, maybe: 0 },
      participants: [
        { memberId: admin.memberId, answer: null },
        { memberId: ben.memberId, answer: 'yes' },
        { memberId: cas.memberId, answer: 'no', reason: 'knee' },
      ],
    });
  });

  test('a second answer replaces the first', async () => {
    const { ben, eventId } = await createTeamWithMatch(server);
    await saveAnswer(ben, eventId, 'yes');
    await saveAnswer(ben, eventId, 'maybe');
    expect(await listEvents(ben)).toMatchObject([
      { myAnswer: 'maybe', counts: { yes: 0, no: 0, maybe: 1 } },
    ]);
  });

  test("a removed member's answer does not count", async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await saveAnswer(ben, eventId, 'yes');
    await admin.call(membersContract.remove, { memberId: ben.memberId });
    expect(await listEvents(admin)).toMatchObject([{ counts: { yes: 0 } }]);
  });

  test.each([
    ['the start', null, '2030-03-09T13:30:00Z'],
    ['the answer-by time', '2030-03-07T20:00', '2030-03-07T19:00:00Z'],
  ])('answers close at %s', async (_deadline, answerBy, now) => {
    const { ben, eventId } = await createTeamWithMatch(server, { answerBy });
    server.clock.set(now);
    await expect(saveAnswer(ben, eventId, 'yes')).rejects.toMatchObject({ code: 'answersClosed' });
  });

  test('a cancelled event takes no answers', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await admin.call(eventsContract.cancel, { eventId });
    await expect(saveAnswer(ben, eventId, 'yes')).rejects.toMatchObject({
      code: 'eventIsCancelled',
    });
  });

  test('an admin answers for a member after answers have closed', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    server.clock.advance({ days: 7 });
    await admin.call(attendanceContract.answer, { eventId, answer: 'no', memberId: ben.memberId });
    expect(await getEvent(ben, eventId)).toMatchObject({ myAnswer: 'no' });
  });

  test('a member cannot answer for another', async () => {
    const { ben, cas, eventId } = await createTeamWithMatch(server);
    const request = ben.call(attendanceContract.answer, {
      eventId,
      answer: 'no',
      memberId: cas.memberId,
    });
    await expect(request).rejects.toMatchObject({ status: 403 });
  });

  test("another team's event is not found", async () => {
    const { eventId } = await createTeamWithMatch(server);
    const [outsider] = await server.createTeam(['Zoe']);
    await expect(saveAnswer(outsider, eventId, 'yes')).rejects.toMatchObject({ status: 404 });
  });
});

describe('nudges', () => {
  test('only silent members are nudged', async () => {
    const { admin, ben, cas, eventId } = await createTeamWithMatch(server);
    await saveAnswer(ben, eventId, 'maybe');
    expect(await admin.call(attendanceContract.nudge, { eventId })).toEqual({ nudgedCount: 1 });
    const [notice] = await listEventNotices(cas);
    expect(notice?.title).toBe('Are you coming? Away at Northside');
  });

  test('a second nudge on the same day is refused', async () => {
    const { admin, eventId } = await createTeamWithMatch(server);
    await admin.call(attendanceContract.nudge, { eventId });
    await expect(admin.call(attendanceContract.nudge, { eventId })).rejects.toMatchObject({
      code: 'alreadyNudged',
    });
  });
});

describe('absences', () => {
  const HOLIDAY = { from: '2030-03-08', to: '2030-03-16', reason: 'holiday' };

  test('an absence replaces an earlier Yes with No and its reason', async () => {
    const { ben, eventId } = await createTeamWithMatch(server);
    await saveAnswer(ben, eventId, 'yes');
    await ben.call(attendanceContract.createAbsence, HOLIDAY);
    const { participants } = await getEvent(ben, eventId);
    expect(participants[1]).toMatchObject({ answer: 'no', reason: 'holiday' });
  });

  test('events added later are answered up to and including the last day', async () => {
    const { admin, ben } = await createCalendarTeam(server);
    await ben.call(attendanceContract.createAbsence, HOLIDAY);
    await createEvent(admin, { repeatWeeklyUntil: '2030-03-23' });
    expect((await listEvents(ben)).map(event => event.myAnswer)).toEqual(['no', 'no', null]);
  });

  test('an event that moves out of the absence is unanswered again', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await ben.call(attendanceContract.createAbsence, HOLIDAY);
    await admin.call(eventsContract.update, {
      ...MATCH,
      eventId,
      startsAt: '2030-03-23T14:30',
      endsAt: '2030-03-23T16:15',
    });
    expect(await getEvent(ben, eventId)).toMatchObject({ myAnswer: null });
  });

  test('an absence does not change an answer after the answer-by time', async () => {
    const { ben, eventId } = await createTeamWithMatch(server, { answerBy: '2030-03-05T20:00' });
    await saveAnswer(ben, eventId, 'yes');
    server.clock.advance({ days: 2 });
    await ben.call(attendanceContract.createAbsence, HOLIDAY);
    expect(await getEvent(ben, eventId)).toMatchObject({ myAnswer: 'yes' });
  });

  test('deleting an absence withdraws its answers from coming events only', async () => {
    const { admin, ben } = await createCalendarTeam(server);
    await createEvent(admin, { repeatWeeklyUntil: '2030-03-16' });
    const absence = await ben.call(attendanceContract.createAbsence, HOLIDAY);
    server.clock.advance({ days: 7 });
    await ben.call(attendanceContract.deleteAbsence, { absenceId: absence.id });
    expect((await listEvents(ben)).map(event => event.myAnswer)).toEqual(['no', null]);
  });

  test("a member cannot delete another's absence", async () => {
    const { ben, cas } = await createCalendarTeam(server);
    const absence = await ben.call(attendanceContract.createAbsence, HOLIDAY);
    await expect(
      cas.call(attendanceContract.deleteAbsence, { absenceId: absence.id }),
    ).rejects.toMatchObject({ status: 403 });
  });
});
