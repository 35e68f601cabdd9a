import { createTeamWithPlayers } from '@benchpot/dev/apiClient';
import { clickButton, expectText } from '../support/locators';
import { waitForStoredText } from '../support/storedCache';
import { restartOffline, test } from './support';

test('the chosen language is kept when the web app restarts with no network', async ({
  deployment,
  openApp,
}) => {
  const server = await deployment.startServer();
  const [ada] = await createTeamWithPlayers(server.url, ['Ada']);
  const page = await openApp(ada, '/account', { serviceWorkers: 'allow' });
  await clickButton(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expectText(page, 'Sprache');
  await waitForStoredText(page, ada.email);

  await restartOffline(page, server);

  await expectText(page, 'Du bist offline');
});
