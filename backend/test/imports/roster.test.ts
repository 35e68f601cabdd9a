import { confirmEmail } from '@benchpot/dev/accountMail';
import { chargesContract } from '@benchpot/domain/contract/charges';
import { importsContract } from '@benchpot/domain/contract/imports';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { createCsv } from './files';
import { getKitty } from './support';

const server = useServer();

const previewRoster = (admin, lines: string[]) =>
  admin.call(
    importsContract.previewRoster,
    {},
    { file: { name: 'roster.csv', bytes: createCsv('Name,Email,Owes', ...lines) } },
  );

async function importRoster(admin, lines: string[], sendInvites = false) {
  const { members } = await previewRoster(admin, lines);
  return admin.call(importsContract.confirmRoster, { members, sendInvites });
}

const listBalances = async admin =>
  (await getKitty(admin)).members.map(({ name, balanceCents }) => `${name} ${balanceCents}`).sort();

test('adds each member with what they owe', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await importRoster(ada, ['Ben,,12.50', 'Cem,,', 'Zoë,,3']);
  expect(await listBalances(ada)).toEqual(['Ada 0', 'Ben 1250', 'Cem 0', 'Zoë 300']);
});

test('debts form a payment round called "Brought forward"', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await importRoster(ada, ['Ben,,12.50']);
  expect((await ada.call(chargesContract.list, {})).items).toMatchObject([
    { kind: 'round', reason: 'Brought forward' },
  ]);
});

test('an existing member gets their debt and is not added again', async () => {
  const [zoe] = await server.createTeam(['Zoë']);
  await importRoster(zoe, ['zoe,,5']);
  expect(await listBalances(zoe)).toEqual(['Zoë 500']);
});

test('importing a corrected file adds only what is new', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await importRoster(ada, ['Ben,,12.50', 'Cem,,oops']);
  await importRoster(ada, ['Ben,,12.50', 'Cem,,4']);
  expect(await listBalances(ada)).toEqual(['Ada 0', 'Ben 1250', 'Cem 400']);
});

test('two rows with one name are two members', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await importRoster(ada, ['Sam,,1', 'Sam,,2']);
  expect(await listBalances(ada)).toEqual(['Ada 0', 'Sam 100', 'Sam 200']);
});

test('the preview says what is wrong with a row', async () => {
  const [ada] = await server.createTeam(['Ada']);
  expect((await previewRoster(ada, ['Ben,ben@,5'])).invalidRows).toEqual([
    { rowNumber: 2, name: 'Ben', message: '“ben@” is not an e-mail address.' },
  ]);
});

test.each([
  [true, 1],
  [false, 0],
])('with sendInvites %s, a new member gets %i invite', async (sendInvites, mailCount) => {
  const [ada] = await server.createTeam(['Ada']);
  await confirmEmail(server, ada);
  const address = `${randomUUID()}@example.org`;
  await importRoster(ada, [`Ben,${address},5`], sendInvites);
  await server.drainQueue();
  expect(server.mailbox.mailsTo(address)).toHaveLength(mailCount);
});

test('an admin with an unconfirmed address cannot send invites', async () => {
  const [ada] = await server.createTeam(['Ada']);
  await expect(importRoster(ada, ['Ben,ben@example.org,5'], true)).rejects.toMatchObject({
    code: 'rosterSenderUnconfirmed',
  });
});
