import { attendanceContract } from '@benchpot/domain/contract/attendance';
import { finesContract } from '@benchpot/domain/contract/fines';
import { createMatch, getRadio } from '../support/calendar';
import {
  clickButton,
  expectNoText,
  expectText,
  fillField,
  getVisibleText,
} from '../support/locators';
import { expect, test } from '../support/test';

test.beforeEach(({ server }) => server.clock.set('2030-03-04T09:00:00Z'));

test('acceptance check 9: three answers show as counts with names', async ({ server, openApp }) => {
  const [admin, ben, cas] = await server.createTeam(['Ada', 'Ben', 'Cas']);
  const page = await openApp(admin, `events/${await createMatch(admin)}`);
  await getRadio(page, 'Are you coming?', 'Yes').click();
  await getRadio(await openApp(ben, 'calendar'), /Away at Northside/, 'Yes').click();
  await getRadio(await openApp(cas, 'calendar'), /Away at Northside/, 'No').click();

  await expectText(page, 'Yes 2 / No 1 / Maybe 0');
  await expectText(page.getByRole('group', { name: 'Yes' }), 'Ada, Ben');
  await expectText(page.getByRole('group', { name: 'No' }), 'Cas');
});

test('a reason appears beside the name', async ({ server, openApp }) => {
  const [admin, ben] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(ben, `events/${await createMatch(admin)}`);
  await getRadio(page, 'Are you coming?', 'No').click();
  await clickButton(page, 'Add a reason');
  await fillField(page, 'Reason', 'knee');
  await clickButton(page, 'Save');
  await expectText(page, 'Ben (knee)');
});

test('an admin nudges the silent', async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada', 'Ben', 'Cas']);
  const page = await openApp(admin, `events/${await createMatch(admin)}`);
  await clickButton(page, 'Nudge 2 silent');
  await expectText(page, 'The silent were nudged today.');
});

test("an admin's answer for a teammate ends the shortage warning", async ({ server, openApp }) => {
  const [admin] = await server.createTeam(['Ada', 'Ben']);
  const page = await openApp(admin, `events/${await createMatch(admin, { playersNeeded: 1 })}`);
  await expectText(page, '1 player short');
  await clickButton(page, 'Answer for others');
  await getRadio(page, 'Ben', 'Yes').click();
  await clickButton(page, 'Back');
  await expectText(page.getByRole('group', { name: 'Yes' }), 'Ben');
  await expectNoText(page, '1 player short');
});

test('time away answers No for the events in it', async ({ server, openApp }) => {
  const [admin, ben] = await server.createTeam(['Ada', 'Ben']);
  await createMatch(admin, { repeatWeeklyUntil: '2030-03-30' });
  const page = await openApp(ben, 'calendar');
  await clickButton(page, "I'm away");
  await fillField(page, 'Last day', '2030-03-17');
  await clickButton(page, 'Answer No for these days');
  await expectText(page, 'Answered No for 2 events');
  await expect(getRadio(page, /Sat 9 Mar/, 'No')).toBeChecked();
});

test('a roll call leads to its fines in one confirmation', async ({ server, openApp }) => {
  const [admin, ben, cas] = await server.createTeam(['Ada', 'Ben', 'Cas']);
  await admin.call(finesContract.addRule, { name: 'Late', defaultAmountCents: 250 });
  await admin.call(finesContract.addRule, { name: 'Ghosting', defaultAmountCents: 1000 });
  const eventId = await createMatch(admin);
  for (const player of [admin, ben, cas])
    await player.call(attendanceContract.answer, { eventId, answer: 'yes' });
  server.clock.advance({ days: 6 });

  const page = await openApp(admin, `events/${eventId}`);
  await clickButton(page, 'Take roll call');
  await getRadio(page, 'Ben', 'Late').click();
  await getRadio(page, 'Cas', 'Absent').click();
  await clickButton(page, 'Save roll call');
  await clickButton(page, /did not come.*No fine/);
  await page.getByRole('radio', { name: 'Ghosting' }).click();
  await clickButton(page, 'Give 2 fines · €12.50');
  await clickButton(page, 'Review fines');
  await expect(getVisibleText(page, 'Fined')).toHaveCount(2);
});

test('one tap marks the members without an answer or an edit as present', async ({
  server,
  openApp,
}) => {
  const [admin, ben] = await server.createTeam(['Ada', 'Ben', 'Cas', 'Dan']);
  const eventId = await createMatch(admin);
  await ben.call(attendanceContract.answer, { eventId, answer: 'no' });
  const page = await openApp(admin, `events/${eventId}`);
  await clickButton(page, 'Take roll call');
  await getRadio(page, 'Cas', 'Late').click();
  await clickButton(page, 'Mark the silent ones present');
  await expectText(page, 'Present 2 / Late 1 / Absent 1');
});
