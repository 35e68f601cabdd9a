import { capture } from '../support/capture';
import { fill, see, tap, test } from '../support/test';

test('giving a fine', async ({ demo, open }) => {
  const watcher = await open(demo.player('Sam'), 'fines');
  const page = await open(null, `/teams/${demo.admin.teamId}/fines`);
  await fill(page, 'E-mail', demo.admin.email);
  await fill(page, 'Password', 'half-time oranges');
  await tap(page, 'Sign in');
  await see(page, 'A clean sheet');
  await capture(page, 'fines-empty');
  await tap(page, 'Give fine');
  for (const name of ['Jonas Kramer', 'Luca Petit', 'Łukasz Nowak'])
    await page.getByRole('checkbox', { name }).click();
  await fill(page, 'Amount', '2.000');
  await tap(page, /^Give 3 fines/);
  await capture(page, 'give-fine');
  await tap(page, 'Back');
  await capture(page, 'give-fine-leave');
  await tap(page, 'Not now');
  await fill(page, 'Reason', 'Late');
  await fill(page, 'Amount', '2,50');
  await tap(page, 'Give 3 fines · €7.50');
  await see(watcher, 'Jonas Kramer');
  await capture(page, 'fines');
  await page.context().setOffline(true);
  await tap(page, /switch team/);
  await capture(page, 'fines-offline');
});
