import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { membersContract } from '@benchpot/domain/contract/members';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import {
  createTestTeam,
  getReference,
  giveFine,
  importRows,
  previewRows,
  type StatementRow,
} from './support';

const server = useServer();
const ACCOUNT = 'NL91ABNA0417164300';

const getMatch = async (admin, row: StatementRow) =>
  (await previewRows(admin, row)).transactions[0].match;

test('a reference is a certain match, also in lower case and with spaces', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  const text = `kit ${reference.slice(0, 7)} ${reference.slice(7)} 2024`.toLowerCase();
  expect(await getMatch(ada, { amount: '5.00', name: 'Ada Visser', text })).toMatchObject({
    memberId: ben.memberId,
    basis: 'reference',
    isCertain: true,
  });
});

test('the references of two members make a guess', async () => {
  const { ada, reference } = await createTestTeam(server);
  const text = `${reference} ${await getReference(ada)}`;
  expect(await getMatch(ada, { amount: '5.00', text })).toMatchObject({ isCertain: false });
});

test('an account that paid before is a certain match', async () => {
  const { ada, ben, reference } = await createTestTeam(server);
  await importRows(ada, { amount: '5.00', account: ACCOUNT, text: reference });
  expect(await getMatch(ada, { amount: '7.00', account: ACCOUNT })).toMatchObject({
    memberId: ben.memberId,
    basis: 'account',
    isCertain: true,
  });
});

test('an account that paid for two members makes a guess', async () => {
  const { ada, reference } = await createTestTeam(server);
  await importRows(
    ada,
    { amount: '5.00', account: ACCOUNT, text: reference },
    { amount: '6.00', account: ACCOUNT, text: await getReference(ada) },
  );
  expect(await getMatch(ada, { amount: '7.00', account: ACCOUNT })).toMatchObject({
    isCertain: false,
  });
});

test('a known account whose text names a teammate makes a guess', async () => {
  const { ada, reference } = await createTestTeam(server);
  await importRows(ada, { amount: '5.00', account: ACCOUNT, text: reference });
  const match = await getMatch(ada, { amount: '7.00', account: ACCOUNT, text: 'for Ada Visser' });
  expect(match).toMatchObject({ isCertain: false });
});

test('the amount of a claimed transfer makes a guess', async () => {
  const { ada, ben } = await createTestTeam(server);
  await ben.call(paymentsContract.claimTransfer, await giveFine(ada, ben, 750));
  expect(await getMatch(ada, { amount: '7.50', name: 'Acme Ltd' })).toEqual({
    memberId: ben.memberId,
    basis: 'claim',
    isCertain: false,
    claimedCents: 750,
  });
});

test.each(['BEN MUELLER', 'Muller, Ben', 'Hr B.J. Müller'])(
  'the name %s makes a guess',
  async name => {
    const { ada, ben } = await createTestTeam(server);
    expect(await getMatch(ada, { amount: '5.00', name })).toMatchObject({
      memberId: ben.memberId,
      basis: 'name',
      isCertain: false,
    });
  },
);

test('a name that fits two members matches neither', async () => {
  const { ada } = await createTestTeam(server);
  await ada.call(membersContract.add, { name: 'Bea Müller' });
  expect(await getMatch(ada, { amount: '5.00', name: 'B. Müller' })).toBeNull();
});

test('outgoing money to a member with credit is a guessed pay-back', async () => {
  const { ada, ben } = await createTestTeam(server);
  await ada.call(bookkeepingContract.recordPayment, { memberId: ben.memberId, amountCents: 900 });
  expect(await getMatch(ada, { amount: '-9.00', name: 'Ben Müller' })).toMatchObject({
    memberId: ben.memberId,
    isCertain: false,
  });
});

test('outgoing money to a member without credit has no match', async () => {
  const { ada } = await createTestTeam(server);
  expect(await getMatch(ada, { amount: '-9.00', name: 'Ben Müller' })).toBeNull();
});
