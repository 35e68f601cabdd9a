import { screen } from '@testing-library/react-native';
import { platform } from '../src/platform';
import { renderApp } from './support/renderApp';

test("the app starts in the device's language", async () => {
  jest.spyOn(platform(), 'locales').mockReturnValue(['de_DE']);
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Anmelden' })).toBeOnTheScreen();
});
