import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createTeamWithLink, getPayment, spyOnProvider } from './support';

// A file of its own, because the job would also process the links of other tests.
const server = useServer();

test('an expiry run that times out leaves the newer link to the next run', async () => {
  const teams = [await createTeamWithLink(server), await createTeamWithLink(server)];
  const listStatuses = () =>
    Promise.all(teams.map(async ({ payer, link }) => (await getPayment(payer, link)).status));
  spyOnProvider(server, 'getStatus').mockImplementation(async () => {
    server.clock.advance({ minutes: 1 });
    return 'pending';
  });
  server.clock.advance({ hours: 24 });

  await server.runJob('expire_payment_links');
  expect(await listStatuses()).toEqual(['expired', 'pending']);
  await server.runJob('expire_payment_links');
  expect(await listStatuses()).toEqual(['expired', 'expired']);
});
