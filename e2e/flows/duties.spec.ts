import { eventsContract } from '@benchpot/domain/contract/events';
import {
  assignDuty,
  buildMatch,
  createDutyType,
  createMatch,
  getDate,
} from '../../backend/test/duties/support';
import { getRadio } from '../support/calendar';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

test('acceptance check 10: Assign fairly suggests the member with the fewest turns', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada', 'Ben']);
  const dutyTypeId = await createDutyType(ada, 'Driving');
  for (const dayOffset of [-21, -14, -7]) {
    await assignDuty(ada, { dutyTypeId, date: getDate(dayOffset) }, [ada.memberId]);
  }

  const page = await openApp(ada, 'duties');
  await clickButton(page, 'Assign duty');
  await clickButton(page, 'Assign fairly');
  await expectText(page, 'Suggested: Ben');
  await expect(page.getByRole('checkbox', { name: /^Ben Never had a turn/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^Ada 3 turns/ })).not.toBeChecked();
  await clickButton(page, 'Assign 1 person');
  await expect(getButton(page, /^Driving/)).toContainText('Ben');
});

test('an admin overrides the suggestion for an event', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada', 'Ben']);
  await createDutyType(ada, 'Driving');
  const page = await openApp(ada, `events/${await createMatch(ada, 7)}`);
  await clickButton(page, 'Assign fairly');
  await expectText(page, 'Suggested: Ada');
  await page.getByRole('checkbox', { name: /^Ada/ }).click();
  await page.getByRole('checkbox', { name: /^Ben/ }).click();
  await clickButton(page, 'Assign 1 person');
  await expect(getButton(page, 'Driving Ben')).toBeVisible();
});

test('changing a duty lists its assignee first, and can replace them', async ({
  server,
  openApp,
}) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const dutyTypeId = await createDutyType(ada, 'Driving');
  await assignDuty(ada, { dutyTypeId, date: getDate(1) }, [ben.memberId]);

  const page = await openApp(ada, 'duties');
  await clickButton(page, 'Driving Ben');
  await clickButton(page, 'Change who');
  await expect(page.getByRole('checkbox')).toHaveText([/^Ben/, /^Ada/]);
  await page.getByRole('checkbox', { name: /^Ben/ }).click();
  await page.getByRole('checkbox', { name: /^Ada/ }).click();
  await clickButton(page, 'Assign 1 person');
  await expect(getButton(page, /^Driving Ada/)).toBeVisible();
});

test('an admin fills all coming matches except an unticked one', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada', 'Ben']);
  await createDutyType(ada, 'Driving');
  for (const dayOffset of [7, 14, 21]) await createMatch(ada, dayOffset);

  const page = await openApp(ada, 'duties');
  await clickButton(page, 'Fill all matches');
  await expect(getButton(page, 'Assign 3 turns')).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await clickButton(page, 'Assign 2 turns');
  await expect(getButton(page, /^Driving/)).toContainText(['Ada', 'Ben']);
});

test('planning without a match leads to the form for a new match', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  await createDutyType(ada, 'Driving');
  const page = await openApp(ada, 'duties/plan');
  await clickButton(page, 'New event');
  await expect(getRadio(page, 'Type', 'Match')).toBeChecked();
});

test("a duty's event picker lists next month's match before a past one", async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada']);
  await createDutyType(ada, 'Driving');
  await ada.call(eventsContract.create, { ...buildMatch(-7), title: 'Friendly' });
  await ada.call(eventsContract.create, { ...buildMatch(40), title: 'Cup final' });
  const page = await openApp(ada, 'duties/assign');
  await clickButton(page, 'Event: No event');
  await expect(getDialog(page).getByRole('radio')).toHaveText([
    'No event',
    /Cup final$/,
    /Friendly$/,
  ]);
});

test('a member marks their own duty as done', async ({ server, openApp }) => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const dutyTypeId = await createDutyType(ada, 'Kit wash');
  await assignDuty(ada, { dutyTypeId, date: getDate(1) }, [ada.memberId, ben.memberId]);

  const page = await openApp(ben, 'duties');
  await clickButton(page, /^Your next turn/);
  await clickButton(page, 'Mark done for Ben');
  await expect(getButton(page, 'Mark done for Ada')).toHaveCount(0);
  await clickButton(page, 'Close');
  await expectText(page, '1 of 2 done');
});

test('an admin adds a starter duty and renames it', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'duties');
  await clickButton(page, 'Set up duties');
  await clickButton(page, 'Driving');
  await clickButton(page, 'Driving 3 people each time');
  await fillField(getDialog(page), 'Name', 'Car pool');
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Car pool 3 people each time')).toBeVisible();
});

test('an admin restores an archived duty', async ({ server, openApp }) => {
  const [ada] = await server.createTeam(['Ada']);
  await createDutyType(ada, 'Nets');
  const page = await openApp(ada, 'duties/types');
  await clickButton(page, /^Nets/);
  await clickButton(page, 'Archive this duty');
  await clickButton(page, 'Archive');
  await clickButton(page, 'Restore Nets');
  await expect(getButton(page, /^Nets/)).toBeVisible();
});
