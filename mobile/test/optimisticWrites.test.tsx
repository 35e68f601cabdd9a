import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import 'intl-pluralrules';
import { I18nextProvider } from 'react-i18next';
import { createCache, getQueryKey } from '../src/api/cache';
import { http } from '../src/api/client';
import { useOpenTeam } from '../src/api/openTeam';
import { startEndpoints } from '../src/api/startEndpoints';
import { useToggleTeamSetting } from '../src/api/teamSettings';
import { translator } from '../src/i18n';
import { installPlatform } from '../src/platform';
import { TeamContext } from '../src/stores/team';

jest.useFakeTimers();
installPlatform({ serverUrl: '', watchConnection: jest.fn() });

const TEAM = { id: 'team', name: 'Saved', members: [] };

/** Renders an optimistic write of the team's name. A request is pending until `fail` is called. */
function renderTeamWrite() {
  const writes = [];
  jest.spyOn(http, 'request').mockImplementation(
    config =>
      new Promise((_resolve, reject) => {
        const fail = () => runAndFlush(() => reject(new AxiosError()));
        if (config.method !== 'GET') writes.push({ ...config, fail });
      }),
  );
  const { client } = createCache('user');
  client.setQueryData(getQueryKey(startEndpoints.getTeam, TEAM.id, {}), TEAM);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <I18nextProvider i18n={translator}>
        <TeamContext value={TEAM}>{children}</TeamContext>
      </I18nextProvider>
    </QueryClientProvider>
  );
  const { result } = renderHook(
    () => ({ team: useOpenTeam(TEAM.id).data, write: useToggleTeamSetting() }),
    { wrapper },
  );
  return {
    writes,
    sendName: name => runAndFlush(() => result.current.write.send({ name })),
    getShownName: () => result.current.team.name,
  };
}

const runAndFlush = action =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(10);
  });

test('an optimistic write is sent only after the previous one has settled', async () => {
  const { writes, sendName } = renderTeamWrite();
  await sendName('First');
  await sendName('Second');
  expect(writes.map(write => write.data.name)).toEqual(['First']);

  await writes[0].fail();
  expect(writes.map(write => write.data.name)).toEqual(['First', 'Second']);
  await writes[1].fail();
});

test('two overlapping writes that fail roll back to the saved value', async () => {
  const { writes, sendName, getShownName } = renderTeamWrite();
  await sendName('First');
  await sendName('Second');
  await writes[0].fail();
  await writes[1].fail();

  expect(getShownName()).toBe('Saved');
});

test('a value that is set again after a lost response gets a new idempotency key', async () => {
  const { writes, sendName } = renderTeamWrite();
  await sendName('First');
  await writes[0].fail();
  await sendName('First');
  await writes[1].fail();

  expect(writes[1].headers['Idempotency-Key']).not.toBe(writes[0].headers['Idempotency-Key']);
});
