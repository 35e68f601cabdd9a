import { createTeam, type Player } from '@benchpot/dev/apiClient';
import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { ledgerContract } from '@benchpot/domain/contract/ledger';
import { membersContract } from '@benchpot/domain/contract/members';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { teamsContract } from '@benchpot/domain/contract/teams';
import { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import { addDays } from '@benchpot/domain/rules/days';
import { describe, expect, test } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();
const BANK_DETAILS = { accountHolder: 'Ada Lovelace', iban: 'nl91 abna 0417 1643 00' };

const getTeam = (player: Player) => player.call(teamsContract.get, {});

const giveFine = (giver: Player, { memberId }: Player) =>
  giver.call(finesContract.give, { memberIds: [memberId], reason: 'Late', amountCents: 250 });

async function createMatch(admin: Player, title: string, dayOffset: number) {
  const day = addDays((await getTeam(admin)).today, dayOffset);
  const times = { startsAt: `${day}T12:00:00Z`, endsAt: `${day}T14:00:00Z` };
  await admin.call(eventsContract.create, { title, type: 'match', ...times });
  return day;
}

describe('team creation', () => {
  test('makes the creator the first admin', async () => {
    const [ada] = await server.createTeam(['Ada']);
    expect((await getTeam(ada)).members).toMatchObject([{ name: 'Ada', role: 'admin' }]);
  });

  test.each([
    ['name', { name: 'V' }],
    ['name', { name: 'V'.repeat(41) }],
    ['currency', { currency: 'XYZ' }],
    ['timeZone', { timeZone: 'Europe/Atlantis' }],
    ['timeZone', { timeZone: '+01:00' }],
    ['iban', { ...BANK_DETAILS, iban: 'NL92ABNA0417164300' }],
    ['accountHolder', { iban: BANK_DETAILS.iban }],
  ])('reports an error under %s for %j', async (field, details) => {
    await expect(server.createTeam(['Ada'], details)).rejects.toMatchObject({
      status: 400,
      fields: { [field]: expect.any(String) },
    });
  });

  test('offers currency names in the language of the request', async () => {
    const ada = await server.signUp('Ada');
    const options = await ada.call(teamSettingsContract.listOptions, {}, { language: 'de' });
    expect(options.currencies).toContainEqual({ code: 'CHF', name: 'Schweizer Franken' });
  });
});

describe('team list', () => {
  test('shows what I owe in each team separately', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await createTeam(ben, { name: 'Net Gains' });
    await giveFine(ada, ben);
    expect((await ben.call(teamsContract.list, {})).items).toMatchObject([
      { name: 'Veterans', role: 'member', memberCount: 2, balanceCents: 250 },
      { name: 'Net Gains', role: 'admin', memberCount: 1, balanceCents: 0 },
    ]);
  });

  test('shows the next event', async () => {
    const [ada] = await server.createTeam(['Ada']);
    await createMatch(ada, 'Played', -2);
    await createMatch(ada, 'Later', 9);
    const startsOn = await createMatch(ada, 'Next', 2);
    const { items } = await ada.call(teamsContract.list, {});
    expect(items[0].nextEvent).toEqual({ title: 'Next', startsOn });
  });
});

describe('settings', () => {
  test('change the given fields and keep the others', async () => {
    const [ada] = await server.createTeam(['Ada']);
    const before = await getTeam(ada);
    const changes = { name: 'Old Stars', seasonStart: '01-15', membersMayAddReceipts: true };
    await ada.call(teamSettingsContract.update, changes);
    expect(await getTeam(ada)).toEqual({ ...before, ...changes, today: expect.any(String) });
  });

  test('can stop members from giving fines', async () => {
    const [ada, ben] = await server.createTeam(['Ada', 'Ben']);
    await ada.call(teamSettingsContract.update, { membersMayFine: false });
    await expect(giveFine(ben, ada)).rejects.toMatchObject({ status: 403 });
  });

  test.each(['02-29', '13-01', '8-1'])('refuse the season start %s', async seasonStart => {
    const [ada] = await server.createTeam(['Ada']);
    await expect(ada.call(teamSettingsContract.update, { seasonStart })).rejects.toMatchObject({
      fields: { seasonStart: 'Pick a valid date.' },
    });
  });

  test('allow a currency change only until the team holds money', async () => {
    const [ada] = await server.createTeam(['Ada']);
    await ada.call(teamSettingsContract.update, { currency: 'GBP' });
    await giveFine(ada, ada);
    await expect(ada.call(teamSettingsContract.update, { currency: 'EUR' })).rejects.toMatchObject({
      code: 'currencyFixed',
    });
  });

  test('keep the wall-clock time of events when the time zone changes', async () => {
    const [ada] = await server.createTeam(['Ada'], { timeZone: 'UTC' });
    const day = await createMatch(ada, 'Home', 5);
    await ada.call(teamSettingsContract.update, { timeZone: 'Asia/Tokyo' });
    const { items } = await ada.call(eventsContract.list, { from: day, to: day });
    expect(new Date(items[0].startsAt)).toEqual(new Date(`${day}T12:00:00+09:00`));
  });
});

describe('a change of bank details', () => {
  test('stores the IBAN in electronic format', async () => {
    const [ada] = await server.createTeam(['Ada']);
    await ada.call(teamSettingsContract.setBankDetails, BANK_DETAILS);
    expect(await getTeam(ada)).toMatchObject({ iban: 'NL91ABNA0417164300' });
  });

  test('is logged once, even if it is saved twice', async () => {
    const [ada] = await server.createTeam(['Ada']);
    await ada.call(teamSettingsContract.setBankDetails, BANK_DETAILS);
    await ada.call(teamSettingsContract.setBankDetails, BANK_DETAILS);
    expect((await ada.call(ledgerContract.listActivity, {})).items).toMatchObject([
      { action: 'bank_details_changed', subject: 'NL91 ABNA 0417 1643 00' },
    ]);
  });

  test('notifies only the other admins', async () => {
    const players = await server.createTeam(['Ada', 'Ben', 'Cem']);
    const [ada, ben] = players;
    await ada.call(membersContract.setRole, { memberId: ben.memberId, role: 'admin' });
    await ada.call(teamSettingsContract.setBankDetails, BANK_DETAILS);
    const inboxes = await Promise.all(players.map(player => player.call(noticesContract.list, {})));
    const isNotified = inboxes.map(({ items }) =>
      items.some(notice => notice.title === 'The bank details have changed'),
    );
    expect(isNotified).toEqual([false, true, false]);
  });
});
