import { chargesContract } from '@benchpot/domain/contract/charges';
import { dutiesContract } from '@benchpot/domain/contract/duties';
import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { describe, expect, test } from 'vitest';
import { buildReceipt } from '../costs/support';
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

describe('times', () => {
  test("a time without an offset is read in the team's zone", async () => {
    const { admin } = await createCalendarTeam(server);
    const event = await getEvent(admin, await createEvent(admin));
    expect(event.startsAt).toBe('2030-03-09T13:30:00.000Z');
  });

  test("an instant sent from Auckland is listed on the Los Angeles team's date", async () => {
    const { admin } = await createCalendarTeam(server, { timeZone: 'America/Los_Angeles' });
    await createEvent(admin, {
      startsAt: '2030-04-01T15:00:00+13:00',
      endsAt: '2030-04-01T04:00:00.000Z',
    });
    expect(await listEvents(admin, '2030-03-31', '2030-03-31')).toMatchObject([
      { schedule: { start: '2030-03-31T19:00', end: '2030-03-31T21:00' } },
    ]);
  });

  test('an event past midnight is listed on its start date only', async () => {
    const { admin } = await createTeamWithMatch(server, {
      startsAt: '2030-04-30T22:00',
      endsAt: '2030-05-01T01:30',
    });
    expect(await listEvents(admin, '2030-04-01', '2030-04-30')).toHaveLength(1);
    expect(await listEvents(admin, '2030-05-01', '2030-05-31')).toEqual([]);
  });

  test('an all-day event of several days runs to the midnight after its last day', async () => {
    const { admin } = await createTeamWithMatch(server, {
      allDay: true,
      startsAt: '2030-03-30T19:00',
      endsAt: '2030-04-01T09:00',
    });
    expect(await listEvents(admin, '2030-04-01', '2030-04-30')).toMatchObject([
      { startsAt: '2030-03-29T23:00:00.000Z', endsAt: '2030-04-01T22:00:00.000Z' },
    ]);
  });

  test("changing the team's time zone keeps the wall times", async () => {
    const { admin, eventId } = await createTeamWithMatch(server);
    await admin.call(teamSettingsContract.update, { timeZone: 'Europe/London' });
    expect(await getEvent(admin, eventId)).toMatchObject({
      startsAt: '2030-03-09T14:30:00.000Z',
      schedule: { start: MATCH.startsAt },
    });
  });

  test.each([
    ['endsAt', '2030-03-09T14:00', 'The end must be after the start.'],
    ['endsAt', '2031-03-09T16:15', 'An event can last up to 92 days.'],
    ['startsAt', '2030-02-30T14:30', 'Pick a date and a time.'],
    ['meetTime', '15:00', 'Meet at the start or before it.'],
    ['answerBy', '2030-03-09T15:00', 'Answers must be in by the start.'],
  ])('%s %s is refused under its field', async (field, value, expectedMessage) => {
    const [admin] = await server.createTeam(['Ada']);
    await expect(createEvent(admin, { [field]: value })).rejects.toMatchObject({
      fields: { [field]: expectedMessage },
    });
  });
});

describe('the list', () => {
  test('the next event skips cancelled ones and may lie outside the range', async () => {
    const { admin, eventId } = await createTeamWithMatch(server);
    await admin.call(eventsContract.cancel, { eventId });
    const laterId = await createEvent(admin, {
      startsAt: '2030-05-04T14:30',
      endsAt: '2030-05-04T16:00',
    });
    const list = await admin.call(eventsContract.list, {});
    expect(list).toMatchObject({ items: [{ isCancelled: true }], next: { id: laterId } });
  });

  test("it holds the caller's duties", async () => {
    const { admin, ben } = await createCalendarTeam(server);
    const { id: dutyTypeId } = await admin.call(dutiesContract.createType, { name: 'Oranges' });
    const duty = { dutyTypeId, memberIds: [ben.memberId] };
    await admin.call(dutiesContract.assign, { ...duty, eventId: await createEvent(admin) });
    await admin.call(dutiesContract.assign, { ...duty, date: '2030-03-20' });
    expect(await ben.call(eventsContract.list, {})).toMatchObject({
      items: [{ myDuties: ['Oranges'] }],
      dayDuties: [{ name: 'Oranges', date: '2030-03-20' }],
    });
  });
});

