import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { beginSession, endSession } from '../../src/stores/session';

export const testServer = JSON.parse(process.env.TEST_SERVER);

jest.mock('../../app.json', () => ({
  name: 'Benchpot',
  serverUrl: JSON.parse(process.env.TEST_SERVER).url,
}));
configure({ asyncUtilTimeout: 30_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[, getAppComponent]] = registerComponent.mock.calls;

/** Mounts the component that the production entry registered, signed in when `session` is given. */
export async function renderApp(session = undefined) {
  await (session ? beginSession(session) : endSession());
  // Responses from the real server arrive at any time, so their updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const App = getAppComponent();
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
}

export async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(control);
}

export const typeInto = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
