import { confirmEmail } from '@benchpot/dev/accountMail';
import type { Player } from '@benchpot/dev/apiClient';
import { accountContract } from '@benchpot/domain/contract/account';
import { authContract } from '@benchpot/domain/contract/auth';
import { noticesContract } from '@benchpot/domain/contract/notices';
import { PDFDocument } from 'pdf-lib';
import { beforeEach, describe, expect, test } from 'vitest';
import { giveFine } from './fines/support';
import { collectPushes, collectTeamMails, registerDevice, remindMembers } from './notices/support';
import { useServer } from './support/server';

const server = useServer();

describe('errors', () => {
  test.each([
    ['nl-BE', 'Dit e-mailadres en wachtwoord horen niet bij elkaar.'],
    ['fr-CH, de;q=0.9, en;q=0.8', 'E-Mail und Passwort passen nicht zusammen.'],
    ['fr', 'That e-mail and password do not match.'],
  ])('Accept-Language "%s" selects the language of the message', async (language, message) => {
    const credentials = { email: 'nobody@example.com', password: 'wrong password' };
    const response = server.anonymousClient.call(authContract.signIn, credentials, { language });
    await expect(response).rejects.toMatchObject({ code: 'wrongPassword', message });
  });

  test('a field error is translated with its parameters', async () => {
    const ada = await server.signUp('Ada');
    const response = ada.call(
      accountContract.update,
      { displayName: 'A'.repeat(41) },
      { language: 'de' },
    );
    await expect(response).rejects.toMatchObject({
      fields: { displayName: 'Verwende höchstens 40 Zeichen.' },
    });
  });
});

describe('notices from an admin who uses English', () => {
  let ada: Player, ben: Player;
  beforeEach(async () => {
    server.clock.set('2027-03-10T12:00:00Z');
    [ada, ben] = await server.createTeam(['Ada', 'Ben']);
  });

  test("a push is in the recipient's language", async () => {
    await ben.call(accountContract.update, { language: 'de' });
    const deviceToken = await registerDevice(ben);
    await giveFine(ada, ben);
    expect(await collectPushes(server, deviceToken)).toMatchObject([
      { title: 'Du hast eine Strafe über 2,50\u00a0€', body: 'Late, von Ada.' },
    ]);
  });

  test("a mail has the plurals, dates and amounts of the recipient's language", async () => {
    await confirmEmail(server, ben);
    await ben.call(accountContract.update, { language: 'nl' });
    await giveFine(ada, ben);
    await giveFine(ada, ben);
    await remindMembers(ada, ben);

    const [mail] = await collectTeamMails(server, ben);
    expect(mail.subject).toMatch(/^Veterans: Ada vraagt je €\s5,00 te betalen$/);
    expect(mail.text).toContain('2 posten staan nog open.');
    expect(mail.text).toContain('Late (wo 10 mrt): €\u00a02,50');
  });

  test('the inbox shows an earlier notice in the language of the request', async () => {
    await giveFine(ada, ben);
    const { items } = await ben.call(noticesContract.list, {}, { language: 'nl' });
    expect(items).toMatchObject([{ title: 'Je hebt een boete van €\u00a02,50' }]);
  });
});

describe('exports requested in German', () => {
  async function fetchGermanExport(fileName: string) {
    const [ada] = await server.createTeam(['Ada']);
    await giveFine(ada, ada);
    return fetch(`${ada.url}/api/teams/${ada.teamId}/exports/${fileName}`, {
      headers: { ...ada.headers, 'accept-language': 'de' },
    });
  }

  test('a CSV file has German headings, values and decimal commas', async () => {
    const response = await fetchGermanExport('charges.csv');
    const [headerRow, fineRow] = (await response.text()).split('\n');
    expect(headerRow).toContain('Datum;Mitglied;Art;Grund');
    expect(fineRow).toContain('Ada;Strafe;Late;2,50');
  });

  test('the season report has a German title', async () => {
    const response = await fetchGermanExport('season-report.pdf');
    const report = await PDFDocument.load(await response.arrayBuffer());
    expect(report.getTitle()).toBe('Veterans: Saisonbericht');
  });
});
