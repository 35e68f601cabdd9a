import { eventsContract } from '@benchpot/domain/contract/events';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  createCalendarTeam,
  createEvent,
  listEventNotices,
  listEvents,
  listStarts,
  MATCH,
} from './support';

const server = useServer();

/** Creates matches on 16, 23 and 30 March and 6 April, and returns the edit input of each. */
async function createSeries() {
  const team = await createCalendarTeam(server);
  await createEvent(team.admin, {
    startsAt: '2030-03-16T14:30',
    endsAt: '2030-03-16T16:15',
    repeatWeeklyUntil: '2030-04-06',
  });
  const [, second, third] = (await listEvents(team.admin)).map(({ id, schedule }) => ({
    ...MATCH,
    eventId: id,
    startsAt: schedule.start,
    endsAt: schedule.end,
  }));
  return { ...team, second: second!, third: third! };
}

describe('creating a series', () => {
  test.each([
    [
      'spring',
      '2030-03-26',
      '2030-04-02',
      ['2030-03-26T19:00:00.000Z', '2030-04-02T18:00:00.000Z'],
    ],
    [
      'autumn',
      '2030-10-22',
      '2030-10-29',
      ['2030-10-22T18:00:00.000Z', '2030-10-29T19:00:00.000Z'],
    ],
  ])(
    '20:00 stays 20:00 across the %s clock change',
    async (_season, firstDay, lastDay, expected) => {
      const { admin } = await createCalendarTeam(server);
      await createEvent(admin, {
        startsAt: `${firstDay}T20:00`,
        endsAt: `${firstDay}T21:30`,
        repeatWeeklyUntil: lastDay,
      });
      expect((await listEvents(admin)).map(event => event.startsAt)).toEqual(expected);
    },
  );

  test('a start in the hour that spring skips moves an hour forward', async () => {
    const { admin } = await createCalendarTeam(server);
    await createEvent(admin, {
      startsAt: '2030-03-24T02:30',
      endsAt: '2030-03-24T03:00',
      repeatWeeklyUntil: '2030-04-07',
    });
    expect(await listStarts(admin)).toEqual([
      '2030-03-24T02:30',
      '2030-03-31T03:30',
      '2030-04-07T02:30',
    ]);
  });

  test('a fortnightly series skips every other week', async () => {
    const { admin } = await createCalendarTeam(server);
    await createEvent(admin, { repeatWeeklyUntil: '2030-04-05', repeatIntervalWeeks: 2 });
    expect(await listStarts(admin)).toEqual(['2030-03-09T14:30', '2030-03-23T14:30']);
  });

  test('each event gets its own answer-by time', async () => {
    const { admin } = await createCalendarTeam(server);
    await createEvent(admin, { answerBy: '2030-03-07T20:00', repeatWeeklyUntil: '2030-03-16' });
    const events = await listEvents(admin);
    expect(events.map(event => event.schedule.answerBy)).toEqual([
      '2030-03-07T20:00',
      '2030-03-14T20:00',
    ]);
  });

  test('a series makes one notice', async () => {
    const { ben } = await createSeries();
    expect(await listEventNotices(ben)).toMatchObject([
      { body: '4 dates, starting Sat 16 Mar. Say when you are coming.' },
    ]);
  });

  test.each([
    ['2030-03-08', 'repeatEndsTooEarly'],
    ['2199-12-31', 'seriesTooLong'],
  ])('repeating until %s is refused', async (repeatWeeklyUntil, code) => {
    const [admin] = await server.createTeam(['Ada']);
    await expect(createEvent(admin, { repeatWeeklyUntil })).rejects.toMatchObject({ code });
  });
});

describe('changing a series', () => {
  test('an edit applies to one event by default', async () => {
    const { admin, second } = await createSeries();
    await admin.call(eventsContract.update, { ...second, location: 'Hall' });
    expect((await listEvents(admin)).map(event => event.location)).toEqual([
      null,
      'Hall',
      null,
      null,
    ]);
  });

  test('moving this and the following events keeps them a week apart', async () => {
    const { admin, second } = await createSeries();
    await admin.call(eventsContract.update, {
      ...second,
      appliesTo: 'following',
      startsAt: '2030-03-24T11:00',
      endsAt: '2030-03-24T13:00',
    });
    expect(await listStarts(admin)).toEqual([
      '2030-03-16T14:30',
      '2030-03-24T11:00',
      '2030-03-31T11:00',
      '2030-04-07T11:00',
    ]);
  });

  test('a following event keeps the fields that the edit did not change', async () => {
    const { admin, second, third } = await createSeries();
    await admin.call(eventsContract.update, { ...third, location: 'Hall' });
    await admin.call(eventsContract.update, { ...second, appliesTo: 'following', title: 'Cup' });
    expect((await listEvents(admin))[2]).toMatchObject({ title: 'Cup', location: 'Hall' });
  });

  test('cancelling this and the following events leaves the earlier ones', async () => {
    const { admin, third } = await createSeries();
    await admin.call(eventsContract.cancel, { eventId: third.eventId, appliesTo: 'following' });
    expect((await listEvents(admin)).map(event => event.isCancelled)).toEqual([
      false,
      false,
      true,
      true,
    ]);
  });

  test('deleting this and the following events leaves the earlier ones', async () => {
    const { admin, second } = await createSeries();
    await admin.call(eventsContract.delete, { eventId: second.eventId, appliesTo: 'following' });
    expect(await listStarts(admin)).toEqual(['2030-03-16T14:30']);
  });
});