describe('changes', () => {
  test('a member cannot create an event', async () => {
    const { ben } = await createCalendarTeam(server);
    await expect(createEvent(ben)).rejects.toMatchObject({ status: 403 });
  });

  test('a moved event keeps its answers', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await saveAnswer(ben, eventId, 'yes');
    await admin.call(eventsContract.update, { ...MATCH, eventId, startsAt: '2030-03-09T12:00' });
    expect(await getEvent(ben, eventId)).toMatchObject({
      myAnswer: 'yes',
      schedule: { start: '2030-03-09T12:00' },
    });
  });

  test('a cancelled event stays, with its reason', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await admin.call(eventsContract.cancel, { eventId, reason: 'Frost' });
    expect(await listEvents(ben)).toMatchObject([
      { isCancelled: true, cancellationReason: 'Frost' },
    ]);
  });

  test('a restored event accepts answers again', async () => {
    const { admin, eventId } = await createTeamWithMatch(server);
    await admin.call(eventsContract.cancel, { eventId, reason: 'Frost' });
    await admin.call(eventsContract.restore, { eventId });
    expect(await getEvent(admin, eventId)).toMatchObject({
      acceptsAnswers: true,
      cancellationReason: null,
    });
  });

  test('deleting an event keeps its fines', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await saveAnswer(ben, eventId, 'yes');
    await admin.call(finesContract.give, {
      memberIds: [ben.memberId],
      reason: 'Late',
      amountCents: 250,
      eventId,
    });
    await admin.call(eventsContract.delete, { eventId });
    const charges = await admin.call(chargesContract.list, {});
    expect(charges.items).toMatchObject([{ amountCents: 250, eventId: null }]);
  });
});

describe('notices', () => {
  test.each([
    [{ allDay: false }, 'Sat 9 Mar, 14:30. Are you coming?'],
    [{ allDay: true }, 'Sat 9 Mar. Are you coming?'],
  ])('a new event with %j is announced', async (overrides, expectedBody) => {
    const { ben } = await createTeamWithMatch(server, overrides);
    expect(await listEventNotices(ben)).toMatchObject([{ body: expectedBody }]);
  });

  test('an event in the past is not announced', async () => {
    const { ben } = await createTeamWithMatch(server, {
      startsAt: '2030-03-02T14:30',
      endsAt: '2030-03-02T16:00',
    });
    expect(await listEventNotices(ben)).toEqual([]);
  });

  test.each([
    [{ startsAt: '2030-03-09T12:00' }, ['New time: Away at Northside']],
    [{ location: 'Pitch 4' }, ['New place: Away at Northside']],
    [{ meetTime: '13:00' }, ['Change of plan: Away at Northside']],
    [{ note: 'Bring a towel' }, []],
  ])('editing %j sends %j', async (changes, expectedTitles) => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await admin.call(eventsContract.update, { ...MATCH, ...changes, eventId });
    const editNotices = (await listEventNotices(ben)).slice(0, -1);
    expect(editNotices.map(notice => notice.title)).toEqual(expectedTitles);
  });

  test('a cancellation is announced with its reason', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server);
    await admin.call(eventsContract.cancel, { eventId, reason: 'Frost' });
    const [notice] = await listEventNotices(ben);
    expect(notice).toMatchObject({ body: 'Sat 9 Mar is off. Frost' });
  });
});

describe('event options', () => {
  const NEXT_MONTH = { startsAt: '2030-04-13T14:30', endsAt: '2030-04-13T16:15' };

  test("omit next month's event by default", async () => {
    const { admin } = await createTeamWithMatch(server, NEXT_MONTH);
    expect((await admin.call(eventsContract.listOptions, {})).items).toEqual([]);
  });

  test('include an event that starts on the `to` date', async () => {
    const { admin, eventId } = await createTeamWithMatch(server, NEXT_MONTH);
    const { items } = await admin.call(eventsContract.listOptions, { to: '2030-04-13' });
    expect(items).toMatchObject([{ id: eventId }]);
  });

  test('include the event of `receiptId`, whatever its date', async () => {
    const { admin, ben, eventId } = await createTeamWithMatch(server, NEXT_MONTH);
    const receipt = { ...buildReceipt(admin, [ben]), eventId };
    const { id: receiptId } = await admin.call(receiptsContract.create, receipt);
    const { items } = await admin.call(eventsContract.listOptions, { receiptId });
    expect(items).toMatchObject([{ id: eventId }]);
  });
});
