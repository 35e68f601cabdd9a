import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

export const testServer = JSON.parse(process.env.TEST_SERVER);

jest.mock('../../app.json', () => ({
  name: 'Benchpot',
  serverUrl: JSON.parse(process.env.TEST_SERVER).url,
}));
configure({ asyncUtilTimeout: 60_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[, getAppComponent]] = registerComponent.mock.calls;

/** Mounts the component that the production entry registered. */
export function renderApp() {
  const App = getAppComponent();
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
}

export const pressControl = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const typeInto = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
