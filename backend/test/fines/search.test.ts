import type { Player } from '@benchpot/dev/apiClient';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { membersContract } from '@benchpot/domain/contract/members';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { giveFine } from './support';

const server = useServer();
let ada: Player, ben: Player;
let chargeId: string;

beforeAll(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const { id: memberId } = await ada.call(membersContract.add, { name: 'Émile' });
  chargeId = await giveFine(ada, { memberId });
  await ada.call(membersContract.remove, { memberId });
});

const searchFines = async (player: Player, search: string) =>
  (await player.call(chargesContract.list, { kind: 'fine', search })).items;

test('an admin finds a removed member’s fines by name', async () => {
  expect(await searchFines(ada, 'emile')).toMatchObject([{ id: chargeId }]);
});

test('a member does not find a removed member’s fines', async () => {
  expect(await searchFines(ben, 'emile')).toEqual([]);
});

test.each([
  ['cafe', { reason: 'Café' }],
  ['CRÈME', { reason: 'Creme' }],
  ['fussball', { reason: 'Fußball vergessen' }],
  ['lodz', { reason: 'Away', note: 'Bus to Łódź' }],
  ['spat', { reason: 'Zu spät'.normalize('NFD') }],
  ['αγωνας', { reason: 'ΑΓΏΝΑΣ' }],
])('a search for "%s" finds the fine %j', async (search, details) => {
  const id = await giveFine(ada, ben, details);
  expect(await searchFines(ben, search)).toMatchObject([{ id }]);
});
