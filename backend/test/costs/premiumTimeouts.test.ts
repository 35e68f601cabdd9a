import type { Player } from '@benchpot/dev/apiClient';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { useServer } from '../support/server';
import { listNoticeTitles } from './support';

const server = useServer();

afterEach(async () => {
  vi.restoreAllMocks();
  // The job verifies the purchases of every team, those of earlier tests included.
  await server.runtime.pool.query('delete from purchases');
});

const hasPremium = async (admin: Player) => (await admin.call(teamsContract.get, {})).isPremium;

test('a verification that never returns times out and leaves the team unchanged', async () => {
  const [ada] = await server.createTeam(['Ada']);
  vi.spyOn(server.store.adapter, 'verify').mockReturnValue(new Promise(() => {}));
  await expect(server.store.buyPremium(ada)).rejects.toMatchObject({ code: 'storeUnreachable' });
  expect(await hasPremium(ada)).toBe(false);
});

test('a verifier that throws synchronously counts as an unreachable store', async () => {
  const [ada] = await server.createTeam(['Ada']);
  vi.spyOn(server.store.adapter, 'verify').mockImplementation(() => {
    throw new Error('The store client is not configured.');
  });
  await expect(server.store.buyPremium(ada)).rejects.toMatchObject({ code: 'storeUnreachable' });
});

describe('a renewal run that times out after one of two purchases', () => {
  let secondAdmin: Player;

  beforeEach(async () => {
    const [firstAdmin] = await server.createTeam(['Ada']);
    [secondAdmin] = await server.createTeam(['Ben']);
    await server.store.buyPremium(firstAdmin);
    server.store.renewSubscription(await server.store.buyPremium(secondAdmin));
    server.clock.advance({ days: 30, hours: 1 });

    const { verify } = server.store.adapter;
    vi.spyOn(server.store.adapter, 'verify').mockImplementation(purchaseToken => {
      server.clock.advance({ minutes: 10 });
      return verify(purchaseToken);
    });
    await server.runJob('verify_premium');
  });

  test('does not verify the second', async () => {
    expect(await hasPremium(secondAdmin)).toBe(false);
  });

  test('does not process the second as lapsed', async () => {
    expect(await listNoticeTitles(secondAdmin, /Premium/)).toEqual([]);
  });

  test('is followed by a run that starts with the second', async () => {
    await server.runJob('verify_premium');
    expect(await hasPremium(secondAdmin)).toBe(true);
  });
});
