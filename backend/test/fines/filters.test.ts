import type { Player } from '@benchpot/dev/apiClient';
import { chargesContract } from '@benchpot/domain/contract/charges';
import type { InputOf } from '@benchpot/domain/contract/endpoint';
import { finesContract } from '@benchpot/domain/contract/fines';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { beforeAll, expect, test } from 'vitest';
import { createShare, recordPayment } from '../kitty/support';
import { useServer } from '../support/server';
import { giveFine } from './support';

const server = useServer();
let ada: Player, ben: Player;

beforeAll(async () => {
  [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const fineBen = (reason: string, chargedOn: string) => giveFine(ada, ben, { reason, chargedOn });
  await recordPayment(ada, ben, 250, { chargeIds: [await fineBen('Paid', '2024-03-01')] });
  await ada.call(chargesContract.void, { chargeId: await fineBen('Void', '2024-03-02') });
  await ben.call(paymentsContract.claimTransfer, {
    chargeIds: [await fineBen('Processing', '2024-03-03')],
  });
  await ben.call(finesContract.contest, {
    chargeId: await fineBen('Contested', '2024-03-04'),
    message: 'Not me',
  });
  await giveFine(ada, ada, { reason: 'Open', chargedOn: '2024-03-05' });
  await createShare(ada, ada, ben);
});

async function listReasons(filter: InputOf<typeof chargesContract.list>) {
  const { items } = await ben.call(chargesContract.list, { kind: 'fine', ...filter });
  return items.map(fine => fine.reason);
}

test.each([
  [{}, ['Open', 'Contested', 'Processing', 'Void', 'Paid']],
  [{ status: 'unpaid' }, ['Open', 'Contested', 'Processing']],
  [{ status: 'paid' }, ['Paid']],
  [{ status: 'contested' }, ['Contested']],
  [{ from: '2024-03-02', to: '2024-03-03' }, ['Processing', 'Void']],
] as const)('the filter %j lists the fines %j', async (filter, expectedReasons) => {
  expect(await listReasons(filter)).toEqual(expectedReasons);
});

test("the member filter lists only that member's fines", async () => {
  expect(await listReasons({ memberId: ada.memberId })).toEqual(['Open']);
});
