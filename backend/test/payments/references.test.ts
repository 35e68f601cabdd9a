import { createTeam, joinTeam } from '@benchpot/dev/apiClient';
import { expect, test } from 'vitest';
import { getReference } from '../imports/support';
import { removeMember } from '../members/support';
import { useServer } from '../support/server';

const server = useServer();

test('each membership has its own payment reference', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const references = await Promise.all([ada, ben, await createTeam(ben)].map(getReference));
  expect(new Set(references).size).toBe(3);
});

test('a member who is removed and joins again keeps their payment reference', async () => {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const expected = await getReference(ben);
  await removeMember(ada, ben.memberId);
  expect(await getReference(await joinTeam(ada, ben))).toBe(expected);
});
