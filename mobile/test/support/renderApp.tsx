import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { setDestination } from '../../src/stores/destination';
import { beginSession, endSession } from '../../src/stores/session';

export const testServer = JSON.parse(process.env.TEST_SERVER);

jest.mock('../../app.json', () => ({
  name: 'Benchpot',
  serverUrl: JSON.parse(process.env.TEST_SERVER).url,
}));
// A screen is transpiled when it is first opened.
configure({ asyncUtilTimeout: 90_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[, getAppComponent]] = registerComponent.mock.calls;

/** Mounts the component that the production entry registered, signed in when `session` is given. */
export async function renderApp(session = undefined) {
  setDestination(null);
  await (session ? beginSession(session) : endSession());
  // Responses from the real server arrive at any time, so their updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const App = getAppComponent();
  render(<App />);
}

export async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(control);
}

export const typeInto = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** A browser renders a string outside a Text element; a phone throws. */
export function hasStringOutsideText(node = screen.toJSON()) {
  if (Array.isArray(node)) return node.some(child => hasStringOutsideText(child));
  if (typeof node === 'string') return true;
  return node.type !== 'Text' && hasStringOutsideText(node.children ?? []);
}
