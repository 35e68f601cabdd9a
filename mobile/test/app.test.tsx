import { createTeamWithPlayers, PASSWORD } from '@benchpot/dev/apiClient';
import { eventsContract } from '@benchpot/domain/contract/events';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { addDays, toDay } from '@benchpot/domain/rules/days';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Linking, NativeModules } from 'react-native';
import { listScreenPaths } from '../../e2e/support/screenPaths';
import * as routeTables from '../src/navigation/routes';
import { endSession } from '../src/stores/session';
import { pauseRequests, readUrls } from './support/networking';
import {
  hasStringOutsideText,
  pressControl,
  renderApp,
  testServer,
  typeInto,
} from './support/renderApp';

const openLink = url => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
const waitUntilLoaded = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
const createAdmin = async () => (await createTeamWithPlayers(testServer.url, ['Ada']))[0];

test('from sign-in through a fine, a payment and an answer', async () => {
  const ada = await createAdmin();
  const date = addDays(toDay(new Date()), 3);
  const event = await ada.call(eventsContract.create, {
    title: 'Derby',
    type: 'match',
    startsAt: `${date}T14:00`,
    endsAt: `${date}T16:00`,
  });
  await renderApp();

  await typeInto('E-mail', ada.email);
  await typeInto('Password', PASSWORD);
  await pressControl('button', 'Sign in');
  await pressControl('button', /Veterans/);

  await pressControl('tab', 'Fines');
  await pressControl('button', 'Give fine');
  await pressControl('checkbox', 'Ada');
  await typeInto('Reason', 'Late');
  await typeInto('Amount', '2,50');
  await pressControl('button', 'Give 1 fine · €2.50');

  await pressControl('tab', 'Kitty');
  await pressControl('button', 'Pay');
  await pressControl('button', 'Pay €2.50');
  await screen.findAllByText('Processing');
  const [checkoutUrl] = Linking.openURL.mock.lastCall;
  await fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'succeeded' }),
    redirect: 'manual',
  });
  await screen.findAllByText('Paid');
  await pressControl('button', 'Back to the kitty');

  await pressControl('tab', 'Calendar');
  await pressControl('radio', /^Yes/);
  await waitFor(async () =>
    expect(await ada.call(eventsContract.get, { eventId: event.id })).toMatchObject({
      counts: { yes: 1 },
    }),
  );
});

test('an invite link opens the Join screen from a cold start', async () => {
  const { url } = await (await createAdmin()).call(invitesContract.create, {});
  Linking.getInitialURL.mockResolvedValueOnce(url);
  await renderApp();
  expect(await screen.findByText('Veterans')).toBeOnTheScreen();
});

test('a denied camera shows a message, and the receipt still saves', async () => {
  const { premiumAdmin } = testServer;
  NativeModules.RNPermissions.request.mockResolvedValue('blocked');
  NativeModules.ImagePicker.launchCamera.mockImplementation((_options, callback) =>
    callback({ errorCode: 'permission' }),
  );
  Linking.getInitialURL.mockResolvedValueOnce(
    `benchpot://teams/${premiumAdmin.teamId}/receipts/new`,
  );
  await renderApp(premiumAdmin);

  await typeInto('Title', 'Drinks');
  await typeInto('Total', '10');
  await pressControl('button', 'Take photo');
  await screen.findByText(/may not use your camera/);
  await pressControl('button', /^Save receipt/);

  expect(await screen.findByText('Receipt saved')).toBeOnTheScreen();
});

test('a changed form blocks the native back gesture in both stacks', async () => {
  const { demoAdmin } = testServer;
  Linking.getInitialURL.mockResolvedValueOnce(`benchpot://teams/${demoAdmin.teamId}/rounds/new`);
  await renderApp(demoAdmin);

  await typeInto('Title', 'New kit');

  const listBlockingScreens = () =>
    screen.root.findAll(node => node.type === 'RNSScreen' && node.props.preventNativeDismiss);
  await waitFor(() => expect(listBlockingScreens().length).toBe(2));
});

test('every screen opens from a link while the app runs', async () => {
  await renderApp(testServer.demoAdmin);
  await screen.findByRole('button', { name: /Veterans/ });

  const failedScreens = [];
  for (const { name, path } of listScreenPaths(routeTables, testServer.pathParams)) {
    await openLink(`benchpot:/${path}`);
    await waitUntilLoaded();
    if (screen.queryByText(/This screen tripped|Wide of the goal/) || hasStringOutsideText())
      failedScreens.push(name);
  }
  expect(failedScreens).toEqual([]);
});

// A lazy import, a render and its effects each take one turn of the event loop.
const MOUNT_TURN_COUNT = 20;

/** Starts the app at `path`, and lists the URLs that it first reads after it has had a response. */
async function listChainedReads(path) {
  const startIndex = readUrls.length;
  const resumeRequests = pauseRequests();
  Linking.getInitialURL.mockResolvedValueOnce(`benchpot:/${path}`);
  await renderApp(testServer.demoAdmin);
  await screen.findAllByRole('button');
  for (let turn = 0; turn < MOUNT_TURN_COUNT; turn++) await yieldToEventLoop();
  const firstRoundUrls = readUrls.slice(startIndex);

  resumeRequests();
  await waitUntilLoaded();
  screen.unmount();
  await endSession();
  return readUrls.slice(startIndex).filter(url => !firstRoundUrls.includes(url));
}

test('every screen that a link opens with an empty cache makes one round of requests', async () => {
  // On a slow machine, the other tabs' prefetch would otherwise count as a second round.
  jest.replaceProperty(require('../src/navigation/preloading'), 'PRELOAD_DELAY_MS', 600_000);
  const chainedReads = [];
  for (const { name, path } of listScreenPaths(routeTables, testServer.pathParams)) {
    const urls = await listChainedReads(path);
    chainedReads.push(...urls.map(url => `${name}: ${url}`));
  }
  expect(chainedReads).toEqual([]);
});
