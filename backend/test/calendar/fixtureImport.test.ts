import type { Player } from '@benchpot/dev/apiClient';
import { buildCalendarFile, buildMatchLines } from '@benchpot/dev/calendarFiles';
import { fixturesContract } from '@benchpot/domain/contract/fixtures';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  createCalendarTeam,
  createEvent,
  listEventNotices,
  listEvents,
  listStarts,
  previewFile,
  saveAnswer,
} from './support';

const server = useServer();
const AWAY_MATCH = buildMatchLines('1', 'Away at Northside', '2030-03-09T15:00', 'LOCATION:Park');
const HOME_MATCH = buildMatchLines('2', 'Home to Old Boys', '2030-03-16T14:30');

async function importMatches(admin: Player, ...matches: string[][]) {
  const { events } = await previewFile(admin, buildCalendarFile(...matches));
  return admin.call(fixturesContract.import, { events });
}

test('an import makes one notice', async () => {
  const { admin, ben } = await createCalendarTeam(server);
  await importMatches(admin, AWAY_MATCH, HOME_MATCH);
  expect(await listEventNotices(ben)).toHaveLength(1);
});

test('a skipped fixture is not imported', async () => {
  const { admin } = await createCalendarTeam(server);
  const preview = await previewFile(admin, buildCalendarFile(AWAY_MATCH, HOME_MATCH));
  const events = preview.events.map((event, index) => ({ ...event, isSkipped: index === 1 }));
  await admin.call(fixturesContract.import, { events });
  expect(await listEvents(admin)).toMatchObject([
    { title: 'Away at Northside', type: 'match', location: 'Park' },
  ]);
});

test('importing one preview twice at once makes no duplicates', async () => {
  const { admin } = await createCalendarTeam(server);
  const { events } = await previewFile(admin, buildCalendarFile(AWAY_MATCH, HOME_MATCH));
  await Promise.all([1, 2].map(() => admin.call(fixturesContract.import, { events })));
  expect(await listStarts(admin)).toEqual(['2030-03-09T15:00', '2030-03-16T14:30']);
});

test('a fixture that a file lists twice is imported once', async () => {
  const { admin } = await createCalendarTeam(server);
  const linesWithoutUid = AWAY_MATCH.slice(1);
  expect(await importMatches(admin, linesWithoutUid, linesWithoutUid)).toMatchObject({
    createdCount: 1,
  });
});

test.each([
  ['the same UID', '1'],
  ['a new UID', '20300323-northside'],
])('a match that moves with %s keeps its answers', async (_description, uid) => {
  const { admin, ben } = await createCalendarTeam(server);
  await importMatches(admin, AWAY_MATCH);
  const [event] = await listEvents(ben);
  await saveAnswer(ben, event!.id, 'yes');
  await importMatches(admin, buildMatchLines(uid, 'Away at Northside', '2030-03-23T12:00'));
  expect(await listEvents(ben)).toMatchObject([
    { id: event!.id, myAnswer: 'yes', schedule: { start: '2030-03-23T12:00' } },
  ]);
});

test('a match entered by hand is updated, and its meeting time moves with it', async () => {
  const { admin } = await createCalendarTeam(server);
  await createEvent(admin, { meetTime: '13:30' });
  await importMatches(admin, AWAY_MATCH);
  expect(await listEvents(admin)).toMatchObject([
    { schedule: { start: '2030-03-09T15:00', meetTime: '14:00' } },
  ]);
});

test('a match that the league cancels is cancelled', async () => {
  const { admin } = await createCalendarTeam(server);
  await createEvent(admin);
  await importMatches(
    admin,
    [...AWAY_MATCH, 'STATUS:CANCELLED'],
    [...HOME_MATCH, 'STATUS:CANCELLED'],
  );
  expect(await listEvents(admin)).toMatchObject([
    { title: 'Away at Northside', isCancelled: true },
  ]);
});

test('a match entered by hand that a file confirms is moved by a later file', async () => {
  const { admin } = await createCalendarTeam(server);
  await createEvent(admin, {
    startsAt: '2030-03-09T15:00',
    endsAt: '2030-03-09T16:30',
    location: 'Park',
  });
  await importMatches(admin, AWAY_MATCH);
  await importMatches(admin, buildMatchLines('1', 'Away at Northside', '2030-03-23T12:00'));
  expect(await listStarts(admin)).toEqual(['2030-03-23T12:00']);
});
