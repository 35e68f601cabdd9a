import { buildMatchLines } from '@benchpot/dev/calendarFiles';
import type { Demo } from '@benchpot/dev/demo/seedStep';
import { eventsContract, type ListedEvent } from '@benchpot/domain/contract/events';
import { createMatch, getRadio, uploadCalendar } from '../support/calendar';
import { clickButton, expectText, fillField } from '../support/locators';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

async function findEvent(demo: Demo, predicate: (event: ListedEvent) => boolean) {
  const range = { from: demo.getDate(-7), to: demo.getDate(30) };
  const { items } = await demo.admin.call(eventsContract.list, range);
  return items.find(predicate)!;
}

test('calendar', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'calendar');
  await expectText(page, 'Next up');
  await captureScreen(page, 'calendar');
  await clickButton(page, /month grid$/);
  await getRadio(page, 'Jump to a day', /1 event$/)
    .last()
    .click();
  await captureScreen(page, 'calendar-grid');
});

test('empty states', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada']);
  const page = await openApp(admin, 'calendar');
  await expectText(page, /^Nothing planned/);
  await captureScreen(page, 'calendar-empty');
  await clickButton(page, /^Attendance/);
  await expectText(page, 'Nothing to count yet');
  await captureScreen(page, 'attendance-empty');
});

test('event', async ({ demo, openApp }) => {
  const match = await findEvent(demo, event => event.title === 'Away at Northside');
  const page = await openApp(demo.admin, `events/${match.id}`);
  await expectText(page, 'Are you coming?');
  await captureScreen(page, 'event');
  await clickButton(page, 'Add a reason');
  await captureScreen(page, 'event-reason');
  await clickButton(page, 'Close');
  await clickButton(page, 'Answer for others');
  await expectText(page, 'Each tap is saved at once.');
  await captureScreen(page, 'event-answers');
});

test('events as a member abroad', async ({ demo, openApp }) => {
  const events = {
    'event-cancelled': await findEvent(demo, event => event.isCancelled),
    'event-short': await findEvent(demo, event => event.title === 'Away at Red Star'),
  };
  for (const [name, event] of Object.entries(events)) {
    const page = await openApp(demo.getPlayer('Sam'), `events/${event.id}`, {
      timezoneId: 'Pacific/Auckland',
    });
    await expectText(page, /where you are$/);
    await captureScreen(page, name);
  }
});

test('changing an event', async ({ demo, openApp }) => {
  const training = await findEvent(demo, event => event.type === 'training' && !event.hasEnded);
  const page = await openApp(demo.admin, `events/${training.id}`);
  await clickButton(page, 'More actions');
  await captureScreen(page, 'event-menu');
  await clickButton(page, /^Cancel event/);
  await captureScreen(page, 'event-cancel');
  await clickButton(page, 'Close');
  await clickButton(page, 'More actions');
  await clickButton(page, /^Delete event/);
  await captureScreen(page, 'event-delete');
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit event');
  await expectText(page, 'Applies to');
  await captureScreen(page, 'event-edit');
});

test('new event', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'events/new');
  await getRadio(page, 'Repeat', 'Weekly').click();
  await captureScreen(page, 'event-new');
  await fillField(page, 'Meet at', '18:45');
  await fillField(page, 'Note', 'Bring indoor shoes.');
  await captureScreen(page, 'event-new-details');
});

test('roll call', async ({ demo, openApp }) => {
  const pastEvent = await findEvent(demo, event => event.hasEnded);
  const page = await openApp(demo.admin, `events/${pastEvent.id}`);
  await expectText(page, 'Review fines');
  await captureScreen(page, 'event-past');
  await clickButton(page, 'Change roll call');
  await expectText(page, 'Save roll call');
  await captureScreen(page, 'roll-call');
  await clickButton(page, 'Back');
  await clickButton(page, 'Review fines');
  await expectText(page, 'Never answered');
  await captureScreen(page, 'roll-call-fines');
});

test('roll call without answers', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada', 'Ben', 'Cas']);
  const page = await openApp(admin, `events/${await createMatch(admin)}`);
  await clickButton(page, 'Take roll call');
  await expectText(page, 'Mark the silent ones present');
  await captureScreen(page, 'roll-call-unanswered');
});

test('roll-call rules', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'calendar/roll-call-rules');
  await expectText(page, 'Came late');
  await captureScreen(page, 'roll-call-rules');
});

test('time away', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'calendar/away');
  await expectText(page, 'Milan Okafor');
  await captureScreen(page, 'absences');
});

test('attendance', async ({ demo, openApp }) => {
  const page = await openApp(demo.admin, 'attendance');
  await expectText(page, 'Your attendance');
  await captureScreen(page, 'attendance');
  await page.getByRole('button', { name: /%/ }).first().click();
  await captureScreen(page, 'attendance-member');
});

test('feed', async ({ demo, openApp }) => {
  const page = await openApp(demo.getPlayer('Sam'), 'calendar/feed');
  await expectText(page, 'Create my link');
  await captureScreen(page, 'calendar-feed-off');
  await clickButton(page, 'Create my link');
  await expectText(page, 'Google Calendar');
  await captureScreen(page, 'calendar-feed');
});

test('fixture import', async ({ demo, openApp }) => {
  const match = await findEvent(demo, event => event.title === 'Away at Northside');
  const page = await openApp(demo.admin, 'calendar/import');
  await expectText(page, 'Choose a file');
  await captureScreen(page, 'fixture-import');
  await uploadCalendar(
    page,
    buildMatchLines('1', match.title, `${match.startsOn}T12:00`),
    buildMatchLines('2', 'Away at Eastgate', `${demo.getDate(70)}T14:30`, 'LOCATION:East Park'),
    buildMatchLines('3', 'Home to Northside', `${demo.getDate(77)}T14:30`),
  );
  await expectText(page, 'Import 3 fixtures');
  await captureScreen(page, 'fixture-preview');
});
