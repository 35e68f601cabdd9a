import { dutiesContract } from '@benchpot/domain/contract/duties';
import { eventsContract, type EventInput } from '@benchpot/domain/contract/events';
import { membersContract } from '@benchpot/domain/contract/members';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createCalendarTeam, createEvent, MATCH } from './support';

const server = useServer();

async function createFeed(overrides: Partial<EventInput> = {}) {
  const team = await createCalendarTeam(server);
  const eventId = await createEvent(team.admin, overrides);
  const { url } = await team.ben.call(eventsContract.createFeed, {});
  return { ...team, eventId, url };
}

/** Parses with ical.js, whereas the server writes with ical-generator. */
async function fetchFeedEvents(url: string) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar.getAllSubcomponents('vevent').map(component => {
    const { uid, summary, location, description, sequence, startDate, endDate } = new ICAL.Event(
      component,
    );
    const status = component.getFirstPropertyValue('status');
    return {
      uid,
      summary,
      location,
      description,
      sequence,
      status,
      start: String(startDate),
      end: String(endDate),
    };
  });
}

const fetchStatus = async (url: string) => (await fetch(url)).status;

describe('content', () => {
  test('an event reads back with the same times and texts', async () => {
    const title = `Café; "Łódź", \\n ${'⚽'.repeat(30)}`;
    const note = 'First line\nEND:VEVENT\nBEGIN:VEVENT';
    const { url, eventId } = await createFeed({ title, note, location: 'Park, pitch 2' });
    expect(await fetchFeedEvents(url)).toMatchObject([
      {
        uid: eventId,
        summary: title,
        location: 'Park, pitch 2',
        description: expect.stringContaining(note),
        start: '2030-03-09T13:30:00Z',
        end: '2030-03-09T15:15:00Z',
      },
    ]);
  });

  test('an all-day event has dates and an exclusive end', async () => {
    const { url } = await createFeed({ allDay: true, endsAt: '2030-03-10T00:00' });
    expect(await fetchFeedEvents(url)).toMatchObject([{ start: '2030-03-09', end: '2030-03-11' }]);
  });

  test('an event that a clock change leaves without duration has no DTEND', async () => {
    const { url } = await createFeed({ startsAt: '2030-03-31T02:30', endsAt: '2030-03-31T03:15' });
    const text = await (await fetch(url)).text();
    expect(text.match(/^DT(START|END).*/gm)).toEqual(['DTSTART:20300331T013000Z']);
  });

  test('an edit keeps the UID and raises the sequence', async () => {
    const { admin, url, eventId } = await createFeed();
    await admin.call(eventsContract.update, { ...MATCH, eventId, location: 'Hall' });
    expect(await fetchFeedEvents(url)).toMatchObject([{ uid: eventId, sequence: 1 }]);
  });

  test('a cancelled event is marked', async () => {
    const { admin, url, eventId } = await createFeed();
    await admin.call(eventsContract.cancel, { eventId });
    expect(await fetchFeedEvents(url)).toMatchObject([
      { status: 'CANCELLED', summary: 'Cancelled: Away at Northside' },
    ]);
  });

  test("the owner's duties are included", async () => {
    const { admin, ben, url, eventId } = await createFeed();
    const dutyType = await admin.call(dutiesContract.createType, { name: 'Oranges' });
    for (const target of [{ eventId }, { date: '2030-03-20' }])
      await admin.call(dutiesContract.assign, {
        ...target,
        dutyTypeId: dutyType.id,
        memberIds: [ben.memberId],
      });
    expect(await fetchFeedEvents(url)).toMatchObject([
      { description: expect.stringContaining('Your duty: Oranges') },
      { summary: 'Your duty: Oranges', start: '2030-03-20' },
    ]);
  });
});

describe('access', () => {
  test("an admin does not get a member's address", async () => {
    const { admin } = await createFeed();
    expect(await admin.call(eventsContract.getFeed, {})).toEqual({ url: null });
  });

  test('a new address replaces the old one', async () => {
    const { ben, url } = await createFeed();
    const replacement = await ben.call(eventsContract.createFeed, {});
    expect([await fetchStatus(url), await fetchStatus(replacement.url)]).toEqual([404, 200]);
  });

  test('a revoked feed is not found', async () => {
    const { ben, url } = await createFeed();
    await ben.call(eventsContract.revokeFeed, {});
    expect(await fetchStatus(url)).toBe(404);
  });

  test("a removed member's feed is not found", async () => {
    const { admin, ben, url } = await createFeed();
    await admin.call(membersContract.remove, { memberId: ben.memberId });
    expect(await fetchStatus(url)).toBe(404);
  });

  test("a deleted team's feed is not found", async () => {
    const { admin, url } = await createFeed();
    await admin.call(teamSettingsContract.delete, { name: 'Veterans' });
    expect(await fetchStatus(url)).toBe(404);
  });
});
