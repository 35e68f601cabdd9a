import { buildMatchLines } from '@benchpot/dev/calendarFiles';
import { eventsContract } from '@benchpot/domain/contract/events';
import { randomUUID } from 'node:crypto';
import { createMatch, getRadio, uploadCalendar } from '../support/calendar';
import {
  chooseFile,
  clickButton,
  expectText,
  fillField,
  getButton,
  getVisibleText,
} from '../support/locators';
import { expect, test } from '../support/test';

test.beforeEach(({ server }) => server.clock.set('2030-03-04T09:00:00Z'));

test('a weekly series is created from the form', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, 'calendar');
  await clickButton(page, 'New event');
  await fillField(page, 'Title', 'Tuesday training');
  await fillField(page, 'Starts: time', '20:00');
  await getRadio(page, 'Repeat', 'Weekly').click();
  await fillField(page, 'Repeat until', '2030-04-09');
  await clickButton(page, 'Create 6 events');
  await expectText(page, 'Repeats until Tue 9 Apr');
  await clickButton(page, 'Back');
  await clickButton(page, 'Next month');
  await expect(getVisibleText(page, '20:00–21:30')).toHaveCount(2);
});

test('an edit applies to this and the following events', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  await createMatch(admin, { repeatWeeklyUntil: '2030-03-30' });
  const page = await openApp(admin, 'calendar');
  await clickButton(page, /^Saturday 23 March/);
  await clickButton(page, 'Edit event');
  await getRadio(page, 'Applies to', 'This and the next').click();
  await fillField(page, 'Starts: time', '12:00');
  await clickButton(page, 'Save 2 events');
  await expectText(page, 'Sat 23 Mar, 12:00–13:45');
  await clickButton(page, 'Back');
  await expect(getVisibleText(page, /^\d\d:\d\d–/)).toHaveText([
    '14:30–16:15',
    '14:30–16:15',
    '12:00–13:45',
    '12:00–13:45',
  ]);
});

test('an end before the start is refused until it moves past midnight', async ({
  server,
  openApp,
}) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, 'events/new');
  await fillField(page, 'Title', 'Quiz night');
  await fillField(page, 'Ends: time', '01:00');
  await clickButton(page, 'Create event');
  await expectText(page, 'The end must be after the start.');
  await fillField(page, 'Ends: date', '2030-03-06');
  await clickButton(page, 'Create event');
  await expectText(page, 'Tue 5 Mar, 19:00–01:00');
});

test("a device in Auckland shows a Los Angeles team's times, and says so", async ({
  server,
  openApp,
}) => {
  const [admin] = await server.createTeam(['Ada'], { timeZone: 'America/Los_Angeles' });
  const page = await openApp(admin, 'events/new', { timezoneId: 'Pacific/Auckland' });
  await fillField(page, 'Title', 'Training');
  await clickButton(page, 'Create event');
  await expectText(page, 'Tue 5 Mar, 19:00–20:30');
  await expectText(page, "Times are the team's: Los Angeles time.");
  await expectText(page, 'Wed 6 Mar, 16:00 where you are');
});

test('a cancelled event stays in the list with its reason', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  await createMatch(admin);
  const page = await openApp(admin, 'calendar');
  await clickButton(page, /Away at Northside/);
  await clickButton(page, 'More actions');
  await clickButton(page, /^Cancel event/);
  await fillField(page, 'Reason', 'Frozen pitch');
  await clickButton(page, 'Cancel this event');
  await expectText(page, 'Event cancelled');
  await clickButton(page, 'Back');
  await expect(getButton(page, /Away at Northside Frozen pitch Cancelled/i)).toBeVisible();
});

test('a duplicate falls a week later', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, `events/${await createMatch(admin, { meetTime: '13:30' })}`);
  await clickButton(page, 'More actions');
  await clickButton(page, /^Duplicate event/);
  await clickButton(page, 'Create event');
  await expectText(page, 'Sat 16 Mar, 14:30–16:15 · meet 13:30');
});

test('a deleted event leaves the calendar', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, `events/${await createMatch(admin)}`);
  await clickButton(page, 'More actions');
  await clickButton(page, /^Delete event/);
  await clickButton(page, 'Delete this event');
  await expectText(page, 'Nothing planned in March');
});

test('the grid and the type filter narrow the month', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  await createMatch(admin, { repeatWeeklyUntil: '2030-03-30' });
  await createMatch(admin, { title: 'Barbecue', type: 'social' });
  const page = await openApp(admin, 'calendar');
  const cards = getButton(page, /14:30–16:15/);
  await expect(cards).toHaveCount(5);
  await clickButton(page, 'March 2030, month grid');
  await getRadio(page, 'Jump to a day', 'Saturday 9 March, 2 events').click();
  await expect(cards).toHaveCount(2);
  await getRadio(page, 'Filter by type', 'Social').click();
  await expect(cards).toHaveText([/Barbecue/]);
});

test('a month loads in one request', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  await createMatch(admin, { repeatWeeklyUntil: '2030-04-30' });
  const page = await openApp(admin, 'calendar');
  await expectText(page, 'Next up');
  const urls = new Set<string>();
  page.on('request', request => urls.add(request.url()));
  await clickButton(page, 'Next month');
  await expect(getButton(page, /^Saturday \d+ April/)).toHaveCount(4);
  // Connecting to live updates can refetch March at any moment.
  const aprilUrls = [...urls].filter(url => /\/api\/.*\/(events|duties)(?!.*2030-03)/.test(url));
  expect(aprilUrls).toHaveLength(1);
});

test('a newer fixture file moves a match and keeps its answer', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, 'calendar/import');
  await uploadCalendar(page, buildMatchLines('1', 'Cup final', '2030-03-09T14:30'));
  await clickButton(page, 'Import 1 fixture');
  await getRadio(page, /Cup final/, 'Yes').click();

  await clickButton(page, /^Import fixtures/);
  await uploadCalendar(page, buildMatchLines('1', 'Cup final', '2030-03-10T11:00'));
  await expectText(page, /Was Sat 9 Mar, 14:30–16:00/);
  await clickButton(page, 'Import 1 fixture');
  await expect(getButton(page, /Cup final/)).toHaveText([/11:00–12:30.*Yes 1 \/ No 0/]);
});

test('a file that is not a calendar is refused with the cause', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, 'calendar/import');
  await chooseFile(page, 'Choose a file', {
    name: 'league.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Date,Opponent'),
  });
  await expectText(page, 'That file is not a calendar. Choose an .ics file.');
});

test('a member creates a feed link and copies it', async ({ server, openApp }) => {
  const [, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, 'calendar/feed');
  await clickButton(page, 'Create my link');
  await clickButton(page, 'Copy link');
  await expectText(page, 'Copied');
  const { url } = await ben.call(eventsContract.getFeed, {});
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});

test('a link to an event that no longer exists leads back to the team', async ({
  server,
  openApp,
}) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, `events/${randomUUID()}`);
  await expectText(page, 'No longer here');
  await clickButton(page, 'Go back');
  await expect(getButton(page, 'Veterans, switch team')).toBeVisible();
});
