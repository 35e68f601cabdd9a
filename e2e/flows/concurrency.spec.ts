import { eventsContract } from '@benchpot/domain/contract/events';
import type { Page, Route } from '@playwright/test';
import {
  createTeamWithMatch,
  getEvent,
  MATCH,
  saveAnswer,
} from '../../backend/test/calendar/support';
import { giveFine } from '../../backend/test/fines/support';
import { getRadio } from '../support/calendar';
import { clickButton, expectText, fillField, getButton, getDialog } from '../support/locators';
import { expect, test } from '../support/test';

/** Leaves the first request for `url` pending. The returned function waits for its route. */
async function stallFirstRequest(page: Page, url: RegExp) {
  let firstRoute: Route;
  await page.route(url, async route => {
    if (firstRoute) await route.continue();
    else firstRoute = route;
  });
  return async () => {
    await expect.poll(() => !!firstRoute).toBe(true);
    return firstRoute;
  };
}

test('a pending answer stays on screen during a live update', async ({ server, openApp }) => {
  const { ben, cas, eventId } = await createTeamWithMatch(server);
  const page = await openApp(ben, `events/${eventId}`);
  await stallFirstRequest(page, /\/rsvp$/);
  await getRadio(page, 'Are you coming?', 'Yes').click();

  await saveAnswer(cas, eventId, 'no');

  await expectText(page, 'Yes 1 / No 1 / Maybe 0');
});

test('a change before the event stream connects reaches a loading screen', async ({
  server,
  openApp,
}) => {
  const [ada] = await server.createTeam(['Ada']);
  const page = await openApp(ada, 'about:blank');
  const getStreamRoute = await stallFirstRequest(page, /\/api\/live$/);
  const getFinesRoute = await stallFirstRequest(page, /\/charges\?/);
  await page.goto(`/teams/${ada.teamId}/fines`);
  const [streamRoute, finesRoute] = await Promise.all([getStreamRoute(), getFinesRoute()]);
  const staleResponse = await finesRoute.fetch();
  await expectText(page, 'Unpaid');

  await giveFine(ada, ada, { reason: 'Wrong socks' });
  await streamRoute.continue();
  await expectText(page, 'Unpaid (1)');
  await finesRoute.fulfill({ response: staleResponse });

  await expectText(page, /Wrong socks/);
});

test("an open edit form keeps someone else's change to another field", async ({
  server,
  openApp,
}) => {
  const { admin, eventId } = await createTeamWithMatch(server);
  const page = await openApp(admin, `events/${eventId}/edit`);
  await fillField(page, 'Title', 'Cup final');

  await admin.call(eventsContract.update, { ...MATCH, eventId, location: 'Field 7' });
  await expect(page.getByRole('textbox', { name: 'Location' })).toHaveValue('Field 7');
  await clickButton(page, /^Save/);

  await expectText(page, 'Saved');
  expect(await getEvent(admin, eventId)).toMatchObject({ title: 'Cup final', location: 'Field 7' });
});

test('signing out without the server also signs out a second tab', async ({ server, openApp }) => {
  const page = await openApp(await server.signUp('Ada'), '/account');
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expectText(secondTab, 'No team yet');

  await page.route('**/api/**', route => route.abort());
  await clickButton(page, 'Sign out');
  await clickButton(getDialog(page), 'Sign out');

  await expect(getButton(secondTab, 'Sign in')).toBeVisible();
});
