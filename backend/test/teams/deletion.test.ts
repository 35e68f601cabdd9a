import { confirmEmail } from '@benchpot/dev/accountMail';
import type { Account, Player } from '@benchpot/dev/apiClient';
import { bookkeepingContract } from '@benchpot/domain/contract/bookkeeping';
import { finesContract } from '@benchpot/domain/contract/fines';
import { invitesContract } from '@benchpot/domain/contract/invites';
import { kittyContract } from '@benchpot/domain/contract/kitty';
import { paymentsContract } from '@benchpot/domain/contract/payments';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { describe, expect, test } from 'vitest';
import { collectPushes, registerDevice } from '../notices/support';
import { useServer } from '../support/server';

const server = useServer();
const NOT_FOUND = { status: 404 };

const deleteTeam = (admin: Player, name = 'Veterans') =>
  admin.call(teamSettingsContract.delete, { name }, { idempotencyKey: name });

const restoreTeam = (account: Account, { teamId }: Player) =>
  account.call(teamsContract.restore, { teamId });

const listDeletedTeams = async (account: Account) =>
  (await account.call(teamsContract.listDeleted, {})).items;

async function createTeamWithFine() {
  const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  const fine = { memberIds: [ben.memberId], reason: 'Late', amountCents: 250 };
  const { chargeIds } = await ada.call(finesContract.give, fine);
  return { ada, ben, chargeIds };
}

describe('deletion', () => {
  test("requires the team's name", async () => {
    const [ada] = await server.createTeam(['Ada']);
    await expect(deleteTeam(ada, 'Vets')).rejects.toMatchObject({ code: 'teamNameMismatch' });
  });

  test('is refused while a payment is pending', async () => {
    const { ada, ben, chargeIds } = await createTeamWithFine();
    await ben.call(paymentsContract.claimTransfer, { chargeIds });
    await expect(deleteTeam(ada)).rejects.toMatchObject({ code: 'teamHasPendingPayments' });
  });

  test('hides the team from its members', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await deleteTeam(ada);
    expect((await ben.call(teamsContract.list, {})).items).toEqual([]);
    await expect(ben.call(teamsContract.get, {})).rejects.toMatchObject(NOT_FOUND);
  });

  test('invalidates open invites', async () => {
    const [ada] = await server.createTeam(['Ada']);
    const { token } = await ada.call(invitesContract.create, {});
    await deleteTeam(ada);
    const ben = await server.signUp('Ben');
    await expect(ben.call(invitesContract.join, { token })).rejects.toMatchObject({
      code: 'inviteInvalid',
    });
  });

  test('is pushed to the other members, whose address may be unconfirmed', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    const [adaToken, benToken] = [await registerDevice(ada), await registerDevice(ben)];
    await deleteTeam(ada);
    expect(await collectPushes(server, adaToken)).toEqual([]);
    expect(await collectPushes(server, benToken)).toMatchObject([
      { title: 'Veterans was deleted', path: '/' },
    ]);
  });

  test('is mailed to the other members who have a confirmed address', async () => {
    const players = await server.createTeam(['Ada', 'Ben', 'Cem']);
    const [ada, ben] = players;
    await confirmEmail(server, ada);
    await confirmEmail(server, ben);
    await deleteTeam(ada);
    await server.drainQueue();
    expect(players.map(player => server.mailbox.mailsTo(player.email))).toMatchObject([
      [],
      [{ subject: 'Veterans was deleted' }],
      [{ subject: 'Confirm your address for Benchpot' }],
    ]);
  });
});

describe('restore', () => {
  test('within 30 days brings the kitty back unchanged', async () => {
    const { ada, ben } = await createTeamWithFine();
    const expected = await ben.call(kittyContract.get, {});
    await deleteTeam(ada);
    server.clock.advance({ days: 29 });
    await restoreTeam(ada, ada);
    expect(await ben.call(kittyContract.get, {})).toEqual(expected);
  });

  test('is offered only to admins of the team', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await deleteTeam(ada);
    expect(await listDeletedTeams(ada)).toMatchObject([{ name: 'Veterans' }]);
    expect(await listDeletedTeams(ben)).toEqual([]);
  });

  test('is refused for a plain member and for the admin of another team', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    const [eve] = await server.createTeam(['Eve']);
    await deleteTeam(ada);
    await expect(restoreTeam(ben, ada)).rejects.toMatchObject(NOT_FOUND);
    await expect(restoreTeam(eve, ada)).rejects.toMatchObject(NOT_FOUND);
  });

  test('is refused after 30 days', async () => {
    const [ada] = await server.createTeam(['Ada']);
    await deleteTeam(ada);
    server.clock.advance({ days: 30 });
    await expect(restoreTeam(ada, ada)).rejects.toMatchObject(NOT_FOUND);
  });
});

test('the purge job erases only the teams that were deleted 30 days ago or more', async () => {
  const teams = [
    await createTeamWithFine(),
    await createTeamWithFine(),
    await createTeamWithFine(),
  ];
  const [expired, recent] = teams;
  const payment = { memberId: expired.ben.memberId, amountCents: 400 };
  await expired.ada.call(bookkeepingContract.recordPayment, payment);
  await deleteTeam(expired.ada);
  server.clock.advance({ days: 1 });
  await deleteTeam(recent.ada);
  server.clock.advance({ days: 29 });
  await server.runJob('purge_deleted_teams');

  const charges = await server.runtime.ownerDb.selectFrom('charges').select('teamId').execute();
  const isStored = teams.map(({ ada }) => charges.some(charge => charge.teamId === ada.teamId));
  expect(isStored).toEqual([false, true, true]);
});
